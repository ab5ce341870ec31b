{% extends "branding/page.html" %}
{% from "branding/icons.html" import render_icon %}
{% from "checkout/coupon.html" import render_coupon_and_total %}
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
{% endblock %}
{% block content %}
<div class="offer">
  <section class="stack">{% block summary %}{% endblock %}</section>
  {% if unavailable_text %}
  <p class="banner">{{ render_icon("alert") }}{{ unavailable_text }}</p>
  {% else %}
  <form class="card stack" method="post">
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
    {{ render_coupon_and_total(workspace, price_minor, "coupon_code", form.coupon_code, errors.get("coupon_code", "")) }}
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
