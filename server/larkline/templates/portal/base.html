{% extends "branding/page.html" %}
{% block head %}
<meta name="robots" content="noindex">
<link rel="stylesheet" href="/static/portal/portal.css">
<link rel="stylesheet" href="/static/portal/lesson.css">
{% endblock %}
