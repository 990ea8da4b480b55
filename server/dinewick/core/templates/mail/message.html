{% extends "mail/base.html" %}
{% block content %}
  {% for paragraph in paragraphs %}
    <p style="margin: 0 0 12px">{{ paragraph }}</p>
  {% endfor %}
{% endblock %}
