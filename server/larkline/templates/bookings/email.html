{% extends "branding/email.html" %}
{% block content %}
<h1>{{ title }}</h1>
{% for paragraph in body.split("\n\n") %}
<p class="multiline">{{ paragraph }}</p>
{% endfor %}
<div class="panel">
  {% for label, value in details %}
  <div class="muted"{% if not loop.first %} style="margin-top: 12px"{% endif %}>{{ label }}</div>
  <div class="multiline"><strong>{{ value }}</strong></div>
  {% endfor %}
</div>
{% for label, url in links %}
<p><a{% if loop.first %} class="button"{% endif %} href="{{ url }}">{{ label }}</a></p>
{% endfor %}
{% endblock %}
