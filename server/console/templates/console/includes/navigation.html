<nav aria-label="Console">
  {% for label, icon, url, is_current in links %}
    <a href="{{ url }}"{% if is_current %} aria-current="page"{% endif %}>{% include "console/includes/icon.html" with name=icon %}{{ label }}</a>
  {% endfor %}
</nav>
