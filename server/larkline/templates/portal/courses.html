{% extends "portal/base.html" %}
{% from "branding/icons.html" import render_icon %}
{% from "courses/parts.html" import render_cover, render_progress %}
{% block title %}My courses{% endblock %}
{% block body_class %}wide{% endblock %}
{% block content %}
<div class="stack">
  <h1>My courses</h1>
  <div class="course-grid">
    {% for course in courses %}
    <a class="card course-card" href="{{ portal_path }}/courses/{{ course.id }}">
      {{ render_cover(course.cover_url) }}
      <h2>{{ course.title }}</h2>
      {% if course.is_revoked %}
      <p class="banner">{{ render_icon("lock") }}Your access has ended</p>
      {% else %}
      {{ render_progress(course) }}
      {% endif %}
    </a>
    {% else %}
    <p class="banner">{{ render_icon("clock") }}Your courses will show here as soon as they open.</p>
    {% endfor %}
  </div>
  {% if next_cursor %}<a class="button secondary" href="?cursor={{ next_cursor | urlencode }}">Earlier courses</a>{% endif %}
  <form class="account muted small" method="post" action="{{ portal_path }}/sign-out">
    <span>Signed in as {{ email }}</span><button class="text-button">Sign out</button>
  </form>
</div>
{% endblock %}
