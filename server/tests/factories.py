"""Row factories. They commit on a session of their own, which tests also use to read rows."""

import factory
from factory.alchemy import SQLAlchemyModelFactory
from sqlalchemy.orm import scoped_session, sessionmaker
from werkzeug.security import generate_password_hash

from dinewick.accounts.models import Member, Membership
from dinewick.locations.models import Location

PASSWORD = "correct horse battery"

rows_session = scoped_session(sessionmaker(expire_on_commit=False))


class RowFactory(SQLAlchemyModelFactory):
    class Meta:
        abstract = True
        sqlalchemy_session = rows_session
        sqlalchemy_session_persistence = "commit"


class LocationFactory(RowFactory):
    class Meta:
        model = Location

    name = factory.Sequence(lambda index: f"Restaurant {index}")
    timezone = "Europe/London"
    country = "GB"
    language = "en"


class MemberFactory(RowFactory):
    class Meta:
        model = Member

    class Params:
        roles = {}

    email = factory.Sequence(lambda index: f"member{index}@example.com")
    display_name = factory.Sequence(lambda index: f"Member {index}")
    # One iteration keeps sign-in tests quick.
    password_hash = generate_password_hash(PASSWORD, "pbkdf2:sha256:1")
    memberships = factory.LazyAttribute(
        lambda member: [
            Membership(location_id=location.id, role=role)
            for location, role in member.roles.items()
        ]
    )
