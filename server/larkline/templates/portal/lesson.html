{% extends "portal/base.html" %}
{% from "branding/icons.html" import render_icon %}
{% from "courses/parts.html" import render_progress %}
{% from "portal/outline.html" import render_outline %}
{% set course_path = portal_path ~ "/courses/" ~ view.course.id %}
{% set lesson_path = portal_path ~ "/lessons/" ~ lesson.id %}
{% block title %}{{ lesson.title }}{% endblock %}
{% block body_class %}wide{% endblock %}
{% block content %}
<a class="back-link" href="{{ course_path }}">{{ render_icon("chevron-left") }}{{ view.course.title }}</a>
<div class="columns">
  <div class="stack">
    {% include "portal/lesson_content.html" %}
    {% if view.file %}
    <a class="card lesson-row" href="{{ lesson_path }}/file" download>
      <span class="lesson-marker tinted">{{ render_icon("download") }}</span>
      <span class="lesson-label">
        <strong>{{ view.file.file_name }}</strong>
        <span class="muted small">Download · {{ view.file.byte_count | filesizeformat }}</span>
      </span>
    </a>
    {% endif %}
    <form class="lesson-actions" id="actions" method="post" action="{{ lesson_path }}">
      {% if view.is_completed %}
      <p class="banner" role="status">{{ render_icon("check") }}Lesson complete<button class="text-button" name="is_completed" value="false">Undo</button></p>
      {% if view.next_lesson_id %}
      <a class="button" href="{{ portal_path }}/lessons/{{ view.next_lesson_id }}">Next lesson{{ render_icon("chevron-right") }}</a>
      {% else %}
      <a class="button" href="{{ course_path }}">Back to the course</a>
      {% endif %}
      {% else %}
      <button class="button" name="is_completed" value="true">{{ render_icon("check") }}Mark complete</button>
      {% endif %}
    </form>
  </div>
  <div class="stack">
    {{ render_progress(view.course) }}
    {{ render_outline(view.course, portal_path, lesson.id) }}
  </div>
</div>
{% endblock %}
