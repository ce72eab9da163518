<details class="filter{% if not choices.0.selected %} active{% endif %}" name="filter">
  <summary>{{ title|capfirst }}{% for choice in choices|slice:"1:" %}{% if choice.selected %}: {{ choice.display }}{% endif %}{% endfor %}</summary>
  <div>{% for choice in choices %}<a href="{{ choice.query_string|iriencode }}"{% if choice.selected %} aria-current="true"{% endif %}>{{ choice.display }}</a>{% endfor %}</div>
</details>
