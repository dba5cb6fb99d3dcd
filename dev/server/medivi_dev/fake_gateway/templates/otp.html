{% extends "layout.html" %}
{% block content %}
<h1>{{ texts.otp_title }}</h1>
<div class="card">{{ order.card.issuer }} <strong>9704 •••• •••• {{ order.card.number[-4:] }}</strong></div>
<form method="post">
  <label>{{ texts.otp }} <input name="otp" inputmode="numeric" autocomplete="one-time-code" required /></label>
  {% if has_error %}<p class="error" role="alert">{{ texts.wrong_otp }}</p>{% endif %}
  <p>{{ texts.otp_hint }} {{ bank_otp }}</p>
  <button class="primary">{{ texts.confirm }}</button>
  <button name="cancel" formnovalidate>{{ texts.cancel }}</button>
</form>
{% endblock %}
