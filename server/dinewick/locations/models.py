from sqlalchemy.orm import Mapped

from dinewick.core.database import CreationTime, Model, UuidPrimaryKey


class Location(Model):
    __tablename__ = "locations"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    timezone: Mapped[str]
    """An IANA name, such as Europe/London."""
    country: Mapped[str]
    """An ISO 3166-1 alpha-2 code. Guests' national phone numbers are read in this country."""
    language: Mapped[str]
    """The language of a suggested reply when the review's own is not supported."""
    created_at: Mapped[CreationTime]
