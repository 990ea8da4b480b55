{% extends "loyalty/base.html" %}
{% from "pages/icons.html" import render_symbol %}
{% block symbol %}{{ render_symbol("mail") }}{% endblock %}
{% block title %}Check your email{% endblock %}
{% block content %}
  <p class="lead">
    If <strong>{{ email }}</strong> has a card here, its link is on the way. Look in your spam folder
    too.
  </p>
  <a class="button button-tonal" href="{{ url_for('.request_lost_link', location_id=card.location_id) }}">
    Try another address
  </a>
{% endblock %}
