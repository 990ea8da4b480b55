{% extends "loyalty/base.html" %}
{% from "pages/icons.html" import render_symbol %}
{% block symbol %}{{ render_symbol("trash", is_error=true) }}{% endblock %}
{% block title %}Delete your card?{% endblock %}
{% block content %}
  <p class="lead">
    Your name and email address will be erased, and you’ll lose
    {% if holder.rewards_available %}
      <strong>{{ format_count(holder.rewards_available, "reward") }}</strong> and
    {% endif %}
    {% if holder.stamps %}<strong>{{ format_count(holder.stamps, "stamp") }}</strong>{% else %}this card{% endif %}.
    This can’t be undone.
  </p>
  <form method="post">
    <button class="button button-danger">Delete my card</button>
  </form>
  <a class="text-button" href="{{ url_for('.show_card', token=token) }}">Keep my card</a>
{% endblock %}
