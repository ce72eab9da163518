{% extends "admin/base_site.html" %}
{% load admin_urls %}

{% block extrahead %}<script src="{% url 'admin:jsi18n' %}"></script>{{ media.js }}{% endblock %}

{% block back_link %}
  {% url opts|admin_urlname:'changelist' as list_url %}
  <a class="back-link" href="{% add_preserved_filters list_url %}">‹ Back to the list</a>
{% endblock %}

{% block content %}
  {% if errors %}
    <p class="notice notice-error" role="alert">Nothing is saved yet. Please correct what is marked in red.</p>
    {{ adminform.form.non_field_errors }}
  {% endif %}
  <div class="{% block layout %}narrow{% endblock %}">
    <form class="stack" method="post" action="{{ form_url }}" enctype="multipart/form-data" novalidate data-confirm-leave="{{ errors|yesno:'changed,unchanged' }}">
      {% csrf_token %}
      {% block fieldsets %}
        {% for fieldset in adminform %}{% include "admin/includes/fieldset.html" %}{% endfor %}
        {% for inline_admin_formset in inline_admin_formsets %}{% include inline_admin_formset.opts.template %}{% endfor %}
      {% endblock %}
      <div class="button-row submit-bar">
        {% block submit_buttons %}<button class="button primary" name="_save">Save</button>{% endblock %}
        {% if original and has_delete_permission %}
          <a class="button danger" href="{% url opts|admin_urlname:'delete' original.pk|admin_urlquote %}">Delete</a>
        {% endif %}
      </div>
    </form>
    {% block aside %}{% endblock %}
  </div>
{% endblock %}
