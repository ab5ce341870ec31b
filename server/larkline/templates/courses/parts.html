{% from "branding/icons.html" import render_icon %}
{% set FORMAT_LABELS = {"video": "Video", "pdf": "PDF", "file": "Download", "reading": "Reading"} %}

{% macro format_lesson_count(count) %}{{ count }} lesson{{ "s" if count != 1 }}{% endmacro %}

{% macro render_cover(url) %}
{% if url %}
<img class="cover" src="{{ url }}" alt="">
{% else %}
<svg class="cover" viewBox="0 0 320 140" preserveAspectRatio="xMidYMid slice" aria-hidden="true">
  <circle cx="238" cy="44" r="26" fill="#fff" opacity=".8"/>
  <path d="M0 92Q60 38 130 86T320 74V140H0z" opacity=".35"/>
  <path d="M0 130Q110 84 200 114Q266 136 320 116V140H0z"/>
</svg>
{% endif %}
{% endmacro %}

{% macro render_progress(course) %}
<div class="course-progress">
  <span class="muted">{{ course.completed_lesson_ids | length }} of {{ format_lesson_count(course.lesson_count) }} complete</span>
  <strong>{{ course.progress_percent }}%</strong>
  <progress value="{{ course.progress_percent }}" max="100" aria-label="Progress"></progress>
</div>
{% endmacro %}

{% macro render_lesson_label(lesson, icon_name, state="") %}
<span class="lesson-marker {{ state }}">{{ render_icon(icon_name) if icon_name }}</span>
<span class="lesson-label">
  <strong>{{ lesson.title }}</strong>
  <span class="muted small">{{ FORMAT_LABELS[lesson.format] }}{% if lesson.duration_min %} · {{ lesson.duration_min }} min{% endif %}</span>
</span>
{% endmacro %}

{# The caller renders one lesson. #}
{% macro render_modules(modules) %}
{% for module in modules %}
<section class="module">
  <h2>{{ loop.index }}. {{ module.title }}</h2>
  <ol class="card lesson-list">
    {% for lesson in module.lessons %}<li>{{ caller(lesson) }}</li>{% endfor %}
  </ol>
</section>
{% else %}
<p class="banner">{{ render_icon("clock") }}The first lessons are on their way.</p>
{% endfor %}
{% endmacro %}
