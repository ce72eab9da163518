{% load static %}
<div class="stack" id="uploader" data-upload-url="{% url 'admin:upload_file' %}" data-list-url="{% url 'admin:uploads' %}" data-session-id="{{ session.pk }}" data-csrf-token="{{ csrf_token }}" data-max-bytes="{{ max_bytes }}" data-too-large-message="{{ too_large_message }}">
  <label class="drop-zone{% if session %} compact{% endif %}">
    <input type="file" accept="video/mp4,video/quicktime,.mp4,.mov,.m4v"{% if not session %} multiple{% endif %}>
    {% include "console/includes/icon.html" with name="upload" %}
    {% if session and not session.playlist_path %}
      <strong>Upload another file</strong>
    {% elif session %}
      <strong>Replace the video</strong>
      <span class="help">The current one plays until the new one is ready.</span>
    {% else %}
      <strong>Choose videos, or drop them here</strong>
      <span class="help">MP4 or MOV, straight from a phone or camera. 5 to 40 minutes, up to 5 GB each.</span>
    {% endif %}
  </label>
  <ul class="upload-list" id="transfers"></ul>
  <ul class="upload-list" id="uploads"></ul>
  <template id="transfer-template">
    <li>
      <strong></strong>
      <span class="badge">Waiting</span>
      <progress max="1" value="0" aria-label="Upload progress"></progress>
      <p class="error" role="alert"></p>
      <button type="button" class="button small" hidden>Retry</button>
    </li>
  </template>
</div>
<script type="module" src="{% static 'console/uploads.js' %}"></script>
