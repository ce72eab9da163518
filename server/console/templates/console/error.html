{% extends "admin/base_site.html" %}

{% block content %}
  <div class="card narrow">
    <p>{{ message }}</p>
    <div class="button-row"><a class="button primary" href="{% url 'admin:index' %}">Go to the overview</a></div>
  </div>
{% endblock %}
