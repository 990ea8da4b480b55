<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %} · Dinewick fakes</title>
    <link rel="stylesheet" href="{{ url_for('static', filename='fakes.css') }}" />
  </head>
  <body>
    {% block body %}{% endblock %}
  </body>
</html>
