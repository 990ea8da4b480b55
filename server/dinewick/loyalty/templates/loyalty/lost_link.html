{% extends "loyalty/base.html" %}
{% from "pages/fields.html" import render_field %}
{% block title %}Find your card{% endblock %}
{% block content %}
  <p class="lead">Enter the email address you joined with, and we’ll send you the link again.</p>
  <form method="post">
    {% for error in form.form_errors %}
      <div class="field"><p class="error" role="alert">{{ error }}</p></div>
    {% endfor %}
    {{ render_field(form.email, type="email", autocomplete="email") }}
    <button class="button">Email my link</button>
  </form>
  <a class="text-button" href="{{ url_for('.join_card', location_id=card.location_id) }}">
    Get a new card
  </a>
  <p class="fine-print">
    Joined without an email address? Staff can find your card by name, and the manager can give you
    a new link. The address you enter here is used only to look for your card.
  </p>
{% endblock %}
