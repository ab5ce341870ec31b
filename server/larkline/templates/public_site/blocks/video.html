{% from "branding/icons.html" import render_icon %}
{% set url = normalize_asset_url(props.url) %}
{% set poster_url = normalize_asset_url(props.poster_url) %}
{% if url and is_video_file(url) %}
<video class="video" src="{{ url }}" controls playsinline {% if poster_url %}poster="{{ poster_url }}" preload="none"{% else %}preload="metadata"{% endif %}></video>
{% else %}
<a class="video"{% if url %} href="{{ url }}" target="_blank" rel="noopener" aria-label="Watch the video"{% endif %}>
  {% if poster_url %}<img src="{{ poster_url }}" alt="">{% endif %}
  <span class="play">{{ render_icon("play") }}</span>
</a>
{% endif %}
{{ render_note(props.caption) }}
