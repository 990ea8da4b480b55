import io
import shutil

import pytest

from tests.feedback.support import FeedbackCaseFactory


@pytest.fixture
def case(owner, location):
    """An open case that arrived after `owner` joined."""
    return FeedbackCaseFactory(location_id=location.id, phone="+442079460123")


@pytest.fixture
def upload_directory(settings):
    shutil.rmtree(settings.upload_directory, ignore_errors=True)
    return settings.upload_directory


@pytest.fixture
def submit_feedback(app, location):
    """Return a function that posts the guest form. `photo` is the file's content."""

    def submit(photo=None, **fields):
        data = {
            "form_token": "first-form",
            "rating": "2",
            "message": "The cake we ordered never came.",
            "name": "Daniel Roth",
            "phone": "",
            "email": "",
            **fields,
            "photo": (io.BytesIO(photo or b""), "" if photo is None else "photo.jpg"),
        }
        return app.test_client().post(f"/f/{location.id}", data=data)

    return submit
