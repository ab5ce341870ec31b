{% extends "portal/base.html" %}
{% set error_text = {
  "invalid_email": "Enter an email address, such as name@example.com.",
  "not_enrolled": "There are no courses for this address. Try the one that your invitation was sent to.",
}.get(error_code, "") %}
{% block title %}Sign in{% endblock %}
{% block content %}
<form class="card stack" method="post" action="{{ portal_path }}/sign-in">
  <h1>Sign in to your courses</h1>
  <p class="muted">We’ll email you a six-digit code. No password needed.</p>
  <div class="field">
    <label class="field-label" for="email">Email</label>
    <input class="input" id="email" name="email" type="email" autocomplete="email" maxlength="200" value="{{ email }}" required aria-describedby="email-error" aria-invalid="{{ (error_text != '') | lower }}">
    <p class="field-error" id="email-error" role="alert">{{ error_text }}</p>
  </div>
  <button class="button">Email me a code</button>
</form>
{% endblock %}
