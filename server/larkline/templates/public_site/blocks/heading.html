{% set element = "h1" if block is sameas view.find_first_block("heading") else "h2" %}
{% set words = (props.text | replace("*", " ") | replace("-", " ")).split() %}
{% if props.eyebrow %}
<p class="eyebrow">{{ props.eyebrow }}</p>
{% endif %}
<{{ element }} class="display heading heading-{{ props.size }} color-{{ props.color }}" style="--max-word-length: {{ words | map('length') | max | default(1) }}">{{ render_emphasis(props.text) }}</{{ element }}>
