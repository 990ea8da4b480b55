"""Alerts to members: push tokens, the push outbox and the notification toggles."""

from dinewick.notifications.alerts import Alert, AlertType, queue_alert

__all__ = ["Alert", "AlertType", "queue_alert"]
