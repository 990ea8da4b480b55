"""The periodic tasks that Celery beat enqueues, and the tasks of the bulk queue."""

from datetime import timedelta

from dinewick.accounts import tasks as account_tasks
from dinewick.core import mail
from dinewick.core.tasks import AnyTask
from dinewick.feedback import tasks as feedback_tasks
from dinewick.loyalty import tasks as loyalty_tasks
from dinewick.notifications import tasks as notification_tasks
from dinewick.reviews import tasks as review_tasks
from dinewick.reviews.reply_style import tasks as reply_style_tasks
from dinewick.summaries import tasks as summary_tasks

SCHEDULE: dict[AnyTask, timedelta] = {
    mail.enqueue_overdue_mails: timedelta(seconds=15),
    account_tasks.delete_expired_credentials: timedelta(hours=1),
    notification_tasks.enqueue_overdue_pushes: timedelta(seconds=15),
    loyalty_tasks.enqueue_overdue_updates: timedelta(seconds=5),
    review_tasks.enqueue_due_syncs: timedelta(seconds=2),
    review_tasks.enqueue_overdue_replies: timedelta(seconds=5),
    reply_style_tasks.enqueue_overdue_refreshes: timedelta(seconds=15),
    review_tasks.delete_expired_authorizations: timedelta(minutes=15),
    feedback_tasks.enqueue_overdue_photo_jobs: timedelta(seconds=15),
    feedback_tasks.delete_orphan_uploads: timedelta(hours=1),
    summary_tasks.enqueue_due_summaries: timedelta(minutes=1),
}
BULK_TASKS: list[AnyTask] = [
    mail.send_mail,
    account_tasks.delete_expired_credentials,
    notification_tasks.send_push,
    loyalty_tasks.split_update,
    loyalty_tasks.send_update_batch,
    review_tasks.sync_location,
    summary_tasks.send_weekly_summary,
    reply_style_tasks.refresh_suggestions,
    feedback_tasks.run_photo_job,
    feedback_tasks.delete_orphan_uploads,
]
