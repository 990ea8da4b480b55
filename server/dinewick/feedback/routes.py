from typing import Any
from uuid import UUID

from flask import Response, send_file

from dinewick.accounts.access import (
    create_member_blueprint,
    get_current_member,
    load_resource,
    require_membership,
)
from dinewick.accounts.models import Role
from dinewick.accounts.unread import mark_read
from dinewick.core.database import db
from dinewick.core.errors import NotFoundError
from dinewick.core.pagination import Page
from dinewick.feedback import cases, queries
from dinewick.feedback.links import build_feedback_url
from dinewick.feedback.models import CaseStatus, FeedbackCase, PhotoStatus, UnreadCase
from dinewick.feedback.photos import get_photo_path
from dinewick.feedback.schemas import (
    FeedbackCaseSchema,
    FeedbackChangeSchema,
    FeedbackLinkSchema,
    FeedbackPageSchema,
    FeedbackQuerySchema,
)

blueprint = create_member_blueprint("feedback", __name__)


@blueprint.get("/locations/<uuid:location_id>/feedback")
@blueprint.arguments(FeedbackQuerySchema, location="query")
@blueprint.response(200, FeedbackPageSchema)
def list_cases(query: dict[str, Any], location_id: UUID) -> Page:
    """List cases, newest first. The `open` filter includes `in_progress`.

    Errors: 404 `not_found`, 422 `invalid_input`.
    """
    return queries.list_cases(require_membership(location_id), query.pop("filter"), **query)


@blueprint.get("/locations/<uuid:location_id>/feedback-link")
@blueprint.response(200, FeedbackLinkSchema)
def get_feedback_link(location_id: UUID) -> dict[str, str]:
    """Get the address of the location's guest page.

    Errors: 404 `not_found`.
    """
    require_membership(location_id)
    return {"url": build_feedback_url(location_id)}


@blueprint.get("/feedback/<uuid:case_id>")
@blueprint.response(200, FeedbackCaseSchema)
def get_case(case_id: UUID) -> FeedbackCase:
    """Get a case with the guest's contact details and the notes.

    Errors: 404 `not_found`.
    """
    return load_resource(FeedbackCase, case_id)


@blueprint.patch("/feedback/<uuid:case_id>")
@blueprint.arguments(FeedbackChangeSchema)
@blueprint.response(200, FeedbackCaseSchema)
def change_case(change: dict[str, Any], case_id: UUID) -> FeedbackCase:
    """Change the status or the notes.

    Only owners close and reopen. `in_progress` changes only an `open` case. Notes with a stale
    `notesVersion` are refused.

    Errors: 403 `owner_only`, 404 `not_found`, 409 `notes_changed`, 422 `invalid_input`.
    """
    status = change.get("status")
    role = Role.OWNER if status in (CaseStatus.CLOSED, CaseStatus.OPEN) else None
    case = load_resource(FeedbackCase, case_id, role, lock=True)
    if "notes" in change:
        cases.save_notes(case, change["notes"], change["notes_version"], get_current_member())
    if status:
        cases.change_status(case, status, get_current_member())
    db.session.commit()
    return case


@blueprint.delete("/feedback/<uuid:case_id>")
@blueprint.response(204)
def delete_case(case_id: UUID) -> None:
    """Delete a case with its photo.

    Errors: 403 `owner_only`, 404 `not_found`.
    """
    cases.delete_case(load_resource(FeedbackCase, case_id, Role.OWNER, lock=True))
    db.session.commit()


@blueprint.post("/feedback/<uuid:case_id>/read")
@blueprint.response(204)
def mark_case_read(case_id: UUID) -> None:
    """Record that the member has opened the case.

    Errors: 404 `not_found`.
    """
    mark_read(UnreadCase, load_resource(FeedbackCase, case_id).id, get_current_member().id)
    db.session.commit()


@blueprint.get("/feedback/<uuid:case_id>/photo")
@blueprint.response(200, {"type": "string", "format": "binary"}, content_type="image/jpeg")
def get_photo(case_id: UUID) -> Response:
    """Get the guest's photo, once its `photoStatus` is `ready`.

    Errors: 404 `not_found`.
    """
    case = load_resource(FeedbackCase, case_id)
    if case.photo_status != PhotoStatus.READY:
        raise NotFoundError("This case has no photo")
    response = send_file(get_photo_path(case.id), conditional=False)
    response.headers["Cache-Control"] = "no-store"
    return response
