{% extends "layout.html" %}
{% block content %}
<h1>{{ texts.card_title }}</h1>
<form method="post">
  <label>
    {{ texts.number }}
    <input name="number" inputmode="numeric" placeholder="9704 0000 0000 0000" value="{{ request.form.number }}" required />
  </label>
  {% if has_error %}<p class="error" role="alert">{{ texts.unknown_card }}</p>{% endif %}
  <div class="columns">
    <label>{{ texts.holder }} <input name="holder" autocapitalize="characters" value="{{ request.form.holder }}" required /></label>
    <label>{{ texts.issue_date }} <input name="issueDate" placeholder="MM/YY" value="{{ request.form.issueDate }}" required /></label>
  </div>
  <button class="primary">{{ texts["continue"] }}</button>
  <button name="cancel" formnovalidate>{{ texts.cancel }}</button>
</form>
<h2>{{ texts.test_cards }}</h2>
{% for card in cards %}
{% set number = card.number | batch(4) | map("join") | join(" ") %}
<button class="sample" data-card-number="{{ number }}">
  <span>{{ card.issuer }} <small>{{ number }}</small></span>
  <span class="badge {{ card.behaviour }}">{{ texts[card.behaviour] }}</span>
</button>
{% endfor %}
{% endblock %}
