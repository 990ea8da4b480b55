{% extends "pages/base.html" %}
{% block brand %}{{ location.name }}{% endblock %}
{% block title %}{{ "Choose your Google listing" if listings else "No listing found" }}{% endblock %}
{% block content %}
  {% if listings %}
    <p class="lead">
      Dinewick will show its reviews and post the replies that you approve.
      {% if has_connection %}Choosing another listing replaces the reviews now in the app.{% endif %}
    </p>
    <form method="post">
      {{ form.csrf_token }}
      <fieldset class="field" aria-label="Google listings">
        {% for listing in listings %}
          <label class="choice">
            <input
              type="radio"
              name="listing"
              value="{{ listing.resource_name }}"
              required
              {{ "checked" if listing in current_listings or loop.length == 1 }}
            />
            <span>
              <strong>{{ listing.title }}</strong>
              {% if listing.address %}<small>{{ listing.address }}</small>{% endif %}
            </span>
          </label>
        {% endfor %}
        {% if form.errors %}<p class="error">Choose a listing and try again</p>{% endif %}
      </fieldset>
      <button class="button">Connect this listing</button>
    </form>
  {% else %}
    <p class="lead">
      This Google account manages no business listing. Tap Connect in the Dinewick app and sign in
      with the account that manages {{ location.name }}.
    </p>
  {% endif %}
{% endblock %}
