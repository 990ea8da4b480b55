from typing import NamedTuple

from dinewick.analysis import ReplyStyle, Tone
from dinewick.core.database import db
from dinewick.locations.models import Location
from dinewick.reviews.models import LocationReplyStyle


class VersionedStyle(NamedTuple):
    style: ReplyStyle
    version: int


def load_reply_style(location: Location) -> VersionedStyle:
    """Return the stored style, or the default style with version 0."""
    stored_style = db.session.get(LocationReplyStyle, location.id, populate_existing=True)
    style = ReplyStyle(
        business_name=location.name,
        tone=stored_style.tone if stored_style else Tone.WARM,
        sign_off=stored_style.sign_off if stored_style else location.name,
        language=location.language,
    )
    return VersionedStyle(style, stored_style.version if stored_style else 0)
