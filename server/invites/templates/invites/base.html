<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>{% block title %}{% endblock %} · Squeaky</title>
    <style>{% include "invites/page.css" %}</style>
  </head>
  <body>
    <main>
      <p class="wordmark">Squeaky</p>
      <section class="board">
        {% block board %}{% endblock %}
        <svg class="underline" viewBox="0 0 160 14" aria-hidden="true">
          <path d="M4 9C36 2 62 3 84 7s46 3 72-3"/>
        </svg>
        <svg class="tools" viewBox="0 0 150 20" aria-hidden="true">
          <rect x="0" y="10" width="72" height="10" rx="4" fill="var(--secondary-text)"/>
          <rect x="0" y="9" width="24" height="11" rx="4" fill="var(--destructive)"/>
          <rect x="90" y="12" width="56" height="8" rx="2" fill="var(--secondary-text)"/>
          <rect x="88" y="1" width="60" height="14" rx="5" fill="var(--accent)"/>
        </svg>
      </section>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
