{% extends "checkout/offer.html" %}
{% from "branding/icons.html" import render_icon %}
{% from "courses/parts.html" import format_lesson_count, render_cover, render_lesson_label, render_modules %}
{% block title %}{{ course.title }}{% endblock %}
{% block head %}
{{ super() }}
<meta property="og:title" content="{{ course.title }}">
{% if cover_url %}<meta property="og:image" content="{{ cover_url }}">{% endif %}
<link rel="stylesheet" href="/static/portal/portal.css">
{% endblock %}
{% block summary %}
{{ render_cover(cover_url) }}
<h1>{{ course.title }}</h1>
{% if course.is_on_sale %}<p class="figure">{{ price_text }}</p>{% endif %}
{% if course.description %}<p class="multiline">{{ course.description }}</p>{% endif %}
<ul class="offer-facts">
  <li>{{ render_icon("play") }}{{ format_lesson_count(lesson_count) }}, at your own pace</li>
  <li>{{ render_icon("globe") }}On your phone or in any browser</li>
  <li>{{ render_icon("lock") }}<span>Already a member? <a href="{{ portal_path }}">Sign in</a></span></li>
</ul>
{% endblock %}
{% block details %}
<div class="stack">
  {% call(lesson) render_modules(modules) %}
  <div class="lesson-row">{{ render_lesson_label(lesson, "lock", "tinted") }}</div>
  {% endcall %}
</div>
{% endblock %}
