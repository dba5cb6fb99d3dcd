<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ texts.page_title }}</title>
    <link rel="icon" href="{{ url_for('.static', filename='mark.svg') }}" />
    <link rel="stylesheet" href="{{ url_for('.static', filename='checkout.css') }}" />
    {% block head %}{% endblock %}
  </head>
  <body>
    <header>
      <img src="{{ url_for('.static', filename='mark.svg') }}" alt="" width="28" height="28" />
      <strong>Medivi</strong>
      <span>{{ texts.page_title }}</span>
    </header>
    {% block content %}{% endblock %}
  </body>
</html>
