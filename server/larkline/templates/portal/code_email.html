{% extends "branding/email.html" %}
{% block content %}
<h1>Your sign-in code</h1>
<p>Enter it to open your courses.</p>
<p class="panel" style="font-size: 32px; font-weight: 700; letter-spacing: 8px; text-align: center">{{ code }}</p>
<p class="muted">This code works once, for {{ lifetime_minutes }} minutes. If you didn’t ask for it, you can ignore this email.</p>
{% endblock %}
