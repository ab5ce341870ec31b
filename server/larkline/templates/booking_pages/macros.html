{% from "branding/icons.html" import render_icon %}
{% set LOCATION_ICONS = {"video": "video", "phone": "phone", "address": "location"} %}
{% set LOCATION_NAMES = {"video": "Video call", "phone": "Phone call", "address": "In person"} %}

{% macro render_type_facts(booking_type, currency, shows_price=true) %}
<ul class="facts">
  <li>{{ render_icon("clock") }}{{ booking_type.duration_min | format_duration }}</li>
  <li>{{ render_icon(LOCATION_ICONS[booking_type.location_type]) }}{{ LOCATION_NAMES[booking_type.location_type] }}</li>
  {% if shows_price %}
  <li>{{ render_icon("card") }}{{ booking_type.price_minor | format_minor_amount(currency) if booking_type.price_minor else "Free" }}</li>
  {% endif %}
</ul>
{% endmacro %}

{% macro render_status(icon_name, title, explanation) %}
<header class="notice status">
  <span class="notice-icon">{{ render_icon(icon_name) }}</span>
  <h1>{{ title }}</h1>
  <p class="muted">{{ explanation }}</p>
</header>
{% endmacro %}
