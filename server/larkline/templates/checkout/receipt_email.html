{% extends "branding/email.html" %}
{% block content %}
<h1>{{ heading }}</h1>
<p>{{ introduction }}</p>
<div class="panel">
  <strong>{{ payment.description }}</strong>
  <div class="muted">{{ date_text }}</div>
  <div class="muted">Receipt {{ payment.receipt_number }}</div>
</div>
<table width="100%" cellpadding="0" cellspacing="0" style="margin: -8px 0 12px">
  {% for label, text in amount_texts.items() %}
  {% set cell_style = "padding: 10px 0;" ~ ("border-top: 1px solid " ~ brand.palette.border if not loop.first else "") %}
  <tr>
    <th class="muted" scope="row" align="left" style="font-weight: 400; {{ cell_style }}">{{ label }}</th>
    <td align="right" style="white-space: nowrap; {{ cell_style }}">{% if loop.last %}<strong style="font-size: 20px">{{ text }}</strong>{% else %}{{ text }}{% endif %}</td>
  </tr>
  {% endfor %}
</table>
<p class="muted">Keep this email for your records.</p>
{% endblock %}
