{% extends "invites/base.html" %}

{% block title %}Invitation{% endblock %}

{% block board %}
  {% if is_invalid %}
    <h1>This invitation is no longer valid</h1>
  {% else %}
    <h1>We can’t open this invitation right now</h1>
  {% endif %}
{% endblock %}

{% block content %}
  {% if is_invalid %}
    <p>Ask the person who invited you for a new link.</p>
  {% else %}
    <p>Try again in a minute.</p>
  {% endif %}
{% endblock %}
