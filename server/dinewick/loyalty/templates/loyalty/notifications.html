{% from "pages/icons.html" import render_icon %}
{# notifications.js shows the elements whose data-state is the browser's state. #}
<section
  id="notifications"
  class="panel"
  data-public-key="{{ vapid_public_key }}"
  data-endpoint="{{ holder.push_endpoint or '' }}"
>
  <div class="panel-row">
    <span class="tile">{{ render_icon("bell") }}</span>
    <div aria-live="polite">
      <h2>Notifications</h2>
      <p data-state="unsupported">
        To get news and offers on an iPhone, add this card to your Home Screen and open it from
        there. Elsewhere, open it in Chrome or Firefox.
      </p>
      <p data-state="off" hidden>Get our news and offers, at most once a day.</p>
      <p data-state="on" hidden>They’re on. You’ll hear from us at most once a day.</p>
      <p data-state="blocked" hidden>
        They’re blocked for this card. Allow them in your browser’s or phone’s settings, then come
        back.
      </p>
    </div>
  </div>
  <button id="subscribe" class="button" data-state="off" hidden>Turn on notifications</button>
  <button id="unsubscribe" class="button button-tonal" data-state="on" hidden>
    Turn off notifications
  </button>
  <p id="notifications-error" class="error" role="alert" hidden>
    That didn’t work. Check your connection and try again.
  </p>
</section>
