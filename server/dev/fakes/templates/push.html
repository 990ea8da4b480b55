{% extends "page.html" %}
{% block title %}Push{% endblock %}
{% block content %}
{% for name, service in services.items() %}
<h2>{{ name }} <span class="muted">Messages: {{ service.messages | length }}</span></h2>
{% for message in service.messages[-row_limit:] | reverse %}
<article class="card">
  <h2>{{ message.title }}</h2>
  <p class="text" dir="auto">{{ message.body }}</p>
  <code>{{ message.data | tojson }}</code>
  <p class="muted">To {{ message.token }} · {{ message.received_at.strftime("%Y-%m-%d %H:%M:%S") }} UTC</p>
</article>
{% else %}
<p class="card muted">No messages yet.</p>
{% endfor %}
{% endfor %}
{% endblock %}
