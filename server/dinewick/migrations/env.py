"""The Alembic environment. Flask-Migrate runs it inside an application context."""

from typing import Any, Literal

from alembic import context

from dinewick.core.database import Model, db
from dinewick.core.encryption import EncryptedText


def render_item(item_type: str, item: Any, _context: Any) -> str | Literal[False]:
    """Keep application types out of generated migrations."""
    return "sa.Text()" if item_type == "type" and isinstance(item, EncryptedText) else False


with db.engine.connect() as connection:
    context.configure(
        connection=connection, target_metadata=Model.metadata, render_item=render_item
    )
    with context.begin_transaction():
        context.run_migrations()
