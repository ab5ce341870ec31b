{% extends "branding/notice.html" %}
{% if state == "subscribed" %}
{% set icon_name = "mail" %}
{% set title = "Unsubscribe?" %}
{% set explanation = brand.name ~ " will stop sending news and offers to " ~ address ~ "." %}
{% elif state == "resubscribed" %}
{% set icon_name = "check" %}
{% set title = "Welcome back" %}
{% set explanation = "News and offers from " ~ brand.name ~ " will reach " ~ address ~ " again." %}
{% else %}
{% set icon_name = "check" %}
{% set title = "You’re unsubscribed" %}
{% set explanation = "No more news or offers will be sent to " ~ address ~ ". You’ll still get confirmations, receipts and reminders for anything you book." %}
{% endif %}
{% block actions %}
{% if state == "subscribed" %}
<form method="post"><button class="button">Unsubscribe</button></form>
{% elif state == "unsubscribed" %}
<form method="post" action="/unsubscribe/{{ token }}/undo"><button class="button secondary">Subscribe again</button></form>
{% endif %}
{% endblock %}
