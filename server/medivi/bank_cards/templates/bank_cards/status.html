{% extends "bank_cards/layout.html" %}
{% block head %}
{% if is_returning %}<meta http-equiv="refresh" content="1; url={{ return_url }}" />{% endif %}
{% endblock %}
{% block content %}
<main class="status">
  <div class="status-icon {{ page.icon }}">
    <svg viewBox="0 0 24 24" aria-hidden="true">
      {% if page.icon == "success" %}
      <path d="M5 12.5 10 17.5 19 7" />
      {% elif page.icon == "pending" %}
      <circle cx="12" cy="12" r="9" /><path d="M12 7v5l3 2" />
      {% else %}
      <path d="M7 7l10 10M17 7 7 17" />
      {% endif %}
    </svg>
  </div>
  <h1>{{ page.title.render(language) }}</h1>
  {% if amount %}<p class="amount">{{ amount }}</p>{% endif %}
  <p>{{ page.message.render(language) }}</p>
</main>
<footer>
  {% if can_retry %}<a class="button" href="{{ checkout_url }}">{{ texts.retry }}</a>{% endif %}
  <a class="button {{ 'secondary' if can_retry }}" href="{{ return_url }}">{{ texts.return_to_app }}</a>
</footer>
{% endblock %}
