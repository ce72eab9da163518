{% load static console %}<!DOCTYPE html>
{# Replaces the admin's page frame and stylesheets. Its views and scripts stay in use. #}
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title>{{ title }} | Fernwell console</title>
  <link rel="icon" href="{% static 'console/logo.svg' %}">
  <link rel="stylesheet" href="{% static 'console/layout.css' %}">
  <link rel="stylesheet" href="{% static 'console/components.css' %}">
  <link rel="stylesheet" href="{% static 'console/forms.css' %}">
  <link rel="stylesheet" href="{% static 'console/lists.css' %}">
  <link rel="stylesheet" href="{% static 'console/pages.css' %}">
  <script type="module" src="{% static 'console/unsaved-changes.js' %}"></script>
  {% block extrahead %}{% endblock %}
  <link rel="stylesheet" href="{% static 'console/narrow-screens.css' %}">
</head>
<body>
  {% block body %}
    <a class="skip-link" href="#content">Skip to the content</a>
    <header class="sidebar">
      <a class="brand" href="{% url 'admin:index' %}"><img src="{% static 'console/logo.svg' %}" alt="">Fernwell</a>
      <button class="button menu-button" popovertarget="menu">Menu</button>
      <div class="menu" id="menu" popover>
        {% navigation %}
        <div class="account">
          <span class="muted">{{ user.email }}</span>
          <a href="{% url 'admin:password_change' %}">Change password</a>
          <form method="post" action="{% url 'admin:logout' %}">{% csrf_token %}<button class="link">Sign out</button></form>
        </div>
      </div>
    </header>
    <main id="content">
      {% if messages %}
        <div class="messages" role="status">
          {% for message in messages %}<p class="notice notice-{{ message.level_tag }}">{{ message }}</p>{% endfor %}
        </div>
      {% endif %}
      {% block back_link %}{% endblock %}
      <div class="page-header">
        <h1>{{ title }}</h1>
        {% block title_badge %}{% endblock %}
        <div class="button-row">{% block page_actions %}{% endblock %}</div>
      </div>
      {% block content %}{% endblock %}
    </main>
  {% endblock %}
</body>
</html>
