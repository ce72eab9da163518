{% extends "admin/actions.html" %}

{# One button for each action: `index` selects among the posted `action` values. #}
{% block actions-form %}{{ action_form.select_across }}{% endblock %}
{% block actions-submit %}
  {% for name, label in action_form.fields.action.choices|slice:"1:" %}
    <input type="hidden" name="action" value="{{ name }}">
    <button class="button small" name="index" value="{{ forloop.counter0 }}">{{ label }}</button>
  {% endfor %}
{% endblock %}
