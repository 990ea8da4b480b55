{% extends "pages/base.html" %}
{% block symbol %}
  <div class="symbol {{ 'symbol-error' if is_error }}" aria-hidden="true">
    <svg viewBox="0 0 24 24">
      <path d="{{ 'M12 5v9M12 19v.01' if is_error else 'M5 12.5l4.5 4.5L19 7.5' }}" />
    </svg>
  </div>
{% endblock %}
{% block title %}{{ title }}{% endblock %}
{% block content %}
  <p class="lead">{{ message }}</p>
{% endblock %}
