{% from "branding/icons.html" import render_icon %}
{% from "courses/parts.html" import render_lesson_label, render_modules %}
{% macro render_outline(course, portal_path, open_lesson_id=none) %}
<nav class="stack" aria-label="Lessons">
  {% call(lesson) render_modules(course.modules) %}
  <a class="lesson-row" href="{{ portal_path }}/lessons/{{ lesson.id }}"{% if lesson.id == open_lesson_id %} aria-current="page"{% endif %}>
    {% if lesson.id in course.completed_lesson_ids %}
    {{ render_lesson_label(lesson, "check", "completed") }}<span class="visually-hidden">Completed</span>
    {% elif lesson.id == course.next_lesson_id %}
    {{ render_lesson_label(lesson, "play", "next") }}
    {% else %}
    {{ render_lesson_label(lesson, none) }}
    {% endif %}
    {{ render_icon("chevron-right") }}
  </a>
  {% endcall %}
</nav>
{% endmacro %}
