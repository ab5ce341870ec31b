{% extends "branding/notice.html" %}
{% set icon_name = "lock" %}
{% set title = "Your access has ended" %}
{% set explanation = "This course isn’t open to you right now, but your progress is kept. If that’s a surprise, ask " ~ brand.name ~ "." %}
{% block actions %}<a class="button" href="{{ portal_path }}">My courses</a>{% endblock %}
