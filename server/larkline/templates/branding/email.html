<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ brand.name }}</title>
  {% set palette = brand.palette %}
  {% set sans_serif = "-apple-system, 'Segoe UI', Helvetica, Arial, sans-serif" | safe %}
  {% set has_serif_heading = brand.heading_font in ["fraunces", "lora", "playfair-display"] %}
  <style>
    body { margin: 0; padding: 24px 16px; background: {{ palette.page }}; color: {{ palette.text }}; font: 16px/1.55 {{ sans_serif }}; overflow-wrap: anywhere; }
    h1, h2, h3 { margin: 0 0 12px; font-family: {{ "Georgia, serif" if has_serif_heading else sans_serif }}; line-height: 1.2; }
    h1 { font-size: 26px; }
    p { margin: 0 0 16px; }
    a { color: {{ palette.accent_text }}; }
    .layout { width: 100%; max-width: 560px; margin: 0 auto; border-spacing: 0; }
    .brand { padding: 0 4px 16px; font-weight: 700; }
    .brand img { margin-right: 10px; vertical-align: middle; border-radius: 8px; }
    .card { padding: 28px 24px; background: #FFFFFF; border: 1px solid {{ palette.border }}; border-top: 4px solid {{ palette.accent }}; border-radius: 16px; }
    .card > :last-child { margin-bottom: 0; }
    .panel { margin: 0 0 20px; padding: 16px; background: {{ palette.tint }}; border-radius: 12px; }
    .button { display: inline-block; padding: 13px 24px; background: {{ palette.accent }}; color: {{ palette.on_accent }}; border-radius: 12px; font-weight: 600; text-decoration: none; }
    .muted, .footer { color: {{ palette.muted_text }}; font-size: 14px; }
    .multiline { white-space: pre-line; }
    .footer { padding: 16px 4px 0; font-size: 13px; }
  </style>
</head>
<body>
  <table class="layout" role="presentation">
    <tr><td class="brand">{% if brand.logo_url %}<img src="{{ brand.logo_url }}" height="36" alt="">{% endif %}{{ brand.name }}</td></tr>
    <tr><td class="card">{% block content required %}{% endblock %}</td></tr>
    <tr><td class="footer">{{ brand.name }}{% if brand.postal_address %} · {{ brand.postal_address }}{% endif %}{% block footer %}{% endblock %}</td></tr>
  </table>
</body>
</html>
