{% if field.widget_type == "checkbox" %}
  <div class="field"><label class="choice">{{ field }} {{ field.label }}</label>
{% elif field.use_fieldset %}
  <div class="field" role="group" aria-labelledby="{{ field.auto_id }}_label">
    <span class="label" id="{{ field.auto_id }}_label">{{ field.label }}</span>
    <div class="choices">{{ field }}</div>
{% else %}
  <div class="field"><label class="label" for="{{ field.id_for_label }}">{{ field.label }}</label>{{ field }}
{% endif %}
  {{ field.errors }}
  {% if field.help_text %}<div class="help" id="{{ field.auto_id }}_helptext">{{ field.help_text }}</div>{% endif %}
</div>
