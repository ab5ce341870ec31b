{% extends "branding/page.html" %}
{% from "branding/icons.html" import render_icon %}
{% set price_text = package.price_minor | format_minor_amount(currency) %}
{% set saving_minor = package.booking_type.price_minor * package.session_count - package.price_minor %}

{% macro render_input(name) %}
<input class="input" id="{{ name }}" name="{{ name }}" value="{{ form[name] }}" maxlength="200" aria-describedby="{{ name }}-error" aria-invalid="{{ (name in errors) | lower }}"{{ kwargs | xmlattr }}>
{% endmacro %}
{% macro render_error(name) %}
<p class="field-error" id="{{ name }}-error" role="alert">{{ errors.get(name, "") }}</p>
{% endmacro %}

{% block title %}{{ package.name }}{% endblock %}
{% block body_class %}wide{% endblock %}
{% block head %}
<link rel="stylesheet" href="/static/checkout/checkout.css">
{% if not unavailable_text %}<script type="module" src="/static/checkout/coupon.js"></script>{% endif %}
{% endblock %}
{% block content %}
<div class="offer">
  <section class="stack">
    <h1>{{ package.name }}</h1>
    <p class="offer-price">
      <span class="figure">{{ price_text }}</span>
      {% if saving_minor > 0 %}<span class="saving">Save {{ saving_minor | format_minor_amount(currency) }}</span>{% endif %}
    </p>
    {% if package.description %}<p class="multiline">{{ package.description }}</p>{% endif %}
    <ul class="offer-facts">
      <li>{{ render_icon("ticket") }}{{ package.session_count }} × {{ package.booking_type.name }}</li>
      <li>{{ render_icon("clock") }}{{ package.booking_type.duration_min }} minutes each</li>
      <li>{{ render_icon("calendar") }}Book each one when it suits you</li>
    </ul>
  </section>
  {% if unavailable_text %}
  <p class="banner">{{ render_icon("alert") }}{{ unavailable_text }}</p>
  {% else %}
  <form class="card stack" method="post" data-quote-url="/public/workspaces/{{ package.workspace_id }}/coupon-quote?priceMinor={{ package.price_minor }}">
    {% if "form" in errors %}<p class="banner error" role="alert">{{ render_icon("alert") }}{{ errors.form }}</p>{% endif %}
    <div class="field">
      <label class="field-label" for="name">Your name</label>
      {{ render_input("name", autocomplete="name", required="") }}
      {{ render_error("name") }}
    </div>
    <div class="field">
      <label class="field-label" for="email">Email</label>
      {{ render_input("email", type="email", autocomplete="email", required="") }}
      {{ render_error("email") }}
    </div>
    <div class="field">
      <label class="field-label" for="coupon_code">Coupon code <span class="muted">(optional)</span></label>
      <div class="coupon-entry">
        {{ render_input("coupon_code", autocomplete="off", autocapitalize="characters") }}
        <button class="button secondary" type="button" id="apply-coupon">Apply</button>
      </div>
      {{ render_error("coupon_code") }}
    </div>
    <div class="totals" aria-live="polite">
      <p class="amount-line muted" id="discount-line" hidden><span>Coupon</span><span id="discount"></span></p>
      <p class="amount-line"><strong>Total</strong><strong id="total">{{ price_text }}</strong></p>
    </div>
    <button class="button">Continue</button>
    <p class="footnote">{{ render_icon("lock") }}You pay on a secure page.</p>
  </form>
  {% endif %}
</div>
{% endblock %}
