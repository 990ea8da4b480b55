from dinewick.accounts.access import create_member_blueprint, get_current_member
from dinewick.summaries.counts import count_by_location
from dinewick.summaries.schemas import LocationCountsListSchema

blueprint = create_member_blueprint("summaries", __name__)


@blueprint.get("/me/counts")
@blueprint.response(200, LocationCountsListSchema)
def get_counts() -> dict[str, object]:
    """Get the badge counts of each of the member's locations. Counting stops at 100."""
    return {"items": count_by_location(get_current_member().id)}
