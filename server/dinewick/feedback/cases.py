"""Creating and changing cases. A function that takes a case expects its row to be locked."""

import hashlib
from dataclasses import asdict, dataclass
from typing import IO

from sqlalchemy.dialects.postgresql import insert

from dinewick.accounts.models import Member
from dinewick.accounts.unread import mark_unread, set_resolved
from dinewick.core.clock import get_current_time
from dinewick.core.database import db
from dinewick.core.errors import ConflictError
from dinewick.core.live_updates import Resource, announce_change
from dinewick.core.outbox import add_outbox_row
from dinewick.core.tokens import hash_token
from dinewick.feedback.models import CaseStatus, FeedbackCase, PhotoJob, PhotoStatus, UnreadCase
from dinewick.feedback.photos import store_upload
from dinewick.feedback.tasks import run_photo_job
from dinewick.locations.models import Location
from dinewick.notifications import Alert, AlertType, queue_alert


@dataclass(frozen=True, kw_only=True, repr=False)
class Submission:
    """What a guest wrote, validated."""

    rating: int
    message: str
    guest_name: str
    phone: str | None = None
    email: str | None = None


def create_case(
    location: Location, submission: Submission, form_token: str, photo: IO[bytes] | None = None
) -> FeedbackCase | None:
    """Return the new case, or None if this form was already submitted with this content.

    The content is part of the comparison, because a guest can go back and send something else.
    """
    attributes = asdict(submission)
    photo_digest = None if photo is None else _hash_file(photo)
    submission_hash = hash_token(repr((location.id, form_token, attributes, photo_digest)))
    case = db.session.scalar(
        insert(FeedbackCase)
        .values(location_id=location.id, submission_hash=submission_hash, **attributes)
        .on_conflict_do_nothing(index_elements=[FeedbackCase.submission_hash])
        .returning(FeedbackCase)
    )
    if case is None:
        return None
    if photo is not None:
        case.photo_status = store_upload(case.id, photo)
        add_outbox_row(PhotoJob(case_id=case.id), run_photo_job)
    mark_unread(UnreadCase, location.id, [case.id])
    _announce_case(case)
    title = f"New {case.rating}-star private feedback · {location.name}"
    body = f"{case.guest_name}: {case.message}"
    queue_alert(location.id, Alert(AlertType.FEEDBACK, case.id, title, body))
    return case


def change_status(case: FeedbackCase, status: CaseStatus, member: Member) -> None:
    """Apply a permitted move and ignore any other, which is a repeated or delayed request."""
    if status == CaseStatus.IN_PROGRESS and case.status == CaseStatus.OPEN:
        case.status = status
    elif status == CaseStatus.CLOSED and case.status != CaseStatus.CLOSED:
        case.status, case.closed_at, case.closing_member = status, get_current_time(), member
    elif status == CaseStatus.OPEN and case.status == CaseStatus.CLOSED:
        case.status, case.closed_at, case.closing_member = status, None, None
    else:
        return
    set_resolved(UnreadCase, case.id, case.status == CaseStatus.CLOSED)
    _announce_case(case)


def save_notes(case: FeedbackCase, notes: str, base_version: int, member: Member) -> None:
    """`base_version` is the `notes_version` that the member edited. A repeat succeeds."""
    if notes == case.notes:
        return
    if base_version != case.notes_version:
        raise ConflictError("notes_changed", "Someone else changed these notes")
    case.notes, case.notes_editor = notes, member
    case.notes_version += 1
    _announce_case(case)


def delete_case(case: FeedbackCase) -> None:
    if case.photo_status != PhotoStatus.NONE:
        add_outbox_row(PhotoJob(case_id=case.id), run_photo_job)
    db.session.delete(case)
    _announce_case(case)


def _hash_file(file: IO[bytes]) -> str:
    digest = hashlib.sha256(file.read()).hexdigest()
    file.seek(0)
    return digest


def _announce_case(case: FeedbackCase) -> None:
    announce_change(case.location_id, Resource.FEEDBACK, case.id)
