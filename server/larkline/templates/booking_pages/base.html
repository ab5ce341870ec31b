{% extends "branding/page.html" %}
{% block head %}
<link rel="stylesheet" href="/static/checkout/checkout.css">
<link rel="stylesheet" href="/static/booking_pages/booking.css">
{% endblock %}
