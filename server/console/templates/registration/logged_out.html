{% extends "console/signed_out_page.html" %}

{% block card %}
  <h1>You’re signed out</h1>
  <a class="button primary" href="{% url 'admin:index' %}">Sign in again</a>
{% endblock %}
