{% extends "branding/email.html" %}
{% block content %}
<h1>Your sessions are ready</h1>
<div class="panel"><strong>{{ purchase.name }}</strong><br>{{ purchase.session_count }} session{{ "s" if purchase.session_count > 1 }} with {{ brand.name }}</div>
<p><a class="button" href="{{ url }}">Book a session</a></p>
<p class="muted">Keep this email. The link is private: it shows your balance and books without asking you to pay.</p>
{% endblock %}
