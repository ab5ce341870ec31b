{% extends "branding/page.html" %}
{% block title %}Development outbox{% endblock %}
{% block head %}
<style>
  body { max-width: 720px; }
  iframe { width: 100%; height: 560px; margin-top: 8px; border: 1px solid var(--border); border-radius: 12px; }
  summary { font-weight: 600; cursor: pointer; }
</style>
{% endblock %}
{% block content %}
<div class="stack">
  <h1>Outbox</h1>
  <p class="muted">Sign-in codes, mail and texts that the development server would have sent, newest first.</p>
  {% include "inbound_form.html" %}
  <form><input class="input" name="to" value="{{ to }}" aria-label="Recipient" placeholder="Filter by recipient, then press Enter"></form>
  {% for item in items %}
  <article class="card stack">
    <p class="muted small">{{ item.channel }} to {{ item.to }} · {{ item.sent_at.strftime("%b %d, %H:%M:%S") }} UTC</p>
    {% if item.subject %}<h2>{{ item.subject }}</h2>{% endif %}
    <p class="multiline">{{ item.body | urlize(extra_schemes=["http://"]) }}</p>
    {% if item.html_body %}
    <details>
      <summary>Show as the recipient sees it</summary>
      <iframe title="Email" sandbox loading="lazy" srcdoc="{{ item.html_body }}"></iframe>
    </details>
    {% endif %}
  </article>
  {% else %}
  <p class="card muted">Nothing has been sent yet. Ask for a sign-in code in the app, then reload this page.</p>
  {% endfor %}
</div>
{% endblock %}
