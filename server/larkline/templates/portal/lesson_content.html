{% from "branding/icons.html" import render_icon %}
{% from "branding/video_player.html" import render_video_player %}
<article class="stack lesson">
  {% if is_video_playable %}
  {# The fragment makes Safari draw the first frame. #}
  <video class="lesson-video" src="{{ video_url }}#t=0.001" controls playsinline preload="metadata" controlslist="nodownload"></video>
  {% elif player_url %}
  {{ render_video_player(player_url, lesson.title, "lesson-video") }}
  {% elif video_url %}
  <a class="lesson-video" href="{{ video_url }}" target="_blank" rel="noopener">
    <span class="play">{{ render_icon("play") }}</span>Watch the video
  </a>
  {% endif %}
  <div>
    <p class="module-name">{{ lesson.module.title }}</p>
    <h1>{{ lesson.title }}</h1>
  </div>
  {# core.rich_text sanitized the body when it was saved. #}
  {% if lesson.body %}<div class="lesson-body">{{ lesson.body | safe }}</div>{% endif %}
</article>
