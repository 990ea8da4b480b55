from dinewick.accounts.password_links import delete_expired_password_links
from dinewick.accounts.sessions import delete_idle_sessions
from dinewick.core.database import db
from dinewick.core.tasks import celery


@celery.task
def delete_expired_credentials() -> None:
    delete_idle_sessions()
    delete_expired_password_links()
    db.session.commit()
