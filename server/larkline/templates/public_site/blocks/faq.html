{% from "branding/icons.html" import render_icon %}
<div class="faq faq-{{ props.layout }}">
  {% for item in props.items %}
  <details{% if props.layout == "open" or loop.first %} open{% endif %}>
    <summary>{{ item.question }}{{ render_icon("chevron-down") }}</summary>
    <p class="detail">{{ render_emphasis(item.answer) }}</p>
  </details>
  {% endfor %}
</div>
