{% extends "branding/notice.html" %}
{% set request = checkout.request %}
{% set icon_name = "card" %}
{% set title = request.amount_minor | format_minor_amount(request.currency) %}
{% set explanation = request.description ~ " · " ~ request.seller_name %}
{% block actions %}
<p class="banner">This is the development checkout. No card is charged.</p>
{% if checkout.status == "pending" %}
<form class="stack" method="post">
  <button class="button" name="status" value="succeeded">Pay</button>
  <button class="button secondary" name="status" value="failed">Decline the card</button>
</form>
{% else %}
<p>This checkout has {{ checkout.status }}.</p>
{% endif %}
<a href="{{ request.return_url }}">Back to {{ request.seller_name }}</a>
{% endblock %}
