{% from "branding/icons.html" import render_icon %}
{% set href = render_href(view.find_button_href(props)) %}
{% if props.layout == "row" %}
<a class="button button-row" {{ href }}>
  <span>{{ props.label }}{% if props.note %}<small>{{ props.note }}</small>{% endif %}</span>
  {{ render_icon("chevron-right") }}
</a>
{% else %}
<a class="button button-{{ props.layout }}" {{ href }}>{{ props.label }}</a>
{{ render_note(props.note) }}
{% endif %}
