{% extends "portal/base.html" %}
{% from "branding/icons.html" import render_icon %}
{% from "courses/parts.html" import render_cover, render_progress %}
{% block title %}Course complete{% endblock %}
{% block content %}
<section class="notice completion">
  <span class="notice-icon">{{ render_icon("check") }}</span>
  <h1>You did it</h1>
  <p class="muted">You’ve finished every lesson. They stay here for whenever you want to go over them again.</p>
  <a class="card course-card" href="{{ portal_path }}/courses/{{ course.id }}">
    {{ render_cover(course.cover_url) }}
    <h2>{{ course.title }}</h2>
    {{ render_progress(course) }}
  </a>
  <a class="button" href="{{ portal_path }}">My courses</a>
</section>
{% endblock %}
