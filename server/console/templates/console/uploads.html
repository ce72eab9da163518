{% extends "admin/base_site.html" %}
{% load console %}

{% block content %}
  <div class="stack medium">
    <p class="muted">Each video becomes a draft session. Fill in its details while it is processed, or do many at once with a <a href="{% url 'admin:spreadsheets' %}">spreadsheet</a>.</p>
    {% uploader %}
  </div>
{% endblock %}
