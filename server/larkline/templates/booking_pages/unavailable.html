{% extends "branding/notice.html" %}
{% set icon_name, title, explanation = {
  "archived": ("calendar", "No longer available", booking_type.name ~ " can’t be booked any more."),
  "fully_booked": ("calendar", "Fully booked for now", booking_type.name ~ " has no open times at the moment. Please check back soon."),
  "payments_not_connected": ("card", "Not open for booking yet", booking_type.name ~ " can’t be paid for online yet. Please contact " ~ brand.name ~ " to book it."),
}[reason] %}
{% block actions %}
<a class="button" href="/book/with/{{ booking_type.workspace_id }}">See other sessions</a>
{% endblock %}
