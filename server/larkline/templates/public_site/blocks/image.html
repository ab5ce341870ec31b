{% set url = normalize_asset_url(props.url) %}
<div class="picture shape-{{ props.shape }} ratio-{{ props.ratio }} picture-{{ props.size }}">
  {% if url %}
  <img src="{{ url }}" alt="{{ props.alt }}" {% if block is sameas view.find_first_block("image") %}fetchpriority="high"{% else %}loading="lazy"{% endif %}>
  {% endif %}
</div>
