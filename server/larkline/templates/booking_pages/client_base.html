{% extends "booking_pages/base.html" %}
{% block head %}
{{ super() }}
<meta name="robots" content="noindex">
{% endblock %}
