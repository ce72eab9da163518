{% load console static %}
<section class="card">
  <h2>{{ heading }}</h2>
  <img class="picture" id="picture-preview" alt="" src="{% if original.thumbnail_key %}{{ original.thumbnail_key|full_thumbnail_url }}{% else %}{% static 'console/logo.svg' %}{% endif %}">
  {% include "console/includes/field.html" with field=adminform.form.picture %}
  <script type="module" src="{% static 'console/picture-preview.js' %}"></script>
</section>
