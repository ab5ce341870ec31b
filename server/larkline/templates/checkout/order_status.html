{% extends "branding/notice.html" %}
{% set icon_name, title, explanation = {
  "paid": ("check", "You’re all set", "Thank you. Your receipt is on its way by email." if order.payment else "Thank you. There was nothing to pay."),
  "processing": ("clock", "Waiting for your payment", "If you’ve just paid, this page will update by itself. You’ll also get a receipt by email."),
  "declined": ("card", "Your payment didn’t go through", "You weren’t charged. Try again, with another card if you have one."),
  "expired": ("clock", "This checkout has expired", "If your bank is still confirming a payment, we’ll email you when it arrives. Otherwise, start again."),
  "refunded": ("card", "This purchase was refunded", "The money has been sent back the way you paid."),
}[state] %}
{% block head %}
<meta name="robots" content="noindex">
{% if state == "processing" %}<script type="module" src="/static/checkout/orderStatus.js"></script>{% endif %}
<link rel="stylesheet" href="/static/checkout/checkout.css">
{% endblock %}
{% block actions %}
<p class="card amount-line">
  <span>{{ order.name }}</span>
  <strong>{{ order.payment.amount_minor | format_minor_amount(order.payment.currency) if order.payment else "Free" }}</strong>
</p>
{% if error_text %}<p class="banner error" role="alert">{{ error_text }}</p>{% endif %}
{% if state == "paid" %}
  {% if portal_url %}<p class="banner">We’re emailing you a private link that opens your course.</p>{% endif %}
  {% if order.next_url %}<a class="button" href="{{ order.next_url }}">Continue</a>{% endif %}
  {% if purchase_url %}<a class="button{{ ' secondary' if order.next_url }}" href="{{ purchase_url }}">Book your sessions</a>{% endif %}
  {% if portal_url %}<a class="button secondary" href="{{ portal_url }}">Go to my courses</a>{% endif %}
{% elif state == "declined" %}
  <form method="post"><button class="button">Try again</button></form>
{% elif state == "processing" %}
  <form method="post"><button class="button">Back to the payment page</button></form>
{% elif state == "expired" %}
  <a class="button" href="{{ order.offer_url }}">Start again</a>
{% endif %}
{% endblock %}
