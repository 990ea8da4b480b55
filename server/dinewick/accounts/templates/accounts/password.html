{% extends "pages/base.html" %}
{% from "pages/fields.html" import render_field %}
{% block title %}Choose a password{% endblock %}
{% block content %}
  <p class="lead">You’ll use it to sign in as {{ member.email }}.</p>
  <form method="post">
    {# Lets a password manager save the address with the password. #}
    <input type="email" autocomplete="username" value="{{ member.email }}" hidden />
    {{ render_field(form.password, autocomplete="new-password", required=true) }}
    <button class="button">Save password</button>
  </form>
{% endblock %}
