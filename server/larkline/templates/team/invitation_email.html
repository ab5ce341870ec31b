{% extends "branding/email.html" %}
{% block content %}
<h1>Join the team</h1>
<p>{{ summary }}, the app where the team looks after clients, bookings and messages.</p>
<p><a class="button" href="{{ url }}">View invitation</a></p>
<p class="muted">Open it on your phone. {{ note }}</p>
{% endblock %}
