{% set product = view.resources.find_product(block) %}
{% set submission = view.get_submission(block) %}
{% macro render_input(name, label, type, autocomplete, is_required=true) %}
{% set id = "field-%s-%s" | format(block.id, name) %}
<div class="field">
  <label class="field-label" for="{{ id }}">{{ label }}</label>
  <input class="input" id="{{ id }}" name="{{ name }}" type="{{ type }}" autocomplete="{{ autocomplete }}" maxlength="200" value="{{ submission.values.get(name, '') }}" aria-describedby="{{ id }}-error"{% if is_required %} required{% endif %}{% if name in submission.errors %} aria-invalid="true"{% endif %}>
  <p class="field-error" id="{{ id }}-error" role="alert">{{ submission.errors.get(name, "") }}</p>
</div>
{% endmacro %}
{% if product %}
<div class="panel card">
  <div class="product">
    <p class="display panel-title">{{ product.name }}</p>
    <p class="display price">{{ product.price_minor | format_minor_amount(view.currency) }}</p>
    {% if props.description %}
    <p class="detail">{{ render_emphasis(props.description) }}</p>
    {% endif %}
  </div>
  {% call render_block_form(block, submission) %}
  {{ render_input("name", "Full name", "text", "name") }}
  {{ render_input("email", "Email", "email", "email") }}
  {% if props.accepts_coupons %}
  <details class="coupon"{% if submission.values.get("couponCode") %} open{% endif %}>
    <summary>Have a coupon?</summary>
    {{ render_input("couponCode", "Coupon code", "text", "off", is_required=false) }}
  </details>
  {% endif %}
  {% endcall %}
  {{ render_note(props.note) }}
</div>
{% else %}
<p class="panel card color-muted">This offer isn’t available right now.</p>
{% endif %}
