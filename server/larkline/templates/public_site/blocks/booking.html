{% from "branding/icons.html" import render_icon %}
{% set booking_type = view.resources.booking_types.get(props.booking_type_id) %}
{% set link = view.booking_links.get(props.booking_type_id) %}
{% set calendar = link.calendar if link else sample_calendar %}
{% if booking_type or view.is_preview %}
<a class="panel card booking" {{ render_href(link.href if link else none) }}>
  <span class="booking-summary">
    <span class="marker">{{ render_icon("calendar") }}</span>
    <span>
      {% if booking_type %}
      <b>{{ booking_type.name }}</b>
      <span class="detail">{{ booking_type.duration_min }} min · {{ booking_type.price_minor | format_minor_amount(view.currency) if booking_type.price_minor else "Free" }}</span>
      {% else %}
      <b>Pick a day</b>
      <span class="detail">Your open days appear here</span>
      {% endif %}
    </span>
  </span>
  {% if props.layout == "calendar" %}
  <span class="calendar" aria-hidden="true">
    {% for item in calendar[:7] %}
    <small>{{ item.day.strftime("%a") }}</small>
    {% endfor %}
    {% for item in calendar %}
    <span{% if item.is_available %} class="available"{% endif %}>{{ item.day.day }}</span>
    {% endfor %}
  </span>
  {% endif %}
  <span class="button">{{ props.button_label }}</span>
</a>
{{ render_note(props.note) }}
{% else %}
<p class="panel card color-muted">Booking isn’t open right now.</p>
{% endif %}
