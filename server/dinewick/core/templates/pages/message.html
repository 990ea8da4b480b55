{% extends "pages/base.html" %}
{% from "pages/icons.html" import render_symbol %}
{% block symbol %}{{ render_symbol("alert" if is_error else "check", is_error) }}{% endblock %}
{% block title %}{{ title }}{% endblock %}
{% block content %}
  <p class="lead">{{ message }}</p>
{% endblock %}
