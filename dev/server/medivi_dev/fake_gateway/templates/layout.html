<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ texts.gateway }}</title>
    <link rel="stylesheet" href="{{ url_for('static', filename='card-form.css') }}" />
    <script defer src="{{ url_for('static', filename='card-form.js') }}"></script>
  </head>
  <body>
    <header>{{ texts.gateway }}</header>
    {% block content %}{% endblock %}
  </body>
</html>
