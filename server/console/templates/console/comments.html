{% extends "admin/base_site.html" %}
{% load console %}

{% block content %}
  <div class="stack medium">
    <nav class="tabs" aria-label="Comment lists">
      {% for item in queues %}
        <a href="{% url 'admin:comments' item.name %}"{% if item.name == queue.name %} aria-current="page"{% endif %}>{{ item.label }} <span>{{ item.comments.count }}</span></a>
      {% endfor %}
    </nav>
    <p class="muted">{{ queue.description }}</p>
    {% for comment in page %}
      <article class="card" id="comment-{{ comment.pk }}">
        <div class="comment-header">
          <a href="{% url 'admin:catalogue_session_change' comment.session_id %}">{% include "console/includes/item_title.html" with item=comment.session detail=comment.session.get_level_display %}</a>
          {% if comment.report_count %}<span class="badge badge-failed">{{ comment.report_count }} report{{ comment.report_count|pluralize }}</span>{% endif %}
          {% if comment.status == "hidden" %}{% badge "withdrawn" "Hidden" %}{% endif %}
        </div>
        <blockquote>
          <small><strong>{{ comment.author_name }}</strong> · {{ comment.created_at|age }} ago</small>
          {{ comment.text|linebreaksbr }}
        </blockquote>
        <form class="stack" method="post" action="{% url 'admin:comment_reply' comment.pk %}">
          {% csrf_token %}
          <input type="hidden" name="queue" value="{{ queue.name }}">
          {% if queue.name == "unanswered" %}
            <input type="hidden" name="reply_id" value="{% generate_uuid %}">
            <textarea name="text" rows="2" required aria-label="Reply to {{ comment.author_name }}" placeholder="Reply to {{ comment.author_name }}. Everyone who opens this session can read it.">{{ reply_form.text.value|default:"" }}</textarea>
            {{ reply_form.text.errors }}
          {% endif %}
          <div class="button-row">
            {% if queue.name == "unanswered" %}
              <button class="button primary">Reply</button>
            {% else %}
              <button class="button primary" formaction="{% url 'admin:comment_restore' comment.pk %}">{% if comment.status == "hidden" %}Restore{% else %}Keep visible{% endif %}</button>
            {% endif %}
            {% if queue.name != "hidden" %}
              <button class="button" formnovalidate formaction="{% url 'admin:comment_hide' comment.pk %}">{% if comment.status == "hidden" %}Keep hidden{% else %}Hide{% endif %}</button>
            {% endif %}
          </div>
        </form>
      </article>
    {% empty %}
      {% include "console/includes/empty_state.html" with icon="check" heading="All clear" text="There are no comments in this list." %}
    {% endfor %}
    <div class="button-row">
      {% if page.has_previous %}<a class="button" href="?page={{ page.previous_page_number }}">Previous page</a>{% endif %}
      {% if page.has_next %}<a class="button" href="?page={{ page.next_page_number }}">Next page</a>{% endif %}
    </div>
  </div>
{% endblock %}
