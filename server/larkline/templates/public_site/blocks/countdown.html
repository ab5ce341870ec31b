{% set values = view.split_remaining_time(props.ends_at) %}
{% set has_ended = props.ends_at is not none and props.ends_at <= view.now %}
<div class="countdown countdown-{{ props.layout }}" role="timer"{% if props.ends_at %} data-ends-at="{{ props.ends_at.isoformat() }}"{% endif %}{% if has_ended %} hidden{% endif %}>
  {% if props.label %}
  <p class="eyebrow">{{ props.label }}</p>
  {% endif %}
  {% for unit, value in values.items() %}
  <div><b class="display" data-unit="{{ unit }}">{{ "%02d" | format(value) }}</b>{{ unit }}</div>
  {% endfor %}
</div>
<p class="display panel-title"{% if not has_ended %} hidden{% endif %}>{{ props.expired_text }}</p>
