{% extends "mail/base.html" %}
{% block heading %}{{ "Your stamp card" if links | length == 1 else "Your stamp cards" }}{% endblock %}
{% block content %}
  <p style="margin: 0">
    Show your card when you pay. Collect {{ card.stamps_required }} stamps for:
    <strong>{{ card.reward_name }}</strong>
  </p>
  {% for link in links %}
    <div style="margin-top: 16px; padding: 16px; border-radius: 16px; background: #f3f6fd; text-align: center">
      <p style="margin: 0; color: #1f2757; font-size: 22px; font-weight: 700; letter-spacing: 2px">{{ link.code }}</p>
      <p style="margin: 0; color: #566089">{{ link.balance }}</p>
      <a href="{{ link.url }}" style="display: block; margin-top: 12px; padding: 14px 16px; border-radius: 14px; background: #4350d8; color: #ffffff; font-weight: 700; text-decoration: none">Open my card</a>
    </div>
  {% endfor %}
{% endblock %}
