{% extends "portal/base.html" %}
{% block title %}{{ lesson.title }}{% endblock %}
{% block body_class %}embedded {{ scheme }}{% endblock %}
{% block content %}{% include "portal/lesson_content.html" %}{% endblock %}
