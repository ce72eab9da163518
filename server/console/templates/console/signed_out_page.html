{% extends "admin/base_site.html" %}
{% load static %}

{% block body %}
  <main class="card sign-in">
    <span class="brand"><img src="{% static 'console/logo.svg' %}" alt="">Fernwell</span>
    {% block card %}{% endblock %}
  </main>
{% endblock %}
