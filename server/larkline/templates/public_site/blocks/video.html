{% from "branding/icons.html" import render_icon %}
{% from "branding/video_player.html" import render_video_player %}
{% set url = normalize_asset_url(props.url) %}
{% set poster_url = normalize_asset_url(props.poster_url) %}
{% set player_url = find_player_url(props.url) %}
{% if url and is_video_file(url) %}
<video class="video" src="{{ url }}" controls playsinline {% if poster_url %}poster="{{ poster_url }}" preload="none"{% else %}preload="metadata"{% endif %}></video>
{% elif player_url %}
{{ render_video_player(player_url, props.caption or "Video", "video") }}
{% else %}
<a class="video"{% if url %} href="{{ url }}" target="_blank" rel="noopener" aria-label="Watch the video"{% endif %}>
  {% if poster_url %}<img src="{{ poster_url }}" alt="">{% endif %}
  <span class="play">{{ render_icon("play") }}</span>
</a>
{% endif %}
{{ render_note(props.caption) }}
