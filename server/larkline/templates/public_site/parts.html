{% macro render_href(href) -%}
{% if href and not view.is_preview %}href="{{ href }}"{% endif %}
{%- endmacro %}

{% macro render_note(text) -%}
{% if text %}<p class="note">{{ text }}</p>{% endif %}
{%- endmacro %}

{% macro render_navigation(label) %}
<nav aria-label="{{ label }}">
  {% for link in view.navigation.links %}
  <a {{ render_href(link.href) }}{% if link.is_current %} aria-current="page"{% endif %}>{{ link.label }}</a>
  {% endfor %}
</nav>
{% endmacro %}

{# The action keeps the page's query string. Outside a dialog, method="dialog" submits nothing. #}
{% macro render_block_form(block, submission) %}
<form class="fields" method="{{ 'dialog' if view.is_preview else 'post' }}" action="#block-{{ block.id }}">
  <input type="hidden" name="blockId" value="{{ block.id }}">
  <input class="honeypot" name="reference" tabindex="-1" autocomplete="off" aria-hidden="true">
  {{ caller() }}
  {% if "" in submission.errors %}
  <p class="field-error" role="alert">{{ submission.errors[""] }}</p>
  {% endif %}
  <button class="button">{{ block.props.button_label }}</button>
</form>
{% endmacro %}
