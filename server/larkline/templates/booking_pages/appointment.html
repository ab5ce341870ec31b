{% extends "booking_pages/client_base.html" %}
{% from "branding/icons.html" import render_icon %}
{% from "booking_pages/macros.html" import render_status %}
{% set icon_name, title, explanation = {
  "held": ("clock", "Your time is on hold", "Complete your payment to confirm it."),
  "declined": ("card", "Your card was declined", "You haven’t been charged, and your time is still on hold."),
  "expired": ("clock", "Your hold has expired", "We didn’t receive a payment, so the time was released."),
  "paid_too_late": ("alert", "That time is no longer free", "Your payment arrived after the hold ended, so it’s being refunded in full."),
  "booked": ("check", "You’re booked", "The details are in your confirmation email too."),
  "rescheduled": ("check", "Your new time is booked", "The updated details are in your email too."),
  "cancelled": ("close", "This booking is cancelled", "You’re welcome to pick a new time whenever you’re ready."),
  "ended": ("calendar", "This session has passed", "You’re welcome to book your next one."),
}[state] %}
{% block title %}{{ title }}{% endblock %}
{% block content %}
<div class="stack">
  {{ render_status(icon_name, title, explanation) }}
  {% include "booking_pages/appointment_card.html" %}
  {% if state in ("held", "declined") %}
  <p class="banner">{{ render_icon("clock") }}<span>Held for another <strong id="hold-countdown" role="timer" data-remaining-seconds="{{ hold_seconds }}">{{ (hold_seconds / 60) | round(0, "ceil") | int }} min</strong></span></p>
  <p class="banner error" role="alert">{{ error_text }}</p>
  <form class="stack" method="post" action="{{ manage_path }}/pay">
    <button class="button">{{ "Try another card" if state == "declined" else "Pay " ~ appointment.price_minor | format_minor_amount(appointment.workspace.currency) }}</button>
    <button class="text-button" formaction="{{ manage_path }}/release">Pick another time instead</button>
  </form>
  {% if state == "held" %}<p class="footnote">Already paid? <a class="text-button" href="{{ manage_path }}">Check again</a></p>{% endif %}
  <script type="module" src="/static/booking_pages/holdCountdown.js"></script>
  {% elif state in ("booked", "rescheduled") %}
  {% if video_url %}<a class="button" href="{{ video_url }}">{{ render_icon("video") }}Join video call</a>{% endif %}
  <section class="button-group">
    <h2>Add to your calendar</h2>
    <a class="button secondary" href="{{ google_calendar_url }}" target="_blank">Google</a>
    <a class="button secondary" href="{{ manage_path }}/appointment.ics">Apple or Outlook</a>
  </section>
  {% if can_change %}
  <section class="button-group">
    <h2>Need to make a change?</h2>
    <a class="button secondary" href="{{ manage_path }}/reschedule">Reschedule</a>
    <a class="button secondary" href="{{ manage_path }}/cancel">Cancel</a>
    <p class="muted small">You can do this until {{ deadline_text }}.</p>
  </section>
  {% else %}
  <p class="banner">{{ render_icon("lock") }}It’s too close to the start to reschedule or cancel online. If your plans have changed, reply to your confirmation email.</p>
  {% endif %}
  {% else %}
  <a class="button" href="{{ rebooking_url }}">{{ "Book again" if state == "ended" else "Pick a new time" }}</a>
  {% endif %}
</div>
{% endblock %}
