{% extends "branding/email.html" %}
{% block content %}
<style>
  .rich-text p { margin: 0; }
  .rich-text h1, .rich-text h2, .rich-text h3 { margin: 0 0 6px; }
  .rich-text ul, .rich-text ol { margin: 4px 0; padding-left: 24px; }
  .rich-text blockquote { margin: 0; padding-left: 14px; border-left: 3px solid {{ brand.palette.accent }}; }
</style>
<div class="rich-text">{{ sanitized_html | safe }}</div>
{% endblock %}
