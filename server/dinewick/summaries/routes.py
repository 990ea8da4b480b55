from uuid import UUID

from dinewick.accounts.access import (
    create_member_blueprint,
    get_current_member,
    load_resource,
    require_membership,
)
from dinewick.summaries.counts import count_by_location
from dinewick.summaries.models import WeeklySummary
from dinewick.summaries.schemas import (
    LatestWeeklySummarySchema,
    LocationCountsListSchema,
    WeeklySummarySchema,
)
from dinewick.summaries.weekly import find_latest_summary

blueprint = create_member_blueprint("summaries", __name__, template_folder="templates")


@blueprint.get("/me/counts")
@blueprint.response(200, LocationCountsListSchema)
def get_counts() -> dict[str, object]:
    """Get the badge counts of each of the member's locations. Counting stops at 100."""
    return {"items": count_by_location(get_current_member().id)}


@blueprint.get("/locations/<uuid:location_id>/weekly-summary")
@blueprint.response(200, LatestWeeklySummarySchema)
def get_latest_weekly_summary(location_id: UUID) -> dict[str, object]:
    """Get the location's latest weekly summary, which is null before its first Monday."""
    require_membership(location_id)
    return {"summary": find_latest_summary(location_id)}


@blueprint.get("/weekly-summaries/<uuid:summary_id>")
@blueprint.response(200, WeeklySummarySchema)
def get_weekly_summary(summary_id: UUID) -> WeeklySummary:
    """Get the weekly summary that a notification names."""
    return load_resource(WeeklySummary, summary_id)
