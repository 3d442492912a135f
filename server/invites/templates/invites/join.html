{% extends "invites/base.html" %}

{% block title %}Join {{ invite.shared_board.name }}{% endblock %}

{% block board %}
  <p><bdi>{{ invite.created_by.display_name|default:"Someone" }}</bdi> invited you to</p>
  <h1 dir="auto">{{ invite.shared_board.name }}</h1>
{% endblock %}

{% block content %}
  <a class="button" href="squeaky://join/{{ invite.code }}">Open in Squeaky</a>
  <section class="card">
    <p>Or open Squeaky on your phone, go to Boards, tap “Join with a code” and enter</p>
    <code>{{ formatted_code }}</code>
  </section>
  <p class="footnote">Squeaky is a free app of whiteboard to-do lists. No sign-up needed.</p>
{% endblock %}
