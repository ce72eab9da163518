{% load console %}{% for upload in uploads %}
  <li data-status="{{ upload.status }}">
    {% if is_session_page %}
      <strong>{{ upload.file_name }}</strong>
    {% else %}
      <a href="{% url 'admin:catalogue_session_change' upload.session_id %}">{% include "console/includes/item_title.html" with item=upload.session detail=upload.file_name %}</a>
    {% endif %}
    {% badge upload.status upload.get_status_display %}
    {% if upload.status == "processing" %}
      <progress max="100" value="{{ upload.progress_percent }}" aria-label="Processing progress"></progress>
    {% elif upload.status == "failed" %}
      <p class="error">{{ upload.failure_reason }}</p>
      <button type="button" class="button small" data-retry-url="{% url 'admin:upload_retry' upload.pk %}">Retry</button>
    {% elif not is_session_page and upload.session.status == "draft" %}
      <a class="button small" href="{% url 'admin:catalogue_session_change' upload.session_id %}">Add details</a>
    {% endif %}
  </li>
{% endfor %}
