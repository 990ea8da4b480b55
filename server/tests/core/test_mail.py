from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from sqlalchemy import text

from dinewick.core.database import db
from dinewick.core.mail import enqueue_overdue_mails, queue_mail
from tests.factories import rows_session


@pytest.fixture
def commit_mail(app):
    def commit(subject="Hello", paragraph="Body", **options):
        with app.app_context():
            queue_mail("guest@example.com", subject, paragraphs=[paragraph], **options)
            db.session.commit()

    return commit


@pytest.fixture
def run_retry(task_queue):
    def run(delay=timedelta(seconds=20)):
        with time_machine.travel(datetime.now(UTC) + delay):
            enqueue_overdue_mails()
            task_queue.run_all()

    return run


def test_mail_is_sent_once(commit_mail, task_queue, run_retry, mailbox):
    commit_mail()
    task_queue.run_all()

    run_retry()

    assert len(mailbox.messages) == 1


def test_rolled_back_mail_is_not_sent(app, task_queue, mailbox):
    with app.app_context():
        queue_mail("guest@example.com", "Hello", paragraphs=["Body"])
        db.session.rollback()
        db.session.commit()

    task_queue.run_all()

    assert mailbox.messages == []


def test_mail_whose_task_was_lost_is_sent_later(commit_mail, task_queue, run_retry, mailbox):
    commit_mail()
    task_queue.clear()

    run_retry()

    assert len(mailbox.messages) == 1


def test_refused_mail_is_sent_later(commit_mail, task_queue, run_retry, mailbox):
    mailbox.set_failure(451)
    commit_mail()
    task_queue.run_all()
    mailbox.set_failure(None)

    run_retry()

    assert len(mailbox.messages) == 1


def test_mail_is_dropped_after_three_days_of_refusals(commit_mail, run_retry, mailbox):
    mailbox.set_failure(550)
    commit_mail()

    run_retry(timedelta(days=4))

    assert rows_session.scalar(text("SELECT count(*) FROM outgoing_mails")) == 0


def test_unsent_mail_is_encrypted(commit_mail):
    commit_mail(paragraph="secret link")

    assert "secret" not in rows_session.scalar(text("SELECT text || html FROM outgoing_mails"))


def test_line_break_in_a_subject_stays_in_the_subject(commit_mail, task_queue, mailbox):
    commit_mail(subject="Olivo\r\nBcc: other@example.com")
    task_queue.run_all()

    assert [mail.subject for mail in mailbox.messages] == ["Olivo Bcc: other@example.com"]


@pytest.mark.parametrize(
    ("name", "expected_sender"),
    [
        ("Salt, Fat", '"Salt, Fat" <hello@dinewick.example>'),
        ("Chez Léa", "Chez Léa <hello@dinewick.example>"),
        ("Léa, Zoë", '"Léa, Zoë" <hello@dinewick.example>'),
    ],
)
def test_sender_name_is_kept_whole(commit_mail, task_queue, mailbox, name, expected_sender):
    commit_mail(sender_name=name)
    task_queue.run_all()

    assert mailbox.messages[0].sender == expected_sender


@pytest.mark.parametrize("name", ["Trattoria " * 9 + "Alba", "寿司" * 50], ids=["ascii", "cjk"])
def test_longest_name_is_delivered(commit_mail, task_queue, mailbox, name):
    commit_mail(subject=f"Join {name}", sender_name=name)
    task_queue.run_all()

    assert mailbox.messages[0].subject == f"Join {name}"
    assert mailbox.messages[0].sender.endswith("<hello@dinewick.example>")


def test_markup_stays_text(commit_mail, task_queue, mailbox):
    commit_mail(paragraph="<b>bold</b>")
    task_queue.run_all()

    assert "&lt;b&gt;bold&lt;/b&gt;" in mailbox.messages[0].html


def test_long_line_is_delivered(commit_mail, task_queue, mailbox):
    commit_mail(paragraph="é" * 3000)
    task_queue.run_all()

    assert mailbox.messages[0].text.strip() == "é" * 3000


def test_international_domain_is_encoded_with_idna_2008(app, task_queue, mailbox):
    with app.app_context():
        queue_mail("anna@straße-müller.de", "Hello", paragraphs=["Body"])
        db.session.commit()

    task_queue.run_all()

    assert [mail.recipient for mail in mailbox.messages] == ["anna@xn--strae-mller-y6a49a.de"]
