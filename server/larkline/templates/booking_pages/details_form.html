{% from "branding/icons.html" import render_icon %}
{% from "checkout/coupon.html" import render_coupon_and_total %}
{% from "forms/fields.html" import render_form_fields %}
{% set contact = purchase.contact if purchase else none %}
{% set is_phone_call = booking_type.location_type == "phone" %}

{# An intake question that maps to contact_field is not shown. This input answers it. #}
{% macro render_contact_input(name, contact_field, label, required=false) %}
{% set mapped_fields = fields | selectattr("contact_field", "eq", contact_field) | list %}
{% set is_required = required or mapped_fields | selectattr("required") | list %}
<div class="field">
  <label class="field-label" for="{{ name }}">{{ label }}{% if not is_required %} <span class="muted">(optional)</span>{% endif %}</label>
  <input class="input" id="{{ name }}" name="{{ name }}" value="{{ (contact and contact[contact_field]) or '' }}" maxlength="200" aria-describedby="{{ name }}-error" data-answer-keys="{{ mapped_fields | join(' ', 'key') }}"{% if is_required %} required{% endif %}{{ kwargs | xmlattr }}>
  <p class="field-error" id="{{ name }}-error" role="alert"></p>
</div>
{% endmacro %}

<form id="details" class="details stack" action="/public/booking-types/{{ booking_type.id }}/appointments" data-error-texts="{{ error_texts | tojson | forceescape }}" novalidate hidden>
  <div class="banner chosen-time">
    {{ render_icon("calendar") }}
    <p id="chosen-time" class="multiline"></p>
    <button type="button" id="change-time" class="text-button" aria-label="Change time">Change</button>
  </div>
  <div class="card stack">
    <h2 id="details-title" tabindex="-1">Your details</h2>
    <div class="field-pair">
      {{ render_contact_input("firstName", "first_name", "First name", required=true, autocomplete="given-name") }}
      {{ render_contact_input("lastName", "last_name", "Last name", autocomplete="family-name") }}
    </div>
    {{ render_contact_input("email", "email", "Email", required=true, type="email", autocomplete="email", readonly="" if contact and contact.email else none) }}
    {{ render_contact_input("phone", "phone", "Phone number to call" if is_phone_call else "Phone", required=is_phone_call, type="tel", autocomplete="tel") }}
    {% if workspace.sending_number and booking_type.reminder_offsets_min %}
    <label class="option small"><input type="checkbox" name="smsConsent"><span>Text me reminders. Message rates may apply, and I can reply STOP at any time.</span></label>
    {% endif %}
    {{ render_form_fields(fields | rejectattr("contact_field")) }}
    {% if is_paid %}
    {{ render_coupon_and_total(workspace, booking_type.price_minor, "couponCode") }}
    {% endif %}
    {% if purchase %}<input type="hidden" name="packageToken" value="{{ package_token }}">{% endif %}
    {% if referrer_page_id %}<input type="hidden" name="referrerPageId" value="{{ referrer_page_id }}">{% endif %}
  </div>
  <p id="details-error" class="banner error" role="alert"></p>
  <button id="submit-booking" class="button">{{ "Continue to payment" if is_paid else "Confirm booking" }}</button>
  <p class="footnote">{{ policy_text }}</p>
</form>
