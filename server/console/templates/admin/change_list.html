{% extends "admin/base_site.html" %}
{% load admin_list admin_urls %}

{% block extrahead %}<script src="{% url 'admin:jsi18n' %}"></script>{{ media.js }}{% endblock %}

{% block page_actions %}
  {% if has_add_permission %}
    <a class="button primary" href="{% url opts|admin_urlname:'add' %}">{{ add_label }}</a>
  {% else %}
    <a class="button primary" href="{% url 'admin:uploads' %}">Upload videos</a>
  {% endif %}
{% endblock %}

{% block content %}
  {% if cl.search_fields %}
    <div class="toolbar">
      <form role="search">
        <input type="search" name="q" value="{{ cl.query }}" placeholder="Search: {{ cl.search_help_text|lower }}" aria-label="Search">
        {% for name, value in cl.params.items %}{% if name != "q" %}<input type="hidden" name="{{ name }}" value="{{ value }}">{% endif %}{% endfor %}
      </form>
      {% for spec in cl.filter_specs %}{% admin_list_filter cl spec %}{% endfor %}
      {% if cl.has_active_filters or cl.query %}<a href="?">Clear</a>{% endif %}
    </div>
  {% endif %}
  {% if cl.result_count %}
    <form class="card table-card" id="changelist-form" method="post">
      {% csrf_token %}
      {% if action_form %}{% admin_actions %}{% endif %}
      {% result_list cl %}
      {% pagination cl %}
    </form>
  {% elif cl.has_active_filters or cl.query %}
    {% include "console/includes/empty_state.html" with icon="table" heading="Nothing matches" text="Try other words, or clear the search and the filters." %}
  {% else %}
    {% include "console/includes/empty_state.html" with icon="table" heading="Nothing here yet" text="Add the first one with the button above." %}
  {% endif %}
{% endblock %}
