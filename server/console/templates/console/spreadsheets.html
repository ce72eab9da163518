{% extends "admin/base_site.html" %}

{% block content %}
  <div class="columns">
    <section class="card">
      <h2>1. Export</h2>
      <p class="muted">One workbook with two sheets: the details of every session, and the weeks of every program. Edit it in Excel, Numbers or Google Sheets.</p>
      <div class="button-row"><a class="button" href="{% url 'admin:spreadsheet_export' %}">Download the spreadsheet</a></div>
    </section>
    <form class="card" method="post" enctype="multipart/form-data">
      {% csrf_token %}
      <h2>2. Import</h2>
      <div class="field">
        <label class="label" for="spreadsheet">Excel workbook (.xlsx) or CSV UTF-8</label>
        <input type="file" id="spreadsheet" name="spreadsheet" accept=".xlsx,.csv,.tsv,.txt" required>
        {{ form.spreadsheet.errors }}
      </div>
      <div class="button-row"><button class="button primary">Preview the changes</button></div>
    </form>
  </div>
  <section class="card">
    <h2>Good to know</h2>
    <ul class="tips">
      <li>Upload the videos first. A row finds its video by <strong>File name</strong>, or by <strong>Session ID</strong> when it has one.</li>
      <li>Delete the rows and columns that you don’t need: those sessions and details stay as they are. An empty cell clears the detail.</li>
      <li>A program named on the <strong>Program weeks</strong> sheet gets exactly the sessions listed for it, in that order.</li>
      <li>You see every change first, and nothing is saved while any row has a problem.</li>
      <li>Importing never publishes. Afterwards, select the drafts under <a href="{% url 'admin:catalogue_session_changelist' %}?status__exact=draft">Sessions</a> and choose Publish.</li>
    </ul>
  </section>
{% endblock %}
