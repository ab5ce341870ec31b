{% extends "portal/base.html" %}
{% set error_text = {
  "code_incorrect": "That code isn’t right. Check it and try again.",
  "code_expired": "That code has expired. Send a new one.",
  "code_locked": "Too many tries with this code. Send a new one.",
}.get(error_code, "") %}
{% block title %}Check your email{% endblock %}
{% block content %}
<form class="card stack" method="post" action="{{ portal_path }}/sign-in/code">
  <h1>Check your email</h1>
  <p class="muted">Enter the {{ "new " if is_resend }}code we sent to {{ email }}.</p>
  <input type="hidden" name="email" value="{{ email }}">
  <div class="field">
    <label class="field-label" for="code">Six-digit code</label>
    <input class="input code-input" id="code" name="code" inputmode="numeric" autocomplete="one-time-code" maxlength="6" value="{{ code }}" required autofocus aria-describedby="code-error" aria-invalid="{{ (error_text != '') | lower }}">
    <p class="field-error" id="code-error" role="alert">{{ error_text }}</p>
  </div>
  <button class="button">Sign in</button>
  <p class="form-links">
    <button class="text-button" name="is_resend" value="true" formaction="{{ portal_path }}/sign-in" formnovalidate>Send a new code</button>
    <a class="text-button" href="{{ portal_path }}/sign-in">Use another email</a>
  </p>
</form>
{% endblock %}
