{% extends "console/item_form.html" %}
{% load console %}

{% block layout %}with-aside{% endblock %}

{% block fieldsets %}
  {{ block.super }}
  {% include "console/includes/picture_card.html" with heading="Thumbnail" %}
{% endblock %}

{% block aside %}
  <aside class="stack">
    <section class="card">
      <h2>Video</h2>
      {% if playlist_url %}
        <video class="picture" controls playsinline preload="metadata" poster="{{ original.thumbnail_key|full_thumbnail_url }}" aria-label="Preview">
          <source src="{{ playlist_url }}" type="application/vnd.apple.mpegurl">
          <source src="{{ preview_url }}" type="video/mp4">
        </video>
        <p class="muted">{{ original.duration_sec|duration }} · {{ original.file_name }}</p>
      {% endif %}
      {% uploader original %}
    </section>
    {% if not original.is_published %}
      <section class="card">
        <h2>{{ missing_parts|yesno:"Before you publish,Ready to publish" }}</h2>
        {% if missing_parts %}
          <p class="muted">It still needs:</p>
          <ul class="checklist">{% for part in missing_parts %}<li>{{ part|capfirst }}</li>{% endfor %}</ul>
        {% else %}
          <p class="muted">Members will find it in the app as soon as you publish.</p>
        {% endif %}
      </section>
    {% endif %}
    {% if programs %}
      <section class="card">
        <h2>In programs</h2>
        {% for item in programs %}<a href="{% url 'admin:catalogue_program_change' item.pk %}">{% include "console/includes/item_title.html" with detail=item.get_status_display %}</a>{% endfor %}
      </section>
    {% endif %}
  </aside>
{% endblock %}
