"""Celery set-up.

Pending work is a database row. A task takes its id and is idempotent, and a periodic task
enqueues overdue rows again, so a lost message delays work and loses none.
"""

import logging
from collections.abc import Iterable, Mapping
from datetime import timedelta
from typing import TYPE_CHECKING, Any

from celery import Celery, Task
from flask import Flask, g
from kombu import Queue
from kombu.exceptions import OperationalError

from dinewick.core.database import run_after_commit
from dinewick.core.redis import REDIS_TIMEOUTS
from dinewick.core.settings import Settings

if TYPE_CHECKING:
    AnyTask = Task[Any, Any]
else:
    AnyTask = Task

logger = logging.getLogger(__name__)

INTERACTIVE_QUEUE = "interactive"
"""Short tasks that a person is waiting for. The default."""
BULK_QUEUE = "bulk"
"""Imports, polls and mass sending."""


class FlaskTask(AnyTask):
    def __call__(self, *args: Any, **kwargs: Any) -> Any:
        with self.app.conf["flask_app"].app_context():
            g.request_id = self.request.id or "-"
            return self.run(*args, **kwargs)

    def on_failure(self, exc: Exception, task_id: str, args: Any, kwargs: Any, einfo: Any) -> None:
        logger.error("Task %s[%s] failed with args=%s", self.name, task_id, args, exc_info=exc)


celery = Celery("dinewick", task_cls=FlaskTask)


def init_tasks(
    app: Flask,
    settings: Settings,
    schedule: Mapping[AnyTask, timedelta],
    bulk_tasks: Iterable[AnyTask],
) -> None:
    celery.conf.update(
        flask_app=app,
        broker_url=settings.redis_url,
        broker_connection_max_retries=None,
        broker_transport_options={
            **REDIS_TIMEOUTS,
            "max_retries": 0,
            # With it, a worker that holds a message exits when the connection to Redis is lost.
            "ack_emulation": False,
            "global_keyprefix": f"{settings.redis_key_prefix}:",
        },
        task_publish_retry=False,
        task_ignore_result=True,
        task_queues=[Queue(name, routing_key=name) for name in (INTERACTIVE_QUEUE, BULK_QUEUE)],
        task_default_queue=INTERACTIVE_QUEUE,
        task_routes={task.name: {"queue": BULK_QUEUE} for task in bulk_tasks},
        worker_prefetch_multiplier=1,
        worker_hijack_root_logger=False,
        beat_schedule={
            task.name: {
                "task": task.name,
                "schedule": interval,
                # Runs do not accumulate while no worker is consuming.
                "options": {"expires": interval.total_seconds()},
            }
            for task, interval in schedule.items()
        },
    )


def enqueue_after_commit(task: AnyTask, *arguments: object) -> None:
    """Enqueue the task once the transaction commits. A Redis outage does not fail the caller."""

    def enqueue() -> None:
        try:
            task.apply_async(arguments)
        except OperationalError as error:
            logger.warning("Could not enqueue task=%s: %s", task.name, error)

    run_after_commit(enqueue)
