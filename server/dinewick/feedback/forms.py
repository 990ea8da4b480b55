"""The guest's form."""

from typing import IO, Any, cast

from flask_wtf.file import FileField
from wtforms import HiddenField, RadioField
from wtforms.validators import InputRequired, Length, Optional, ValidationError
from wtforms.widgets import EmailInput, TelInput, TextArea

from dinewick.core.forms import PublicForm, TextField
from dinewick.core.text import clean_email, clean_name
from dinewick.core.tokens import generate_token
from dinewick.feedback.cases import Submission
from dinewick.feedback.images import MAX_PHOTO_BYTES, check_image
from dinewick.feedback.models import MAX_MESSAGE_LENGTH
from dinewick.feedback.phone_numbers import clean_phone_number

MAX_TEXT_BYTES = 256 * 1024
MAX_FORM_BYTES = MAX_PHOTO_BYTES + MAX_TEXT_BYTES
RATING_CHOICES = {"1": "Poor", "2": "Not great", "3": "Okay", "4": "Good", "5": "Great"}


class FeedbackForm(PublicForm):
    form_token = HiddenField(default=generate_token)
    rating = RadioField("Your rating", [InputRequired("Choose a rating")], choices=RATING_CHOICES)
    message = TextField(
        "What would you like to tell us?",
        [
            InputRequired("Write a few words"),
            Length(min=1, message="Write a few words"),
            Length(
                max=MAX_MESSAGE_LENGTH,
                message=f"A message can have up to {MAX_MESSAGE_LENGTH:,} characters",
            ),
        ],
        widget=TextArea(),
    )
    name = TextField(
        "Your name",
        [InputRequired("Enter your name"), Length(min=1, message="Enter your name")],
        clean=clean_name,
    )
    phone = TextField("Phone (optional)", [Optional()], widget=TelInput())
    email = TextField("Email (optional)", [Optional()], widget=EmailInput(), clean=clean_email)
    photo = FileField("Photo (optional)")

    def __init__(self, country: str, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.country = country
        self.e164_number: str | None = None

    def validate_phone(self, field: TextField) -> None:
        if not field.data:
            return
        try:
            self.e164_number = clean_phone_number(field.data, self.country)
        except ValueError as error:
            raise ValidationError(str(error)) from error

    def validate_photo(self, field: FileField) -> None:
        if not field.data:
            return
        try:
            check_image(field.data.stream)
        except ValueError as error:
            raise ValidationError(str(error)) from error

    def build_submission(self) -> Submission:
        return Submission(
            rating=int(self.rating.data),
            message=cast(str, self.message.data),
            guest_name=cast(str, self.name.data),
            phone=self.e164_number,
            email=self.email.data,
        )

    def get_photo_file(self) -> IO[bytes] | None:
        return self.photo.data.stream if self.photo.data else None
