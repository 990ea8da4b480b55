{% set ICON_PATHS = {
  "alert": "M12 5v9M12 19v.01",
  "bell": "M6 16v-5.5a6 6 0 0 1 12 0V16l1.5 2h-15zM10 21h4",
  "check": "M5 12.5l4.5 4.5L19 7.5",
  "chevron": "M9 6l6 6-6 6",
  "gift": "M4 8h16v4H4zM6 12v8h12v-8M12 8v12M12 8C11 3 6.5 3 6.5 5.7 6.5 8 10 8 12 8zM12 8c1-5 5.5-5 5.5-2.3C17.5 8 14 8 12 8z",
  "lock": "M6 11h12v9H6zM8.5 11V7.5a3.5 3.5 0 0 1 7 0V11",
  "mail": "M5 5.5h14a2 2 0 0 1 2 2v9a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2v-9a2 2 0 0 1 2-2zM4 7l8 6 8-6",
  "megaphone": "M4 10v4h4l9 5V5l-9 5zM8 14l1 6M20.5 10.5v3",
  "phone": "M9 3h6a2 2 0 0 1 2 2v14a2 2 0 0 1-2 2H9a2 2 0 0 1-2-2V5a2 2 0 0 1 2-2zM11 18h2",
  "share": "M8 10H6v11h12V10h-2M12 15V3M9 6l3-3 3 3",
  "star": "M12 2.6l2.9 5.9 6.5 1-4.7 4.6 1.1 6.4-5.8-3-5.8 3 1.1-6.4L2.6 9.5l6.5-1z",
  "trash": "M4 7h16M9 7V4h6v3M6 7l1 13h10l1-13M10 11v5M14 11v5",
} %}

{% macro render_icon(name) -%}
  <svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="{{ ICON_PATHS[name] }}" /></svg>
{%- endmacro %}

{# A large icon in a tinted circle, above the title of a page. #}
{% macro render_symbol(name, is_error=false) %}
  <div class="symbol {{ 'symbol-error' if is_error }}">{{ render_icon(name) }}</div>
{% endmacro %}
