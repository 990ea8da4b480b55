"""The SQLAlchemy session, the model base class and after-commit callbacks.

Services change the session. The route, task or command that calls them commits it. A function
that commits by itself says so in its docstring.
"""

import uuid
from collections.abc import Callable
from contextlib import suppress
from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any, ClassVar

from flask import Flask
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import DateTime, Enum, MetaData, Text, event
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import DeclarativeBase, Session, mapped_column

from dinewick.core.clock import get_current_time
from dinewick.core.settings import Settings

# Arguments for `with_for_update`, named because SQLAlchemy's flags do not say what they select.
ROW_LOCK: dict[str, Any] = {"key_share": True}
"""FOR NO KEY UPDATE: excludes other writers, and still admits new rows that reference this one."""
KEY_SHARE_LOCK: dict[str, Any] = {"read": True, "key_share": True}
"""FOR KEY SHARE: only prevents the row's deletion."""

UuidPrimaryKey = Annotated[uuid.UUID, mapped_column(primary_key=True, default=uuid.uuid4)]
CreationTime = Annotated[datetime, mapped_column(default=get_current_time)]


class Model(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        # A CHECK constraint instead of a native enum type, which a downgrade leaves behind.
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            create_constraint=True,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


db = SQLAlchemy(metadata=Model.metadata, session_options={"expire_on_commit": False})


def init_database(app: Flask, settings: Settings) -> None:
    app.config["SQLALCHEMY_DATABASE_URI"] = settings.database_url
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "connect_args": {"options": "-c timezone=UTC -c lock_timeout=30s", "connect_timeout": 5},
        "hide_parameters": True,
        "pool_pre_ping": True,
        "pool_size": 10,
    }
    db.init_app(app)
    # Registered later, so it runs before Flask-SQLAlchemy's own teardown.
    app.teardown_appcontext(_end_transaction)


def _end_transaction(_error: BaseException | None) -> None:
    """A connection lost after the last statement must not turn a finished response into a 500."""
    with suppress(OperationalError):
        db.session.close()


def run_after_commit(callback: Callable[[], object]) -> None:
    """Call `callback` once the current transaction commits. A rollback discards it."""
    db.session.info.setdefault("after_commit", []).append(callback)


@event.listens_for(Session, "after_commit")
def _run_callbacks(session: Session) -> None:
    if not session.in_nested_transaction():
        for callback in session.info.pop("after_commit", []):
            callback()


@event.listens_for(Session, "after_rollback")
def _discard_callbacks(session: Session) -> None:
    if not session.in_nested_transaction():
        session.info.pop("after_commit", None)
