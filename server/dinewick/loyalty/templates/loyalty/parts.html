{% from "pages/icons.html" import render_icon %}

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
