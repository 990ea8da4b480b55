<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#4350D8" />
    <title>{{ self.title() }} · {{ self.brand() }}</title>
    <link rel="icon" href="{{ url_for('core.static', filename='icon.png') }}" />
    <link rel="stylesheet" href="{{ url_for('core.static', filename='pages.css') }}" />
    {% block head %}{% endblock %}
  </head>
  <body>
    <header class="hero">
      <p class="brand">{% block brand %}Dinewick{% endblock %}</p>
      {% block tagline %}{% endblock %}
    </header>
    <main class="sheet">
      {% block symbol %}{% endblock %}
      <h1>{% block title %}{% endblock %}</h1>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
