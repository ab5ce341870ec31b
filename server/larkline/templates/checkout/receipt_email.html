{% extends "branding/email.html" %}
{% block content %}
<h1>{{ heading }}</h1>
<p>{{ introduction }}</p>
<div class="panel">
  <table width="100%" cellpadding="4">
    {% for label, text in lines.items() %}
    <tr>
      <th class="muted" scope="row" align="left" style="font-weight: 400">{{ label }}</th>
      <td align="right">{% if loop.last %}<strong style="font-size: 20px">{{ text }}</strong>{% else %}{{ text }}{% endif %}</td>
    </tr>
    {% endfor %}
  </table>
</div>
<p class="muted">Keep this email for your records.</p>
{% endblock %}
