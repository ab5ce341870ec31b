{% extends "portal/base.html" %}
{% from "branding/icons.html" import render_icon %}
{% from "courses/parts.html" import render_cover, render_progress %}
{% from "portal/outline.html" import render_outline %}
{% block title %}{{ course.title }}{% endblock %}
{% block body_class %}wide{% endblock %}
{% block content %}
<a class="back-link" href="{{ portal_path }}">{{ render_icon("chevron-left") }}My courses</a>
<div class="columns">
  <div class="stack">
    {{ render_cover(course.cover_url) }}
    <h1>{{ course.title }}</h1>
    {% if course.description %}<p class="multiline muted">{{ course.description }}</p>{% endif %}
    {{ render_progress(course) }}
    {% if course.next_lesson_id %}
    <a class="button" href="{{ portal_path }}/lessons/{{ course.next_lesson_id }}">{{ render_icon("play") }}{{ "Continue" if course.completed_lesson_ids else "Start the course" }}</a>
    {% elif course.lesson_count %}
    <p class="banner">{{ render_icon("check") }}You’ve finished this course. Revisit any lesson whenever you like.</p>
    {% endif %}
  </div>
  {{ render_outline(course, portal_path) }}
</div>
{% endblock %}
