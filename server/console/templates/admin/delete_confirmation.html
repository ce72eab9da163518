{% extends "admin/base_site.html" %}
{% load admin_urls %}

{% block content %}
  <form class="card narrow" method="post">
    {% csrf_token %}
    <input type="hidden" name="post" value="yes">
    <p>Delete the {{ object_name }} <strong>{{ object }}</strong>? This cannot be undone.</p>
    <div class="button-row">
      <a class="button" href="{% url opts|admin_urlname:'change' object.pk|admin_urlquote %}">Keep it</a>
      <button class="button danger">Delete</button>
    </div>
  </form>
{% endblock %}
