"""Recovers the typed text of a request that is too large to be parsed whole."""

from flask import request
from werkzeug.datastructures import MultiDict
from werkzeug.sansio.multipart import Data, Field, File, MultipartDecoder, NeedData

from dinewick.core.errors import RefusalError
from dinewick.feedback.forms import MAX_TEXT_BYTES, FeedbackForm
from dinewick.feedback.images import TOO_MANY_BYTES_MESSAGE


def read_oversized_form(country: str) -> FeedbackForm:
    """Return the refused form with its text, without reading the photo, which is the last part."""
    form = FeedbackForm(country, formdata=_read_fields_before_file())
    form.photo.errors = [TOO_MANY_BYTES_MESSAGE]
    return form


def _read_fields_before_file() -> MultiDict[str, str]:
    request.max_content_length = request.content_length
    decoder = MultipartDecoder(request.mimetype_params.get("boundary", "").encode())
    decoder.receive_data(request.stream.read(MAX_TEXT_BYTES))
    values: dict[str, bytes] = {}
    try:
        while not isinstance(event := decoder.next_event(), File | NeedData):
            if isinstance(event, Field):
                field_name = event.name
                values[field_name] = b""
            elif isinstance(event, Data):
                values[field_name] += event.data
    except ValueError as error:
        raise RefusalError("bad_request", "The form could not be read") from error
    return MultiDict({name: value.decode(errors="replace") for name, value in values.items()})
