{% from "branding/icons.html" import render_icon %}
{% from "forms/fields.html" import render_form_fields %}
{% set fields = view.resources.fields_by_form_id.get(props.form_id) %}
{% set submission = view.get_submission(block) %}
{% if not fields %}
<p class="panel card color-muted">This form isn’t available right now.</p>
{% elif submission.is_accepted %}
<div class="panel card confirmation" role="status">
  <span class="marker">{{ render_icon("check") }}</span>
  <p class="display panel-title">{{ props.success_message or "Thank you! We’ve got your details." }}</p>
</div>
{% else %}
<div class="panel{% if props.layout == 'card' %} card{% endif %}">
  {% if props.title %}
  <p class="display panel-title">{{ props.title }}</p>
  {% endif %}
  {% call render_block_form(block, submission) %}
  {{ render_form_fields(fields, submission.values, submission.errors, "field-" ~ block.id) }}
  {% endcall %}
  {{ render_note(props.note) }}
</div>
{% endif %}
