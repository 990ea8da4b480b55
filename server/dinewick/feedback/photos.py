"""The photo files under UPLOAD_DIRECTORY, named by case id.

An upload still has its EXIF data. It is never served, and is deleted once it is re-encoded.
"""

import logging
import shutil
from datetime import timedelta
from pathlib import Path
from typing import IO
from uuid import UUID

from sqlalchemy import delete, select

from dinewick.core.clock import get_current_time
from dinewick.core.context import get_settings
from dinewick.core.database import ROW_LOCK, db
from dinewick.core.live_updates import Resource, announce_change
from dinewick.feedback.images import reencode_image
from dinewick.feedback.models import FeedbackCase, PhotoJob, PhotoStatus

logger = logging.getLogger(__name__)

MAX_JOB_AGE = timedelta(days=1)
"""Ends the retries of a job that fails on every attempt, as when its upload is missing."""
ORPHAN_UPLOAD_AGE = timedelta(hours=1)


def get_photo_path(case_id: UUID) -> Path:
    return get_settings().upload_directory / "photos" / f"{case_id}.jpg"


def store_upload(case_id: UUID, file: IO[bytes]) -> PhotoStatus:
    """Return the photo status. An OSError returns FAILED and does not abort the transaction."""
    try:
        with _open_for_writing(_get_upload_path(case_id)) as output:
            shutil.copyfileobj(file, output)
    except OSError:
        logger.exception("Could not store the upload of case_id=%s", case_id)
        return PhotoStatus.FAILED
    return PhotoStatus.PROCESSING


def run_photo_job(job_id: UUID) -> None:
    """Re-encode or delete the case's files. Every step can be repeated after a crash.

    Commits the new photo status before it deletes the upload, which a retry needs until then.
    """
    job = db.session.get(PhotoJob, job_id)
    if job is None:
        return
    # The lock makes a concurrent deletion wait, so that its job finds the file written here.
    case = db.session.get(FeedbackCase, job.case_id, with_for_update=ROW_LOCK)
    if case is None:
        get_photo_path(job.case_id).unlink(missing_ok=True)
    elif case.photo_status == PhotoStatus.PROCESSING:
        is_expired = job.created_at < get_current_time() - MAX_JOB_AGE
        case.photo_status = PhotoStatus.FAILED if is_expired else _reencode_upload(case.id)
        announce_change(case.location_id, Resource.FEEDBACK, case.id)
        db.session.commit()
    _get_upload_path(job.case_id).unlink(missing_ok=True)
    db.session.execute(delete(PhotoJob).filter_by(id=job_id))


def delete_orphan_uploads() -> None:
    """Delete the uploads of requests that failed before their commit."""
    cutoff_timestamp = (get_current_time() - ORPHAN_UPLOAD_AGE).timestamp()
    pending_names = {str(case_id) for case_id in db.session.scalars(select(PhotoJob.case_id))}
    for path in _get_incoming_directory().glob("*"):
        if path.name not in pending_names and path.stat().st_mtime < cutoff_timestamp:
            path.unlink(missing_ok=True)


def _reencode_upload(case_id: UUID) -> PhotoStatus:
    content = reencode_image(_get_upload_path(case_id).read_bytes())
    if content is None:
        logger.warning("Could not decode the upload of case_id=%s", case_id)
        return PhotoStatus.FAILED
    with _open_for_writing(get_photo_path(case_id)) as output:
        output.write(content)
    return PhotoStatus.READY


def _get_incoming_directory() -> Path:
    return get_settings().upload_directory / "incoming"


def _get_upload_path(case_id: UUID) -> Path:
    return _get_incoming_directory() / str(case_id)


def _open_for_writing(path: Path) -> IO[bytes]:
    path.parent.mkdir(parents=True, exist_ok=True)
    return path.open("wb")
