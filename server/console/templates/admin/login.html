{% extends "console/signed_out_page.html" %}

{% block card %}
  <h1>Coaches’ console</h1>
  <p class="muted">Publish sessions, build programs and answer members.</p>
  {% for error in form.non_field_errors %}<p class="notice notice-error" role="alert">{{ error }}</p>{% endfor %}
  <form method="post" action="{{ app_path }}">
    {% csrf_token %}
    <input type="hidden" name="next" value="{{ next }}">
    {% include "console/includes/field.html" with field=form.username %}
    {% include "console/includes/field.html" with field=form.password %}
    <button class="button primary">Sign in</button>
  </form>
  <p class="help">Forgot your password? Reset it from the sign-in screen of the Fernwell app.</p>
{% endblock %}
