<section class="card">
  {% if fieldset.name %}<h2>{{ fieldset.name }}</h2>{% endif %}
  {% if fieldset.description %}<p class="muted">{{ fieldset.description }}</p>{% endif %}
  {% for line in fieldset %}
    <div class="field-row">
      {% for item in line %}
        {% if item.is_readonly %}
          <div class="field"><span class="label">{{ item.field.label|capfirst }}</span><div>{{ item.contents }}</div></div>
        {% else %}
          {% include "console/includes/field.html" with field=item.field %}
        {% endif %}
      {% endfor %}
    </div>
  {% endfor %}
</section>
