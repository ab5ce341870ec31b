{% from "branding/icons.html" import render_icon %}
{% from "booking_pages/macros.html" import LOCATION_ICONS, LOCATION_NAMES %}
{% set location_type = appointment.booking_type.location_type %}
{% set payment = appointment.payment %}
<section class="card appointment">
  <h2>{{ appointment.name }}</h2>
  <p>{{ render_icon("calendar") }}{{ date_text }}</p>
  <p>{{ render_icon("clock") }}{{ time_text }} · {{ ((appointment.end_at - appointment.start_at).total_seconds() // 60) | int }} min</p>
  <p>{{ render_icon(LOCATION_ICONS[location_type]) }}{{ LOCATION_NAMES.video if location_type == "video" else location_text }}</p>
  {% if payment and payment.succeeded_at %}
  {% set returned_minor = payment.amount_minor - payment.refundable_minor %}
  <p>
    {{ render_icon("card") }}{{ payment.amount_minor | format_minor_amount(payment.currency) }} paid
    {% if returned_minor %}· {{ returned_minor | format_minor_amount(payment.currency) }} {{ "refunded" if returned_minor == payment.refunded_minor else "refund on its way" }}{% endif %}
  </p>
  {% elif appointment.package_purchase_id %}
  <p>{{ render_icon("ticket") }}Booked with your package</p>
  {% endif %}
</section>
