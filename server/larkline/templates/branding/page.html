<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
  <meta name="theme-color" content="{{ brand.palette.page }}">
  <title>{% block title required %}{% endblock %}{% if brand.name %} · {{ brand.name }}{% endif %}</title>
  <link rel="icon" href="{{ brand.logo_url or 'data:,' }}">
  <style>
    {% for family in [brand.heading_font, brand.body_font] | unique %}
    @font-face {
      font-family: "{{ family }}";
      src: url("/fonts/{{ family }}.woff2") format("woff2");
      font-weight: 300 900;
      font-display: swap;
    }
    {% endfor %}
    :root {
      --heading-font: "{{ brand.heading_font }}";
      --body-font: "{{ brand.body_font }}";
      {% for name, color in brand.palette %}
      --{{ name | replace("_", "-") }}: {{ color }};
      {% endfor %}
    }
  </style>
  <link rel="stylesheet" href="/static/branding/page.css">
  {% block head %}{% endblock %}
</head>
<body class="{% block body_class %}{% endblock %}">
  {% if brand.name %}
  <header class="brand">
    {% if brand.logo_url %}
    <img class="brand-logo" src="{{ brand.logo_url }}" alt="">
    {% else %}
    <span class="brand-initial" aria-hidden="true">{{ brand.name[0] | upper }}</span>
    {% endif %}
    <span>{{ brand.name }}</span>
  </header>
  {% endif %}
  <main>{% block content required %}{% endblock %}</main>
</body>
</html>
