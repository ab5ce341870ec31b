{% macro render_video_player(player_url, title, class_name) -%}
<iframe class="{{ class_name }}" src="{{ player_url }}" title="{{ title }}" loading="lazy" allow="encrypted-media; fullscreen; picture-in-picture"></iframe>
{%- endmacro %}
