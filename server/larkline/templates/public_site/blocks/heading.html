{% set element = "h1" if block is sameas view.find_first_block("heading") else "h2" %}
{% if props.eyebrow %}
<p class="eyebrow">{{ props.eyebrow }}</p>
{% endif %}
<{{ element }} class="display heading heading-{{ props.size }} color-{{ props.color }}">{{ render_emphasis(props.text) }}</{{ element }}>
