{% extends "booking_pages/client_base.html" %}
{% from "booking_pages/macros.html" import render_status %}
{% from "booking_pages/slot_picker.html" import render_slot_picker %}
{% block title %}Reschedule {{ appointment.name }}{% endblock %}
{% block body_class %}{{ "booking" if picker }}{% endblock %}
{% block head %}
{{ super() }}
<link rel="stylesheet" href="/static/booking_pages/slotPicker.css">
{% endblock %}
{% block content %}
{% if picker %}
<section class="summary">
  <h1>Pick a new time</h1>
  <p class="muted small">{{ appointment.name }} is currently on {{ date_text }} at {{ time_text }}.</p>
</section>
{% call render_slot_picker(picker, manage_path ~ "/slots", "Confirm new time", appointment.client_time_zone, error_text) %}
<a class="text-button" href="{{ manage_path }}">Keep my current time</a>
{% endcall %}
<script type="module" src="/static/booking_pages/slotPicker.js"></script>
{% else %}
<div class="stack">
  {{ render_status("calendar", "No other times are open", "Your booking hasn’t changed. Please check back soon, or contact " ~ brand.name ~ ".") }}
  <a class="button" href="{{ manage_path }}">Back to my booking</a>
</div>
{% endif %}
{% endblock %}
