{% extends "booking_pages/base.html" %}
{% from "branding/icons.html" import render_icon %}
{% from "booking_pages/macros.html" import render_type_facts %}
{% from "booking_pages/slot_picker.html" import render_slot_picker %}
{% block title %}{{ booking_type.name }}{% endblock %}
{% block body_class %}booking{% endblock %}
{% block head %}
{{ super() }}
<meta property="og:title" content="{{ booking_type.name }} with {{ brand.name }}">
<meta name="description" property="og:description" content="{{ booking_type.description | truncate(200) or 'Pick a time that suits you.' }}">
<link rel="stylesheet" href="/static/booking_pages/slotPicker.css">
<script type="module" src="/static/booking_pages/bookPage.js"></script>
{% endblock %}
{% block content %}
<section class="summary">
  <h1>{{ booking_type.name }}</h1>
  {{ render_type_facts(booking_type, workspace.currency, shows_price=not purchase) }}
  {% if booking_type.description %}<p class="multiline muted small">{{ booking_type.description }}</p>{% endif %}
  {% if booking_type.location_type == "address" and booking_type.location %}<p class="small">{{ booking_type.location }}</p>{% endif %}
  {% if purchase %}
  <p class="banner">{{ render_icon("ticket") }}Included in {{ purchase.name }}: {{ purchase.remaining_count }} of {{ purchase.session_count }} left</p>
  {% endif %}
  <a id="recent-booking" class="banner" hidden>{{ render_icon("calendar") }}See the booking you started earlier</a>
</section>
{% call render_slot_picker(picker, "/public/booking-types/%s/slots" % booking_type.id, "Continue") %}{{ policy_text }}{% endcall %}
{% include "booking_pages/details_form.html" %}
{% endblock %}
