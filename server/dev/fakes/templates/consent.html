{% extends "layout.html" %}
{% block title %}Google consent{% endblock %}
{% block body %}
<main class="narrow">
  <form class="card" method="post">
    <p class="muted">Fake Google</p>
    <h1>Dinewick wants to access your Google Account</h1>
    <p>This allows Dinewick to see your business listings and to reply to their reviews.</p>
    <div class="row">
      <button name="decision" value="deny">Cancel</button>
      <button class="primary" name="decision" value="allow">Allow</button>
    </div>
  </form>
</main>
{% endblock %}
