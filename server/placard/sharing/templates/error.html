{% extends "base.html" %}

{% block title %}{{ "We can’t find that place" if is_not_found else "We can’t load this place" }}{% endblock %}

{% block metadata %}
    <meta name="robots" content="noindex" />
{% endblock %}

{% block content %}
    <main class="error">
      <div class="badge unrated" aria-hidden="true"><span class="symbol">{{ "?" if is_not_found else "!" }}</span></div>
      <h1>{{ self.title() }}</h1>
      {% if is_not_found %}
      <p class="muted">The link may be incomplete, or the place is no longer in the source data.</p>
      <a class="button primary" href="placard://search">Search in Placard</a>
      {% else %}
      <p class="muted">Something went wrong on our side. Your link should work again in a moment.</p>
      <a class="button primary" href="">Try again</a>
      {% endif %}
    </main>
{% endblock %}
