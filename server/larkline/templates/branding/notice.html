{% extends "branding/page.html" %}
{% from "branding/icons.html" import render_icon %}
{% block title %}{{ title }}{% endblock %}
{% block content %}
<section class="notice">
  <span class="notice-icon">{{ render_icon(icon_name) }}</span>
  <h1>{{ title }}</h1>
  <p class="muted">{{ explanation }}</p>
  {% block actions %}{% endblock %}
</section>
{% endblock %}
