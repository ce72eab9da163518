{% extends "admin/base_site.html" %}

{% block content %}
  <form class="card narrow" method="post">
    {% csrf_token %}
    <p class="muted">This also signs you out of the app on your phones.</p>
    {% for field in form %}{% include "console/includes/field.html" %}{% endfor %}
    <button class="button primary">Change my password</button>
  </form>
{% endblock %}
