{% extends "booking_pages/base.html" %}
{% from "branding/icons.html" import render_icon %}
{% from "booking_pages/macros.html" import render_status, render_type_facts %}

{% macro render_offer(offer, url) %}
<a class="card offer-link" href="{{ url }}">
  <h3>{{ offer.name }}{{ render_icon("chevron-right") }}</h3>
  {{ caller() }}
  {% if offer.description %}<p class="muted small">{{ offer.description | truncate(160) }}</p>{% endif %}
</a>
{% endmacro %}

{% block title %}Book a session{% endblock %}
{% block content %}
{% if booking_types %}
<div class="stack">
  <h1>Book a session</h1>
  <h2 class="visually-hidden">Sessions</h2>
  {% for booking_type in booking_types %}
  {% call render_offer(booking_type, "/book/%s" % booking_type.id) %}{{ render_type_facts(booking_type, currency) }}{% endcall %}
  {% endfor %}
  {% if packages %}<h2>Packages</h2>{% endif %}
  {% for package in packages %}
  {% call render_offer(package, "/packages/%s/buy" % package.id) %}
  <ul class="facts">
    <li>{{ render_icon("ticket") }}{{ package.session_count }} × {{ package.booking_type.name }}</li>
    <li>{{ render_icon("card") }}{{ package.price_minor | format_minor_amount(currency) }}</li>
  </ul>
  {% endcall %}
  {% endfor %}
</div>
{% else %}
{{ render_status("calendar", "Nothing to book just yet", brand.name ~ " isn’t taking bookings online right now. Please check back soon.") }}
{% endif %}
{% endblock %}
