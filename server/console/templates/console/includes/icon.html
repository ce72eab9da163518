{% load static %}<svg class="icon" aria-hidden="true"><use href="{% static 'console/icons.svg' %}#{{ name }}"></use></svg>
