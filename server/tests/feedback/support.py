import io

import factory
from PIL import Image
from sqlalchemy import select

from dinewick.feedback.models import FeedbackCase
from tests.factories import RowFactory, rows_session


class FeedbackCaseFactory(RowFactory):
    class Meta:
        model = FeedbackCase

    submission_hash = factory.Sequence(str)
    guest_name = "Daniel Roth"
    rating = 2
    message = "The cake we ordered never came."


def encode_image(image=None, image_format="JPEG", **options):
    output = io.BytesIO()
    (image or Image.new("RGB", (40, 20), "red")).save(output, image_format, **options)
    return output.getvalue()


def load_cases():
    statement = select(FeedbackCase).order_by(FeedbackCase.created_at)
    return rows_session.scalars(statement.execution_options(populate_existing=True)).all()
