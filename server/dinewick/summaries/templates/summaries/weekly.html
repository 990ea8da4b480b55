{% extends "mail/base.html" %}
{% set trend_colors = {"better": "#0e7442", "worse": "#8f5200", "unchanged": "#566089"} %}
{% block heading %}Your week in numbers{% endblock %}
{% block content %}
  <p style="margin: -8px 0 12px; color: #566089">{{ period }}</p>
  <table role="presentation" cellpadding="0" cellspacing="0" style="width: 100%; table-layout: fixed">
    {% for row in figures | batch(2) %}
      <tr>
        {% for figure in row %}
          <td style="padding: {{ '4px 4px 4px 0' if loop.first else '4px 0 4px 4px' }}; vertical-align: top">
            <div style="padding: 14px; border-radius: 14px; background: #f3f6fd">
              <div style="color: #566089; font-size: 13px; font-weight: 600">{{ figure.label }}</div>
              <div style="color: #1f2757; font-size: 32px; font-weight: 700; line-height: 1.3">{{ figure.text }}</div>
              <div style="min-height: 36px; color: {{ trend_colors[figure.trend] }}; font-size: 13px; font-weight: 600; line-height: 18px">{{ figure.comparison }}</div>
            </div>
          </td>
        {% endfor %}
      </tr>
    {% endfor %}
  </table>
{% endblock %}
