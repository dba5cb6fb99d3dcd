{% extends "layout.html" %}
{% block content %}
<h1 data-napas-result="{{ result_form.napasResult }}">{{ texts.returning }}</h1>
{% endblock %}
