import io

import factory
from PIL import Image
from sqlalchemy import select

from dinewick.accounts.models import Membership
from dinewick.feedback.models import CaseStatus, FeedbackCase, UnreadCase
from tests.factories import RowFactory, rows_session


class FeedbackCaseFactory(RowFactory):
    class Meta:
        model = FeedbackCase

    submission_hash = factory.Sequence(str)
    guest_name = "Daniel Roth"
    rating = 2
    message = "The cake we ordered never came."

    @factory.post_generation
    def add_unread_marks(self, _create, _extracted):
        rows_session.add_all(
            UnreadCase(
                item_id=self.id,
                member_id=membership.member_id,
                location_id=self.location_id,
                arrived_at=self.created_at,
                is_resolved=self.status == CaseStatus.CLOSED,
            )
            for membership in rows_session.scalars(
                select(Membership).filter_by(location_id=self.location_id)
            ).all()
        )
        rows_session.commit()


def encode_image(image=None, image_format="JPEG", **options):
    output = io.BytesIO()
    (image or Image.new("RGB", (40, 20), "red")).save(output, image_format, **options)
    return output.getvalue()


def load_cases():
    statement = select(FeedbackCase).order_by(FeedbackCase.created_at)
    return rows_session.scalars(statement.execution_options(populate_existing=True)).all()
