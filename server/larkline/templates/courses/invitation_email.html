{% extends "branding/email.html" %}
{% block content %}
{% if cover_url %}<p><img src="{{ cover_url }}" width="510" alt="" style="width: 100%; border-radius: 12px"></p>{% endif %}
<h1>{{ course.title }}</h1>
<p>{{ brand.name }} has given you access. Take the lessons at your own pace, in your browser or in the app.</p>
<p><a class="button" href="{{ url }}">Start the course</a></p>
<p class="muted">{{ validity_note }} After that, <a href="{{ portal_url }}">sign in with your email address</a>.</p>
{% endblock %}
