{% from "branding/icons.html" import render_icon %}
<ul class="features features-{{ props.layout }}" style="--columns: {{ 3 if props.items | length is divisibleby 3 else [props.items | length, 2] | min }}">
  {% for item in props.items %}
  <li>
    {% if props.layout in ("checks", "pills", "cards") %}
    <span class="marker">{{ render_icon("check") }}</span>
    {% elif props.layout == "numbered" %}
    <span class="display number">{{ "%02d" | format(loop.index) }}</span>
    {% elif props.layout == "timeline" %}
    <span class="marker">{{ loop.index }}</span>
    {% endif %}
    <div>
      <b{% if props.layout == "stats" %} class="display"{% endif %}>{{ item.title }}</b>
      {% if item.text %}
      <p class="detail">{{ render_emphasis(item.text) }}</p>
      {% endif %}
    </div>
  </li>
  {% endfor %}
</ul>
