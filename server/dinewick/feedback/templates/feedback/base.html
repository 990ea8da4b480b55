{% extends "pages/base.html" %}
{% block head %}
  <link rel="stylesheet" href="{{ url_for('.static', filename='feedback.css') }}" />
{% endblock %}
{% block brand %}{{ location.name }}{% endblock %}
