{% extends "loyalty/base.html" %}
{% from "loyalty/parts.html" import render_dots %}
{% from "pages/fields.html" import render_field %}
{% block symbol %}
  {# Left out after an error, so that the error is on the first screen. #}
  {% if not form.errors %}
    <section class="offer">
      <p class="eyebrow">Collect {{ card.stamps_required }} stamps for</p>
      <p class="offer-reward" dir="auto">{{ card.reward_name }}</p>
      {{ render_dots(0, card.stamps_required) }}
    </section>
  {% endif %}
{% endblock %}
{% block title %}Get your stamp card{% endblock %}
{% block content %}
  <p class="lead">It’s free, and there’s no app to install.</p>
  <form method="post">
    {% for error in form.form_errors %}
      <div class="field"><p class="error" role="alert">{{ error }}</p></div>
    {% endfor %}
    {{ form.submission_id }}
    {{ render_field(form.name, autocomplete="name", autocapitalize="words", dir="auto") }}
    {{ render_field(form.email, type="email", autocomplete="email") }}
    <button class="button">Get my card</button>
  </form>
  <a class="text-button" href="{{ url_for('.request_lost_link', location_id=card.location_id) }}">
    I already have a card
  </a>
  <p class="fine-print">
    {{ card.location.name }} stores your name, email address and stamps with Dinewick, only to run
    your card. To erase them, choose Delete my card on your card, or ask the restaurant.
  </p>
{% endblock %}
