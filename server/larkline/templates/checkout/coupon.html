{# The coupon input and the total, which static/checkout/coupon.js updates. #}
{% macro render_coupon_and_total(workspace, price_minor, input_name, code="", error_text="") %}
<div class="field">
  <label class="field-label" for="coupon-code">Coupon code <span class="muted">(optional)</span></label>
  <div class="coupon-entry">
    <input class="input" id="coupon-code" name="{{ input_name }}" value="{{ code }}" maxlength="200" autocomplete="off" autocapitalize="characters" enterkeyhint="done" aria-describedby="coupon-error" aria-invalid="{{ 'true' if error_text else 'false' }}" data-quote-url="/public/workspaces/{{ workspace.id }}/coupon-quote?priceMinor={{ price_minor }}">
    <button class="button secondary" type="button" id="apply-coupon">Apply</button>
  </div>
  <p class="field-error" id="coupon-error" role="alert">{{ error_text }}</p>
</div>
<div class="totals" aria-live="polite">
  <p class="amount-line muted" id="discount-line" hidden><span>Coupon</span><span id="discount"></span></p>
  <p class="amount-line"><strong>Total</strong><strong id="total">{{ price_minor | format_minor_amount(workspace.currency) }}</strong></p>
</div>
<script type="module" src="/static/checkout/coupon.js"></script>
{% endmacro %}
