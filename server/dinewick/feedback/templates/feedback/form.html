{% extends "feedback/base.html" %}
{% from "pages/fields.html" import render_field %}
{% from "pages/icons.html" import render_icon %}
{% block head %}
  {{ super() }}
  <script type="module" src="{{ url_for('.static', filename='form.js') }}"></script>
{% endblock %}
{% block tagline %}<p>Private feedback</p>{% endblock %}
{% block title %}How was your visit?{% endblock %}
{% block content %}
  <p class="lead">Only our team reads this. It isn’t published anywhere.</p>
  {% if refusal or form.errors %}
    <div class="refusal" role="alert">
      <strong>Your feedback hasn’t been sent yet</strong>
      {% if refusal %}<p>{{ refusal }}</p>{% endif %}
      {% for field in form if field.errors %}
        <a href="#{{ field.id }}">{{ field.errors[0] }}</a>
      {% endfor %}
      {# A browser does not let a page select a file again. #}
      {% if form.photo.data and not form.photo.errors %}
        <a href="#photo">Choose your photo again before you send.</a>
      {% endif %}
    </div>
  {% endif %}
  <form method="post" enctype="multipart/form-data">
    {{ form.form_token }}
    <fieldset id="rating" class="field">
      <legend>{{ form.rating.label.text }}</legend>
      <div class="stars">
        {% for option in form.rating %}
          {{ option(required=true, aria_label=option.data ~ " out of 5, " ~ option.label.text) }}
          <label for="{{ option.id }}">
            {{ render_icon("star") }}<span>{{ option.label.text }}</span>
          </label>
        {% endfor %}
        <p aria-hidden="true">Tap a star</p>
      </div>
      {% if form.rating.errors %}<p class="error">{{ form.rating.errors[0] }}</p>{% endif %}
    </fieldset>
    {# No maxlength attribute: it would cut pasted text without a word. #}
    {{ render_field(
      form.message, rows=5, dir="auto", maxlength=false, data_max_length=max_message_length
    ) }}
    {{ render_field(form.name, autocomplete="name", autocapitalize="words", dir="auto") }}
    <h2>Would you like an answer?</h2>
    <p class="lead">Leave a phone number or email address, and we can get back to you.</p>
    {{ render_field(form.phone, autocomplete="tel") }}
    {{ render_field(form.email, autocomplete="email") }}
    {# The last part of the body, so that the text above survives an oversized file. #}
    {{ render_field(
      form.photo,
      accept="image/*",
      data_max_bytes=max_photo_bytes,
      data_oversized_message=oversized_photo_message,
    ) }}
    <div id="photo-preview" class="photo-preview" hidden>
      <img alt="" />
      <button type="button" class="button button-tonal">Remove photo</button>
    </div>
    <button id="send" class="button">Send feedback</button>
  </form>
  <p class="privacy">
    {{ render_icon("lock") }}
    <span>
      {{ location.name }} stores what you send with Dinewick, to follow up on your visit. To have it
      deleted, ask the restaurant.
    </span>
  </p>
{% endblock %}
