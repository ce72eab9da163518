{% extends "admin/change_form.html" %}
{% load console %}

{% block title_badge %}{% if original %}{% badge original.status original.get_status_display %}{% endif %}{% endblock %}

{% block submit_buttons %}
  {# Enter presses the first button, so that one never publishes. #}
  <button class="button{% if original.is_published %} primary{% endif %}" name="_save">Save</button>
  {% if original.is_published %}
    <button class="button" name="_withdraw">Save and unpublish</button>
  {% else %}
    <button class="button primary" name="_publish">Save and publish</button>
  {% endif %}
{% endblock %}
