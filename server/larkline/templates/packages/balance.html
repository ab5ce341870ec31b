{% extends "branding/page.html" %}
{% from "branding/icons.html" import render_icon %}
{% set MAX_SHOWN_CREDIT_COUNT = 24 %}
{% block title %}{{ purchase.name }}{% endblock %}
{% block head %}
<meta name="robots" content="noindex">
<link rel="stylesheet" href="/static/checkout/checkout.css">
{% endblock %}
{% block content %}
<div class="stack">
  <h1>{{ purchase.name }}</h1>
  <ul class="offer-facts">
    <li>{{ render_icon("clock") }}{{ booking_type.name }} · {{ booking_type.duration_min | format_duration }}</li>
  </ul>
  <section class="card stack">
    <p><span class="figure">{{ purchase.remaining_count }}</span> <span class="muted">of {{ purchase.session_count }} session{{ "s" if purchase.session_count > 1 }} left</span></p>
    {% if purchase.session_count <= MAX_SHOWN_CREDIT_COUNT and not purchase.revoked_at %}
    <div class="credits" aria-hidden="true">
      {% for index in range(purchase.session_count) %}
      {% if index < purchase.used_count %}
      <span class="credit used">{{ render_icon("check") }}</span>
      {% else %}
      <span class="credit">{{ index + 1 }}</span>
      {% endif %}
      {% endfor %}
    </div>
    {% endif %}
  </section>
  {% if purchase.revoked_at %}
  <p class="banner">{{ render_icon("alert") }}This package is no longer active. Contact {{ brand.name }} if that’s a surprise.</p>
  {% elif purchase.remaining_count == 0 %}
  <p class="banner">{{ render_icon("check") }}You’ve booked every session in this package.</p>
  {% elif booking_type.archived_at %}
  <p class="banner">{{ render_icon("alert") }}Online booking is closed. Contact {{ brand.name }} to use your sessions.</p>
  {% else %}
  <a class="button" href="/book/{{ booking_type.id }}?package={{ token }}">{{ render_icon("calendar") }}Book a session</a>
  <p class="footnote">{{ render_icon("lock") }}This link is private. Anyone who has it can book.</p>
  {% endif %}
</div>
{% endblock %}
