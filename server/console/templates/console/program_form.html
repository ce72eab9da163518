{% extends "console/item_form.html" %}
{% load static %}

{% block extrahead %}
  {{ block.super }}
  <link rel="stylesheet" href="{% static 'console/program-builder.css' %}">
  <script type="module" src="{% static 'console/program-builder.js' %}"></script>
{% endblock %}

{% block layout %}{% endblock %}

{% block fieldsets %}
  <div class="with-aside">
    {{ block.super }}
    {% include "console/includes/picture_card.html" with heading="Picture" %}
  </div>

  <div class="with-aside" id="program-builder" data-max-week="{{ max_week }}">
    <section class="card">
      <h2>Weeks</h2>
      <p class="muted">Choose a week, then add sessions from the library. Drag a session, or use its arrows, to move it.</p>
      {{ adminform.form.weeks.errors }}{{ adminform.form.weeks }}
      <div class="week-tabs" id="week-tabs"></div>
      <div class="weeks" id="weeks"></div>
      <div class="button-row"><button type="button" class="button" id="add-week">Add a week</button></div>
    </section>
    <section class="card library">
      <h2 id="library-heading">Library</h2>
      <input type="search" id="library-search" placeholder="Title, activity, level or coach" aria-label="Search the library">
      <p class="help" id="library-count" role="status"></p>
      <ul id="library-results"></ul>
    </section>
  </div>
  {{ library|json_script:"library-data" }}

  <template id="session-template">
    <li class="session-row">
      <span class="item"><img class="thumbnail" alt="" loading="lazy" draggable="false"><span><strong></strong> <span class="badge badge-draft"></span><small></small></span></span>
    </li>
  </template>
{% endblock %}
