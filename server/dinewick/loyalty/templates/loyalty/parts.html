{% set ICON_PATHS = {
  "bell": "M6 16v-5.5a6 6 0 0 1 12 0V16l1.5 2h-15zM10 21h4",
  "check": "M5 12.5l4.5 4.5L19 7.5",
  "chevron": "M6 9l6 6 6-6",
  "gift": "M4 8h16v4H4zM6 12v8h12v-8M12 8v12M12 8C11 3 6.5 3 6.5 5.7 6.5 8 10 8 12 8zM12 8c1-5 5.5-5 5.5-2.3C17.5 8 14 8 12 8z",
  "mail": "M5 5.5h14a2 2 0 0 1 2 2v9a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2v-9a2 2 0 0 1 2-2zM4 7l8 6 8-6",
  "megaphone": "M4 10v4h4l9 5V5l-9 5zM8 14l1 6M20.5 10.5v3",
  "phone": "M9 3h6a2 2 0 0 1 2 2v14a2 2 0 0 1-2 2H9a2 2 0 0 1-2-2V5a2 2 0 0 1 2-2zM11 18h2",
  "share": "M8 10H6v11h12V10h-2M12 15V3M9 6l3-3 3 3",
  "trash": "M4 7h16M9 7V4h6v3M6 7l1 13h10l1-13M10 11v5M14 11v5",
} %}

{% macro render_icon(name) -%}
  <svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="{{ ICON_PATHS[name] }}" /></svg>
{%- endmacro %}

{% macro render_symbol(name, class_name="") %}
  <div class="symbol {{ class_name }}">{{ render_icon(name) }}</div>
{% endmacro %}

{# One dot per required stamp, in rows of equal length where possible. #}
{% macro render_dots(stamps, stamps_required) %}
  {% set row_count = (stamps_required / (5 if stamps_required <= 10 else 7)) | round(0, "ceil") %}
  {% set column_count = (stamps_required / row_count) | round(0, "ceil") | int %}
  <div
    class="dots dots-{{ column_count }}"
    role="img"
    aria-label="{{ stamps }} of {{ stamps_required }} stamps"
  >
    {% for index in range(stamps_required) %}
      {% if index < stamps %}
        <span class="dot dot-filled">{{ render_icon("check") }}</span>
      {% else %}
        <span class="dot">{{ render_icon("gift") if loop.last }}</span>
      {% endif %}
    {% endfor %}
  </div>
{% endmacro %}
