{% extends "layout.html" %}
{% block content %}
<h1>{{ texts.no_callback_title }}</h1>
<p>{{ texts.no_callback_body }}</p>
{% endblock %}
