{% extends "loyalty/base.html" %}
{% from "loyalty/parts.html" import render_dots %}
{% from "pages/icons.html" import render_icon %}
{% block head %}
  {{ super() }}
  <link rel="stylesheet" href="{{ url_for('loyalty_join.static', filename='card.css') }}" />
  <link rel="manifest" href="{{ url_for('.get_manifest', token=token) }}" />
  <link rel="apple-touch-icon" href="{{ url_for('core.static', filename='icon-512.png') }}" />
  <meta name="apple-mobile-web-app-title" content="{{ card.location.name }}" />
  <script type="module" src="{{ url_for('loyalty_join.static', filename='card.js') }}"></script>
{% endblock %}
{% block title %}{{ holder.name }}{% endblock %}
{% block content %}
  <figure class="pass">
    <figcaption>Show this code when you pay</figcaption>
    <img src="{{ qr_code }}" alt="QR code of card {{ code }}" width="208" height="208" />
    <p class="code">{{ code }}</p>
  </figure>

  <p id="offline-note" class="note" role="status" hidden>
    You’re offline. Your code still works, but new stamps won’t show yet.
  </p>

  {# card.js replaces the content of each element with data-live. #}
  <div id="balance" data-live aria-live="polite">
    {% if holder.rewards_available %}
      <section class="panel panel-row reward">
        <span class="tile">{{ render_icon("gift") }}</span>
        <div>
          <h2>{{ format_count(holder.rewards_available, "reward") }} ready</h2>
          <p><bdi>{{ card.reward_name }}</bdi>. Show your code to claim it.</p>
        </div>
      </section>
    {% endif %}
    <section class="panel">
      <div class="progress">
        <div>
          <h2 dir="auto">{{ card.reward_name }}</h2>
          {# A lowered requirement can be below the holder's stamps until the next stamp. #}
          {% set missing_count = [card.stamps_required - holder.stamps, 1] | max %}
          <p>{{ format_count(missing_count, "more stamp" if holder.stamps else "stamp") }} to go</p>
        </div>
        <p class="score" aria-hidden="true">
          <strong>{{ holder.stamps }}</strong> / {{ card.stamps_required }}
        </p>
      </div>
      {{ render_dots(holder.stamps, card.stamps_required) }}
    </section>
  </div>
  <noscript>
    <a class="text-button" href="{{ url_for('.show_card', token=token) }}">Refresh my stamps</a>
  </noscript>

  <div id="latest-update" data-live>
    {% if update %}
      {% set sent_at = update.sent_at.astimezone(timezone) %}
      <section class="panel panel-row">
        <span class="tile">{{ render_icon("megaphone") }}</span>
        <div>
          <p class="eyebrow">Latest update · {{ sent_at.day }} {{ sent_at.strftime("%b") }}</p>
          <h2 dir="auto">{{ update.title }}</h2>
          <p class="update-body" dir="auto">{{ update.body }}</p>
        </div>
      </section>
    {% endif %}
  </div>

  {% if vapid_public_key %}{% include "loyalty/notifications.html" %}{% endif %}
  {% include "loyalty/home_screen.html" %}

  <a class="text-button text-button-danger" href="{{ url_for('.confirm_deletion', token=token) }}">
    Delete my card
  </a>
  <p class="fine-print">
    Anyone with this page’s link can use your card, so keep it to yourself.
    {{ card.location.name }} stores your card with Dinewick.
  </p>
{% endblock %}
