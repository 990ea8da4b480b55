{% extends "mail/base.html" %}
{% set trend_colors = {"better": "#0e7442", "worse": "#8f5200", "unchanged": "#566089"} %}
{% block heading %}Your week in numbers{% endblock %}
{% block content %}
  <p style="margin: -8px 0 8px; color: #566089">{{ period }}, compared with the week before</p>
  <table role="presentation" cellpadding="0" cellspacing="0" style="width: 100%; table-layout: fixed">
    {% for row in figures | batch(2) %}
      <tr><td style="height: 8px"></td><td style="width: 8px"></td><td></td></tr>
      <tr>
        {% for figure in row %}
          {% if not loop.first %}<td></td>{% endif %}
          <td style="padding: 14px; border-radius: 14px; background: #f3f6fd; vertical-align: top">
            <div style="color: #566089; font-size: 13px; font-weight: 600">{{ figure.label }}</div>
            <div style="color: #1f2757; font-size: 32px; font-weight: 700; line-height: 1.3">{{ figure.text }}</div>
            <div style="color: {{ trend_colors[figure.trend] }}; font-size: 13px; font-weight: 600; line-height: 18px">{{ figure.comparison }}</div>
          </td>
        {% endfor %}
      </tr>
    {% endfor %}
  </table>
{% endblock %}
