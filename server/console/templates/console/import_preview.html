{% extends "admin/base_site.html" %}

{% block back_link %}<a class="back-link" href="{% url 'admin:spreadsheets' %}">‹ Choose another file</a>{% endblock %}

{% block content %}
  {% if errors %}
    <p class="notice notice-error" role="alert">Nothing is imported: {{ plan.errors|length }} row{{ plan.errors|length|pluralize:" has,s have" }} a problem. Correct the spreadsheet, then choose it again.</p>
    <div class="card table-card"><div class="results">
      <table class="report">
        <thead><tr><th>Where</th><th>Problem</th></tr></thead>
        <tbody>
          {% for error in errors %}
            <tr><th>{{ error.location }}</th><td>{% for message in error.messages %}<p>{{ message }}</p>{% endfor %}</td></tr>
          {% endfor %}
        </tbody>
      </table>
    </div></div>
  {% elif changes %}
    <form class="card import-summary" method="post" action="{% url 'admin:spreadsheet_import' %}">
      {% csrf_token %}
      <input type="hidden" name="rows" value="{{ signed_rows }}">
      <p>This updates <strong>{{ plan.summary }}</strong>.{% if changes|length < plan.changes|length %} The first {{ changes|length }} are listed.{% endif %} Members see changes to anything published at once.</p>
      <button class="button primary">Import</button>
    </form>
    <div class="card table-card"><div class="results">
      <table class="report">
        <thead><tr><th>Session or program</th><th>Detail</th><th>Now</th><th>After the import</th></tr></thead>
        <tbody>
          {% for change in changes %}{% for difference in change.differences %}
            <tr>
              {% if forloop.first %}<th rowspan="{{ change.differences|length }}">{{ change.title }}</th>{% endif %}
              <td>{{ difference.label }}</td><td class="muted">{{ difference.old_value|default:"–" }}</td><td>{{ difference.new_value|default:"–" }}</td>
            </tr>
          {% endfor %}{% endfor %}
        </tbody>
      </table>
    </div></div>
  {% else %}
    {% include "console/includes/empty_state.html" with icon="check" heading="Nothing to change" text="The library already matches this spreadsheet." %}
  {% endif %}
{% endblock %}
