{% from "public_site/parts.html" import render_block_form, render_href, render_navigation, render_note with context %}
{% set content = view.content %}
{% set share_image_url = view.find_share_image_url() %}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ content.title }}</title>
  <meta name="description" content="{{ content.description or content.title }}">
  <meta name="theme-color" content="{{ view.theme.surfaces.page.background }}">
  <meta property="og:type" content="website">
  <meta property="og:title" content="{{ content.title }}">
  <meta property="og:description" content="{{ content.description }}">
  <meta property="og:site_name" content="{{ view.site_name }}">
  <meta property="og:url" content="{{ view.url }}">
  {% if share_image_url %}
  <meta property="og:image" content="{{ share_image_url }}">
  {% endif %}
  <meta name="twitter:card" content="{{ 'summary_large_image' if content.share_image_url else 'summary' }}">
  {% if view.is_preview %}
  <meta name="robots" content="noindex">
  {% endif %}
  <link rel="canonical" href="{{ view.url }}">
  <link rel="icon" href="{{ view.logo_url or 'data:,' }}">
  {% for family in fonts | unique %}
  <link rel="preload" href="/fonts/{{ family }}.woff2" as="font" type="font/woff2" crossorigin>
  {% endfor %}
  <style>
    {% for family in fonts | unique %}
    @font-face { font-family: "{{ family }}"; src: url("/fonts/{{ family }}.woff2"); font-weight: 300 900; font-display: swap; }
    {% endfor %}
    :root {
      --heading-font: "{{ fonts[0] }}";
      --body-font: "{{ fonts[1] }}";
      --card-radius: {{ view.theme.card_radius }}px;
      --button-radius: {{ view.theme.button_radius }}px;
    }
    {% for background, colors in view.theme.surfaces %}
    .surface-{{ background }} { {% for name, color in colors %}--{{ name | replace("_", "-") }}: {{ color }}; {% endfor %}}
    {% endfor %}
    {% include "public_site/styles/layout.css" %}
    {% include "public_site/styles/controls.css" %}
    {% if view.navigation %}
    {% include "public_site/styles/navigation.css" %}
    {% endif %}
    {% for block_type in content.blocks | map(attribute="type") | unique %}
    {% include "public_site/blocks/" ~ block_type ~ ".css" %}
    {% endfor %}
  </style>
  {% if view.find_first_block("countdown") %}
  <script src="/static/public_site/countdown.js" defer></script>
  {% endif %}
</head>
<body class="surface-page font-{{ fonts[0] }}">
  {% if view.navigation %}
  <header class="site-header surface-{{ sections[0].background if sections else 'page' }}">
    <a class="site-name" {{ render_href(view.navigation.home_href) }}>
      {% if view.logo_url %}<img src="{{ view.logo_url }}" alt="">{% endif %}{{ view.site_name }}
    </a>
    {{ render_navigation("Main") }}
  </header>
  {% endif %}
  <main>
    {% for section in sections %}
    <section class="surface-{{ section.background }}">
      {% for row in section.rows %}
      {% set is_split = row.side_block and row.blocks | length > 1 %}
      <div class="row{% if is_split %} split{% endif %}" style="--block-count: {{ row.blocks | length - 1 }}">
        {% for block in row.blocks %}
        {% set props = block.props %}
        <div id="block-{{ block.id }}" class="block block-{{ block.type }} align-{{ block.style.alignment }} space-{{ block.style.spacing }} column-{{ block.style.column }}">
          {% include "public_site/blocks/" ~ block.type ~ ".html" %}
        </div>
        {% endfor %}
      </div>
      {% endfor %}
    </section>
    {% endfor %}
  </main>
  {% if view.navigation %}
  <footer class="site-footer surface-inverse">
    {{ render_navigation("Footer") }}
    <p class="note">{{ view.navigation.footer_text or "© %d %s" | format(view.now.year, view.site_name) }}</p>
  </footer>
  {% endif %}
</body>
</html>
