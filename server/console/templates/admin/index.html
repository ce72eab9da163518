{% extends "admin/base_site.html" %}
{% load console %}

{% block page_actions %}
  <a class="button" href="{% url 'admin:catalogue_program_add' %}">Add a program</a>
  <a class="button primary" href="{% url 'admin:uploads' %}">Upload videos</a>
{% endblock %}

{% block content %}
  {% url 'admin:catalogue_session_changelist' as sessions_url %}
  {% if failed_upload_count %}
    <p class="notice notice-error">{{ failed_upload_count }} video{{ failed_upload_count|pluralize }} could not be processed. <a href="{% url 'admin:uploads' %}">See why</a></p>
  {% endif %}
  <div class="figures">
    <a class="card" href="{{ sessions_url }}?status__exact=published"><strong>{{ session_counts.published|default:0 }}</strong>Published session{{ session_counts.published|default:0|pluralize }}</a>
    <a class="card" href="{% url 'admin:catalogue_program_changelist' %}"><strong>{{ program_count }}</strong>Published program{{ program_count|pluralize }}</a>
    <a class="card" href="{{ sessions_url }}?status__exact=draft"><strong>{{ session_counts.draft|default:0 }}</strong>Draft{{ session_counts.draft|default:0|pluralize }}</a>
    <a class="card{% if reported_count %} urgent{% endif %}" href="{% url 'admin:comments' 'reported' %}"><strong>{{ reported_count }}</strong>Reported comment{{ reported_count|pluralize }}</a>
    <a class="card" href="{% url 'admin:comments' 'unanswered' %}"><strong>{{ unanswered_count }}</strong>Waiting for a reply</a>
  </div>
  <div class="columns">
    <div class="stack">
      {% if drafts %}
        <section class="card">
          <h2>Drafts to finish</h2>
          {% for item, missing_parts in drafts %}
            <a href="{% url 'admin:catalogue_session_change' item.pk %}">
              {% if missing_parts|length > 3 %}
                {% include "console/includes/item_title.html" with detail="Needs its details" %}
              {% elif missing_parts %}
                {% with parts=missing_parts|join_with_and %}{% include "console/includes/item_title.html" with detail="Needs "|add:parts %}{% endwith %}
              {% else %}
                {% include "console/includes/item_title.html" with detail="Ready to publish" %}
              {% endif %}
            </a>
          {% endfor %}
        </section>
      {% endif %}
      <section class="card">
        <h2>Newest in the app</h2>
        {% for item in newest_sessions %}
          <a href="{% url 'admin:catalogue_session_change' item.pk %}">{% include "console/includes/item_title.html" with detail=item.get_activity_display|add:" with "|add:item.coach.name %}</a>
        {% empty %}
          <p class="muted">Nothing is published yet. Add a coach, then upload your first video.</p>
        {% endfor %}
      </section>
    </div>
    <section class="card">
      <h2>Waiting for a reply</h2>
      {% for comment in unanswered_comments %}
        <a class="comment-summary" href="{% url 'admin:comments' 'unanswered' %}#comment-{{ comment.pk }}">
          <small>{{ comment.author_name }} on {{ comment.session }} · {{ comment.created_at|age }} ago</small>
          {{ comment.text|truncatechars:140 }}
        </a>
      {% empty %}
        <p class="muted">Every recent comment has an answer.</p>
      {% endfor %}
    </section>
  </div>
{% endblock %}
