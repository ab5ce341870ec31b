{% from "branding/icons.html" import render_icon %}
{% from "booking_pages/macros.html" import LOCATION_ICONS %}
{% set payment = appointment.payment %}
<section class="card appointment">
  <h2>{{ appointment.name }}</h2>
  <p{% if appointment.status == "cancelled" %} class="cancelled"{% endif %}>{{ render_icon("calendar") }}<span>{{ date_text }}<br><span>{{ time_text }}</span></span></p>
  <p>{{ render_icon("clock") }}{{ appointment.duration_min | format_duration }}</p>
  <p>{{ render_icon(LOCATION_ICONS[appointment.booking_type.location_type]) }}{{ location_text }}</p>
  {% if payment and payment.succeeded_at %}
  {% set returned_minor = payment.amount_minor - payment.refundable_minor %}
  <p>
    {{ render_icon("card") }}
    <span>
      {{ payment.amount_minor | format_minor_amount(payment.currency) }} paid
      {% if returned_minor %}<br>{{ returned_minor | format_minor_amount(payment.currency) }} {{ "refunded" if returned_minor == payment.refunded_minor else "refund on its way" }}{% endif %}
    </span>
  </p>
  {% elif appointment.package_purchase_id %}
  <p>{{ render_icon("ticket") }}Booked with your package</p>
  {% endif %}
</section>
