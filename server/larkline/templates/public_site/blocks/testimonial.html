{% set photo_url = normalize_asset_url(props.photo_url) %}
<figure class="testimonial testimonial-{{ props.layout }}{% if props.layout == 'card' %} card{% endif %}">
  {% if props.is_sample %}
  <span class="sample">Sample</span>
  {% endif %}
  {% if props.has_stars %}
  <span class="stars" role="img" aria-label="Five stars">★★★★★</span>
  {% endif %}
  <blockquote{% if props.layout == "quote" %} class="display"{% endif %}>“{{ props.quote }}”</blockquote>
  {% if props.name %}
  <figcaption>
    {% if photo_url %}
    <img class="marker" src="{{ photo_url }}" alt="" loading="lazy">
    {% else %}
    <span class="marker" aria-hidden="true">{{ props.name[0] | upper }}</span>
    {% endif %}
    <span><b>{{ props.name }}</b><span class="detail">{{ props.role }}</span></span>
  </figcaption>
  {% endif %}
</figure>
