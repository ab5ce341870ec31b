{% extends "branding/notice.html" %}
{% if invitation.status == "pending" %}
{% set icon_name = "mail" %}
{% set title = "Join " ~ brand.name %}
{% set explanation = invitation.inviter_name ~ " invited you to be " ~ ("an owner" if invitation.role == "owner" else "a team member") ~ " on Larkline." %}
{% elif invitation.status == "accepted" %}
{% set icon_name = "check" %}
{% set title = "You’re on the team" %}
{% set explanation = "This invitation has been accepted." %}
{% else %}
{% set icon_name = "clock" %}
{% set title = "This invitation has expired" %}
{% set explanation = "Ask " ~ invitation.inviter_name ~ " to send it again." %}
{% endif %}
{% block actions %}
{% if invitation.status != "expired" %}
<a class="button" href="{{ app_url }}">Open in Larkline</a>
<p class="muted small">Nothing opens? Install Larkline on your phone and sign in as {{ invitation.email }}. You’ll find {{ brand.name }} under Your workspaces.</p>
{% endif %}
{% endblock %}
