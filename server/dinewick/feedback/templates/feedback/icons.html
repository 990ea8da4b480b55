{% set PATHS = {
  "star": "M12 2.6l2.9 5.9 6.5 1-4.7 4.6 1.1 6.4-5.8-3-5.8 3 1.1-6.4L2.6 9.5l6.5-1z",
  "check": "M5 12.5l4.5 4.5L19 7.5",
  "chevron": "M9 5l7 7-7 7",
  "gift": "M4 8h16v4H4zM5.5 12v8h13v-8M12 8v12M12 8C9 8 7 7.2 7 5.5S11 2.5 12 8c1-5.5 5-4.2 5-2.5S15 8 12 8",
  "lock": "M6 11h12v9H6zM8.5 11V7.5a3.5 3.5 0 0 1 7 0V11",
} %}

{% macro render_icon(name) -%}
  <svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="{{ PATHS[name] }}" /></svg>
{%- endmacro %}
