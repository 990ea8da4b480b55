{% extends "layout.html" %}
{% block body %}
<header>
  <strong>Dinewick fakes</strong>
  <nav>
    {% for endpoint, label in [("page.show_reviews", "Google"), ("page.show_mail", "Mail"), ("page.show_push", "Push")] %}
    <a href="{{ url_for(endpoint) }}" {% if request.endpoint == endpoint %}aria-current="page"{% endif %}>{{ label }}</a>
    {% endfor %}
  </nav>
</header>
<main>{% block content %}{% endblock %}</main>
<script src="{{ url_for('static', filename='fakes.js') }}"></script>
{% endblock %}
