from datetime import date

import pytest

from dinewick.core.database import db
from dinewick.summaries.weekly import create_summary


@pytest.fixture
def weekly_summary(app, location):
    with app.app_context():
        summary = create_summary(location, date(2026, 6, 1))
        db.session.commit()
        return summary
