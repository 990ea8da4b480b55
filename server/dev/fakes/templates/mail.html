{% extends "page.html" %}
{% block title %}Mail{% endblock %}
{% block content %}
{% for mail in messages | reverse %}
<article class="card">
  <h2>{{ mail.subject }}</h2>
  <p class="muted">To {{ mail.recipient }} · {{ mail.received_at.strftime("%Y-%m-%d %H:%M:%S") }} UTC</p>
  {% if mail.text %}<p class="text">{{ mail.text | trim | urlize(target="_blank") }}</p>{% endif %}
  {% if mail.html %}
  <details>
    <summary>HTML version</summary>
    <iframe
      title="HTML version"
      sandbox="allow-popups allow-popups-to-escape-sandbox"
      srcdoc="{{ '<base target=_blank>' ~ mail.html }}"
    ></iframe>
  </details>
  {% endif %}
</article>
{% else %}
<p class="card muted">No mail yet. Invitations, password resets and weekly summaries appear here.</p>
{% endfor %}
{% endblock %}
