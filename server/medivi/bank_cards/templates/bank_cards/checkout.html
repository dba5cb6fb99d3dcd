{% extends "bank_cards/layout.html" %}
{% block content %}
<main>
  <section class="summary">
    <h1>{{ texts.top_up if is_top_up else transaction.dest_name }}</h1>
    <p class="amount">{{ amount }}</p>
    <dl>
      <dt>{{ texts.reference }}</dt>
      <dd>{{ transaction.reference }}</dd>
      {% if transaction.note %}
      <dt>{{ texts.note }}</dt>
      <dd>{{ transaction.note }}</dd>
      {% endif %}
    </dl>
  </section>
  <form id="merchant-form" method="post" action="{{ checkout_url }}"></form>
  <div id="napas-widget-container"></div>
  <script id="napas-widget-script" src="{{ script_url }}" {{ widget_attributes | xmlattr }}></script>
  <p class="footnote">{{ texts.privacy }}</p>
</main>
{% endblock %}
