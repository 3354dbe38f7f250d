<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FAF6EF" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#15120F" media="(prefers-color-scheme: dark)" />
    <title>{% block title %}{% endblock %} · Placard</title>
    <link rel="icon" href="/p/assets/icon.png" />
    <link rel="stylesheet" href="/p/assets/page.css" />
    {% block metadata %}{% endblock %}
  </head>
  <body>
    <header><img src="/p/assets/icon.png" alt="" width="32" height="32" />Placard</header>
    {% block content %}{% endblock %}
  </body>
</html>
