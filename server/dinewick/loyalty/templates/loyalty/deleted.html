{% extends "loyalty/base.html" %}
{% from "pages/icons.html" import render_symbol %}
{% block symbol %}{{ render_symbol("check") }}{% endblock %}
{% block title %}Your card is deleted{% endblock %}
{% block content %}
  <p class="lead">We’ve erased your name and email address. You’re welcome to join again.</p>
  <a class="button button-tonal" href="{{ url_for('loyalty_join.join_card', location_id=card.location_id) }}">
    Get a new card
  </a>
{% endblock %}
