{# A WTForms field with its label, hint and first error. Keyword arguments become attributes. #}
{% macro render_field(field) %}
  {% set note = field.errors[0] if field.errors else field.description %}
  <div class="field">
    {{ field.label }}
    {{ field(
      aria_invalid="true" if field.errors else false,
      aria_describedby=field.id ~ "-note" if note else false,
      **kwargs
    ) }}
    {% if note %}
      <p id="{{ field.id }}-note" class="{{ 'error' if field.errors else 'hint' }}">{{ note }}</p>
    {% endif %}
  </div>
{% endmacro %}
