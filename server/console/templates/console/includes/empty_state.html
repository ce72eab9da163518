<div class="card empty-state">
  {% include "console/includes/icon.html" with name=icon %}
  <h2>{{ heading }}</h2>
  <p class="muted">{{ text }}</p>
</div>
