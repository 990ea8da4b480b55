{% extends "feedback/base.html" %}
{% from "pages/icons.html" import render_icon, render_symbol %}

{% macro render_offer(url, icon, title, description) %}
  <a class="offer" href="{{ url }}">
    <span class="tile">{{ render_icon(icon) }}</span>
    <span class="offer-text"><strong>{{ title }}</strong>{{ description }}</span>
    {{ render_icon("chevron") }}
  </a>
{% endmacro %}

{% block symbol %}{{ render_symbol("check") }}{% endblock %}
{% block title %}Thank you{% endblock %}
{% block content %}
  <p class="lead">Your feedback has reached our team.</p>
  {% if google_url %}
    {{ render_offer(google_url, "star", "Review us on Google", "Share your visit publicly") }}
  {% endif %}
  {% if card %}
    {{ render_offer(
      join_url, "gift", "Get our stamp card", card.stamps_required ~ " stamps: " ~ card.reward_name
    ) }}
  {% endif %}
{% endblock %}
