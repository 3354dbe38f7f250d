{% extends "base.html" %}
{% from "icons.html" import verdict_icon %}
{% set verdict = place.verdict.value | capitalize %}
{% set is_grade_spelled_out = place.source_grade and place.source_grade not in (place.badge.text, place.grade_label) %}
{% set summary %}
  {{- place.grade_label -}}
  {% if place.badge.caption and not is_grade_spelled_out %} ({{ place.badge.text }} {{ place.badge.caption }}){% endif %}
  {%- if is_grade_spelled_out %} ({{ place.source_grade }}){% endif %}
  {%- if date %}, {{ date }}{% endif %}. {{ place.address or place.area_name -}}
{% endset %}

{% block title %}{{ place.name }}: {{ verdict }}{% endblock %}

{% block metadata %}
    <meta name="description" content="{{ summary }}" />
    <meta property="og:type" content="website" />
    <meta property="og:site_name" content="Placard" />
    <meta property="og:title" content="{{ self.title() }}" />
    <meta property="og:description" content="{{ summary }}" />
    <meta property="og:url" content="{{ origin }}/{{ link_path }}" />
    <meta property="og:image" content="{{ origin }}/p/assets/icon.png" />
    <meta name="twitter:card" content="summary" />
{% endblock %}

{% block content %}
    <main>
      <h1>{{ place.name }}</h1>
      <p class="muted">{{ place.address or place.area_name }}</p>

      <section class="card {{ place.verdict.value }}" aria-label="Hygiene grade">
        <div class="badge">
          <span class="{{ 'word' if place.badge.text | length > 2 else 'symbol' }}">{{ place.badge.text }}</span>
          {% if place.badge.caption %}<small>{{ place.badge.caption }}</small>{% endif %}
        </div>
        <div>
          <p class="chip">{{ verdict_icon(place.verdict.value) }}{{ verdict }}</p>
          <p><strong>{{ place.grade_label }}</strong></p>
          {% if is_grade_spelled_out %}<p class="muted">Published as “{{ place.source_grade }}”</p>{% endif %}
          {% if place.score_label and place.source_grade %}<p class="muted">{{ place.score_label }}</p>{% endif %}
          {% if date %}<p class="muted">Inspected <time datetime="{{ place.inspection_date }}">{{ date }}</time></p>{% endif %}
          {% if is_old %}<p><strong>Old inspection</strong></p>{% endif %}
        </div>
      </section>

      {% for note in place.notes %}<p class="notice">{{ note }}</p>{% endfor %}

      <a class="button primary" href="placard://{{ link_path }}">Open in Placard</a>
      <a class="button" href="{{ place.official_url }}">
        {{- "See the official record" if place.is_official_url_place_specific else "Visit the official source" -}}
      </a>
    </main>
    <footer class="muted">
      <p>An inspection describes one visit. It is not a guarantee about the present.</p>
      <p>The verdict is Placard’s reading of the official grade.</p>
      <p>{{ publisher.attribution }}</p>
    </footer>
{% endblock %}
