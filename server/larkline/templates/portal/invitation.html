{% extends "portal/base.html" %}
{% from "courses/parts.html" import render_cover %}
{% block title %}{{ course.title }}{% endblock %}
{% block content %}
<form class="card stack" method="post">
  {{ render_cover(cover_url) }}
  <div>
    <p class="module-name">You’re in</p>
    <h1>{{ course.title }}</h1>
  </div>
  <p class="muted">Choose where to start. Your progress follows you wherever you sign in.</p>
  <button class="button">Start in the browser</button>
  <a class="button secondary" href="{{ app_url }}">Open in the app</a>
  <p class="muted small">To use the app, open this page on a phone that has Larkline.</p>
</form>
{% endblock %}
