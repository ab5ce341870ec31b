{% extends "branding/notice.html" %}
{% set icon_name = "clock" %}
{% set title = "This link has expired" %}
{% set explanation = "An invitation link works once, for a week. Your courses and progress are still here: sign in with a code instead." %}
{% block actions %}<a class="button" href="{{ portal_path }}/sign-in">Sign in with a code</a>{% endblock %}
