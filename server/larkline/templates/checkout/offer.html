{% extends "branding/page.html" %}
{% from "branding/icons.html" import render_icon %}
{% set price_text = price_minor | format_minor_amount(workspace.currency) if price_minor else "Free" %}

{% macro render_input(name) %}
<input class="input" id="{{ name }}" name="{{ name }}" value="{{ form[name] }}" maxlength="200" aria-describedby="{{ name }}-error" aria-invalid="{{ (name in errors) | lower }}"{{ kwargs | xmlattr }}>
{% endmacro %}
{% macro render_error(name) %}
<p class="field-error" id="{{ name }}-error" role="alert">{{ errors.get(name, "") }}</p>
{% endmacro %}

{% block body_class %}wide{% endblock %}
{% block head %}
<link rel="stylesheet" href="/static/checkout/checkout.css">
{% if price_minor and not unavailable_text %}<script type="module" src="/static/checkout/coupon.js"></script>{% endif %}
{% endblock %}
{% block content %}
<div class="offer">
  <section class="stack">{% block summary %}{% endblock %}</section>
  {% if unavailable_text %}
  <p class="banner">{{ render_icon("alert") }}{{ unavailable_text }}</p>
  {% else %}
  <form class="card stack" method="post" data-quote-url="/public/workspaces/{{ workspace.id }}/coupon-quote?priceMinor={{ price_minor }}">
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
    {% if price_minor %}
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
    {% else %}
    <button class="button">Join for free</button>
    {% endif %}
  </form>
  {% endif %}
  {% block details %}{% endblock %}
</div>
{% endblock %}
