{% extends "page.html" %}
{% block title %}Google{% endblock %}

{% macro render_review_fields(review) %}
<div class="row">
  <label>Reviewer (empty is anonymous) <input name="reviewerName" value="{{ review.reviewer_name or '' }}" /></label>
  <label>Stars
    <select name="stars">
      {% for stars in range(5, 0, -1) %}<option {{ "selected" if stars == review.stars }}>{{ stars }}</option>{% endfor %}
    </select>
  </label>
</div>
<label>Text <textarea name="text" rows="3" dir="auto">{{ review.text or "" }}</textarea></label>
<label>English translation <input name="translatedText" value="{{ review.translated_text or '' }}" /></label>
{% endmacro %}

{% macro render_action(label, method, path, body={}) %}
<form data-method="{{ method }}" action="/control/google{{ path }}">
  {% for name, value in body.items() %}<input type="hidden" name="{{ name }}" value="{{ value }}" />{% endfor %}
  <button>{{ label }}</button>
</form>
{% endmacro %}

{% block content %}
<div class="columns">
  <aside>
    {% if listing %}
    <form class="card" data-method="POST" action="/control/google/reviews">
      <h2>Add a review to {{ listing.title }}</h2>
      <input type="hidden" name="listingName" value="{{ listing.name }}" />
      {{ render_review_fields({}) }}
      <button class="primary">Add review</button>
    </form>
    {% endif %}
    <section class="card">
      <h2>Behaviour</h2>
      {% set failure = google.failures.get(None) %}
      <form data-method="PUT" action="/control/google/failure" data-submit-on-change>
        <label>Failure
          <select name="status">
            <option value="">Off</option>
            {% for status, label in [(500, "Server error"), (429, "Quota exceeded"), (403, "Permission denied"), (404, "Not found")] %}
            <option value="{{ status }}" {{ "selected" if failure and failure.status == status }}>{{ status }} {{ label }}</option>
            {% endfor %}
          </select>
        </label>
        <label class="checkbox"><input type="checkbox" name="onlyReplies" {{ "checked" if not failure or failure.only_replies }} /> Only when posting a reply</label>
      </form>
      <form data-method="PUT" action="/control/google/new-reply-state" data-submit-on-change>
        <input type="hidden" name="violation" value="OFF_TOPIC" />
        <label>Moderation state of new replies
          <select name="state">
            {% for state in ["APPROVED", "PENDING", "REJECTED"] %}
            <option value="{{ state }}" {{ "selected" if state == google.new_reply_state }}>{{ state | capitalize }}</option>
            {% endfor %}
          </select>
        </label>
      </form>
      {{ render_action("Revoke Dinewick’s access", "DELETE", "/refresh-tokens") }}
    </section>
    <form class="card" data-method="POST" action="/control/google/listings">
      <h2>Add a listing</h2>
      <label>Title <input name="title" required /></label>
      <button>Add listing</button>
    </form>
  </aside>

  <section>
    <nav class="row">
      {% for each in listings %}
      <a class="pill" href="{{ url_for('page.show_reviews', listing=each.name) }}" {% if each == listing %}aria-current="page"{% endif %}>{{ each.title }}</a>
      {% endfor %}
    </nav>
    {% if not listing %}
    <p class="card muted">Add a listing to start.</p>
    {% elif not content.reviews %}
    <p class="card muted">This listing has no reviews.</p>
    {% else %}
    <p class="muted">Rating {{ content.average_rating }} · Reviews: {{ content.total_review_count }} · The {{ row_limit }} most recently updated are shown</p>
    {% for review in content.reviews[:row_limit] %}
    {% set path = "/reviews/" ~ review.id %}
    <article class="card">
      <div class="row">
        <h2>{{ review.reviewer_name or "Anonymous" }}</h2>
        <span class="stars" role="img" aria-label="{{ review.stars or 'No' }} stars">{{ "★" * (review.stars or 0) }}</span>
        <span class="muted">{{ review.created_at[:16] | replace("T", " ") }} UTC</span>
      </div>
      <p class="text" dir="auto">{{ review.text or "Rating only" }}</p>
      {% if review.translated_text %}<p class="text muted">{{ review.translated_text }}</p>{% endif %}
      {% if review.reply %}
      <blockquote>
        <strong>Reply · {{ review.reply.state | lower }}</strong>
        <p class="text" dir="auto">{{ review.reply.text }}</p>
        <div class="row">
          {% for label, state in [("Approve", "APPROVED"), ("Reject", "REJECTED")] if state != review.reply.state %}
          {{ render_action(label, "PUT", path ~ "/moderation", {"state": state, "violation": "OFF_TOPIC", "advanceUpdateTime": "true"}) }}
          {% endfor %}
          {{ render_action("Delete reply", "DELETE", path ~ "/reply") }}
        </div>
      </blockquote>
      {% endif %}
      <details>
        <summary>Edit, reply or delete</summary>
        <form data-method="PATCH" action="/control/google{{ path }}">
          {{ render_review_fields(review) }}
          <button>Save review</button>
        </form>
        <form data-method="PUT" action="/control/google{{ path }}/reply">
          <label>Reply written on Google <textarea name="text" rows="2" required></textarea></label>
          <button>Save reply</button>
        </form>
        {{ render_action("Delete review", "DELETE", path) }}
      </details>
    </article>
    {% endfor %}
    {% endif %}
  </section>
</div>
{% endblock %}
