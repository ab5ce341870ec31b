{% extends "checkout/offer.html" %}
{% from "branding/icons.html" import render_icon %}
{% set saving_minor = package.booking_type.price_minor * package.session_count - price_minor %}
{% block title %}{{ package.name }}{% endblock %}
{% block summary %}
<h1>{{ package.name }}</h1>
<p class="offer-price">
  <span class="figure">{{ price_text }}</span>
  {% if saving_minor > 0 %}<span class="saving">Save {{ saving_minor | format_minor_amount(workspace.currency) }}</span>{% endif %}
</p>
{% if package.description %}<p class="multiline">{{ package.description }}</p>{% endif %}
<ul class="offer-facts">
  <li>{{ render_icon("ticket") }}{{ package.session_count }} × {{ package.booking_type.name }}</li>
  <li>{{ render_icon("clock") }}{{ package.booking_type.duration_min | format_duration }} each</li>
  <li>{{ render_icon("calendar") }}Book each one when it suits you</li>
</ul>
{% endblock %}
