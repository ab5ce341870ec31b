{% extends "booking_pages/client_base.html" %}
{% from "booking_pages/macros.html" import render_status %}
{% block title %}Cancel {{ appointment.name }}{% endblock %}
{% block content %}
{% set payment = appointment.payment %}
{% set consequence %}
{% if refund_minor %}
You’ll get a refund of {{ refund_minor | format_minor_amount(payment.currency) }}.
{% elif payment and payment.is_paid_elsewhere %}
Please contact {{ brand.name }} about your payment.
{% elif payment and payment.refundable_minor %}
Your payment won’t be refunded. You can reschedule at no charge instead.
{% elif appointment.package_purchase_id %}
The session goes back into your package.
{% else %}
We’ll let {{ brand.name }} know and free up the time.
{% endif %}
{% endset %}
<form class="stack" method="post">
  {{ render_status("alert", "Cancel this booking?", consequence) }}
  {% include "booking_pages/appointment_card.html" %}
  <button class="button danger">Cancel booking</button>
  <div class="button-group">
    <a class="button secondary" href="{{ manage_path }}">Keep it</a>
    <a class="button secondary" href="{{ manage_path }}/reschedule">Reschedule</a>
  </div>
</form>
{% endblock %}
