{% load console %}<span class="item">
  {% if item.thumbnail_key %}<img class="thumbnail" src="{{ item.thumbnail_key|list_thumbnail_url }}" alt="" loading="lazy">{% else %}<span class="thumbnail"></span>{% endif %}
  <span><strong>{{ item.title }}</strong><small>{{ detail }}</small></span>
</span>
