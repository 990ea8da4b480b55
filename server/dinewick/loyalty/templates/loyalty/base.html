{% extends "pages/base.html" %}
{% block head %}
  <link rel="stylesheet" href="{{ url_for('loyalty_join.static', filename='loyalty.css') }}" />
{% endblock %}
{% block brand %}{{ card.location.name }}{% endblock %}
{% block tagline %}<p>Stamp card</p>{% endblock %}
