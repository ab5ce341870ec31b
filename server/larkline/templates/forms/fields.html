{#
  render_form_fields takes:
  - fields: the result of forms.fields.parse_fields
  - answers: the result of forms.answers.read_posted_answers
  - errors: the result of forms.answers.get_visitor_error_texts
  - id_prefix: distinct for each form on a page
#}
{% set MAX_RADIO_BUTTON_COUNT = 6 %}
{% set INPUT_TYPES = {"text": "text", "email": "email", "phone": "tel"} %}
{% set AUTOCOMPLETE_TOKENS = {"first_name": "given-name", "last_name": "family-name", "email": "email", "phone": "tel"} %}

{% macro render_label_text(field) -%}
{{ field.label }}{% if not field.required %} <span class="muted">(optional)</span>{% endif %}
{%- endmacro %}

{% macro render_form_field(field, answer, error, id) %}
{% set attributes -%}
name="answers.{{ field.key }}" aria-describedby="{{ id }}-error"{% if field.required %} required{% endif %}{% if error %} aria-invalid="true"{% endif %}
{%- endset %}
{% set has_radio_buttons = field.type == "choice" and field.options | length <= MAX_RADIO_BUTTON_COUNT %}
{% set element = "fieldset" if has_radio_buttons else "div" %}
<{{ element }} class="field">
  {% if field.type == "checkbox" %}
  <label class="option"><input type="checkbox" id="{{ id }}" {{ attributes }}{% if answer %} checked{% endif %}><span>{{ field.label }}</span></label>
  {% elif has_radio_buttons %}
  <legend class="field-label">{{ render_label_text(field) }}</legend>
  <div>
    {% for option in field.options %}
    <label class="option"><input type="radio" value="{{ option }}" {{ attributes }}{% if option == answer %} checked{% endif %}><span>{{ option }}</span></label>
    {% endfor %}
  </div>
  {% else %}
  <label class="field-label" for="{{ id }}">{{ render_label_text(field) }}</label>
  {% if field.type == "choice" %}
  <select class="input" id="{{ id }}" {{ attributes }}>
    <option value="">Choose one</option>
    {% for option in field.options %}
    <option value="{{ option }}"{% if option == answer %} selected{% endif %}>{{ option }}</option>
    {% endfor %}
  </select>
  {% elif field.type == "long_text" %}
  <textarea class="input" id="{{ id }}" rows="4" {{ attributes }}>{{ answer }}</textarea>
  {% else %}
  <input class="input" id="{{ id }}" type="{{ INPUT_TYPES[field.type] }}" autocomplete="{{ AUTOCOMPLETE_TOKENS.get(field.contact_field, 'on') }}" value="{{ answer }}" {{ attributes }}>
  {% endif %}
  {% endif %}
  <p class="field-error" id="{{ id }}-error" role="alert">{{ error }}</p>
</{{ element }}>
{% endmacro %}

{% macro render_form_fields(fields, answers={}, errors={}, id_prefix="answer") %}
{% for field in fields %}
{{ render_form_field(field, answers.get(field.key, ""), errors.get("answers." ~ field.key, ""), id_prefix ~ "-" ~ field.key) }}
{% endfor %}
{% endmacro %}
