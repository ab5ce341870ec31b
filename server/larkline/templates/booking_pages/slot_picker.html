{% from "branding/icons.html" import render_icon %}

{# static/booking_pages/slotPicker.js fills in the days and times. The caller adds a footnote. #}
{% macro render_slot_picker(picker, slots_url, submit_label, time_zone="", error_text="") %}
<form id="slot-picker" class="picker" method="post" data-slots-url="{{ slots_url }}" data-first-slot-at="{{ picker.first_slot_at.isoformat() }}" data-horizon-end="{{ picker.horizon_end.isoformat() }}" data-time-zone="{{ time_zone }}">
  <section class="card month">
    <div class="month-header">
      <h2 id="month-title" aria-live="polite" tabindex="-1">Pick a day</h2>
      <button type="button" id="previous-month" aria-label="Previous month">{{ render_icon("chevron-left") }}</button>
      <button type="button" id="next-month" aria-label="Next month">{{ render_icon("chevron-right") }}</button>
    </div>
    <div class="weekdays" aria-hidden="true">{% for initial in "MTWTFSS" %}<span>{{ initial }}</span>{% endfor %}</div>
    <div id="days" class="days" role="radiogroup" aria-label="Day"></div>
    <noscript><p class="banner">Please turn on JavaScript to see the open times.</p></noscript>
  </section>
  <section class="times">
    <div class="times-header">
      <h2 id="day-title">Loading times</h2>
      <div class="time-zone">
        {{ render_icon("globe") }}<span id="time-zone-name" aria-hidden="true"></span>{{ render_icon("chevron-down") }}
        <select name="timeZone" aria-label="Time zone">
          {% for option in picker.time_zones %}<option value="{{ option.value }}">{{ option.label }}</option>{% endfor %}
        </select>
      </div>
    </div>
    <div id="slots" class="slots" role="radiogroup" aria-label="Time"></div>
    <p id="picker-status" class="muted" role="status"></p>
    <button type="button" id="reload-slots" class="button secondary" hidden>Try again</button>
  </section>
  <div class="action-bar">
    <p id="picker-error" class="banner error" role="alert">{{ error_text }}</p>
    <button class="button">{{ submit_label }}</button>
    <p class="footnote">{{ caller() }}</p>
  </div>
</form>
{% endmacro %}
