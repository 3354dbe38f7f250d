{# Icons from Lucide, copyright Lucide Icons and Contributors, under the ISC License. #}
{% macro verdict_icon(verdict) %}
<svg viewBox="0 0 24 24" aria-hidden="true">
  {% if verdict == "clean" %}
  <path d="M11.017 2.814a1 1 0 0 1 1.966 0l1.051 5.558a2 2 0 0 0 1.594 1.594l5.558 1.051a1 1 0 0 1 0 1.966l-5.558 1.051a2 2 0 0 0-1.594 1.594l-1.051 5.558a1 1 0 0 1-1.966 0l-1.051-5.558a2 2 0 0 0-1.594-1.594l-5.558-1.051a1 1 0 0 1 0-1.966l5.558-1.051a2 2 0 0 0 1.594-1.594zM20 2v4M22 4h-4" />
  <circle cx="4" cy="20" r="2" />
  {% elif verdict == "mid" %}
  <circle cx="12" cy="12" r="10" />
  <path d="M12 18a6 6 0 0 0 0-12z" />
  {% elif verdict == "cooked" %}
  <path d="M12 3q1 4 4 6.5t3 5.5a1 1 0 0 1-14 0 5 5 0 0 1 1-3 1 1 0 0 0 5 0c0-2-1.5-3-1.5-5q0-2 2.5-4" />
  {% else %}
  <circle cx="12" cy="12" r="10" pathLength="16" stroke-dasharray="1" />
  {% endif %}
</svg>
{% endmacro %}
