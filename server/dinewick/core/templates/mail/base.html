<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ subject }}</title>
  </head>
  <body style="margin: 0; padding: 24px 12px; background: #f3f6fd; color: #273060; font: 15px/1.55 'Plus Jakarta Sans', -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif">
    <table role="presentation" cellpadding="0" cellspacing="0" style="width: 100%; max-width: 520px; margin: 0 auto; table-layout: fixed; overflow-wrap: break-word">
      <tr>
        <td style="padding: 24px; border-radius: 16px 16px 0 0; background: #4350d8; background-image: linear-gradient(135deg, #3f46c8, #4350d8, #2673cc); color: #ffffff; font-size: 22px; font-weight: 700">
          {{ sender_name }}
        </td>
      </tr>
      <tr>
        <td style="padding: 24px; border: 1px solid #e1e7f6; border-top: 0; border-radius: 0 0 16px 16px; background: #ffffff">
          <h1 style="margin: 0 0 12px; color: #1f2757; font-size: 22px; line-height: 1.3">{% block heading %}{{ subject }}{% endblock %}</h1>
          {% block content %}{% endblock %}
          {% if action_url %}
            <a href="{{ action_url }}" style="display: block; margin-top: 20px; padding: 14px 16px; border-radius: 14px; background: #4350d8; color: #ffffff; font-weight: 700; text-align: center; text-decoration: none">{{ action_label }}</a>
          {% endif %}
          {% if footnote %}
            <p style="margin: 20px 0 0; color: #566089; font-size: 13px">{{ footnote }}</p>
          {% endif %}
        </td>
      </tr>
    </table>
  </body>
</html>
