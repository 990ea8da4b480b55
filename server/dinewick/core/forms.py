"""Base class and fields for the forms of public pages."""

from collections.abc import Callable
from typing import Any

from flask import render_template, request
from flask_wtf import FlaskForm
from werkzeug.datastructures import FileStorage
from werkzeug.exceptions import BadRequest, UnsupportedMediaType
from wtforms import FileField, StringField

from dinewick.core.text import clean_text, is_blank


class PageForm(FlaskForm):  # type: ignore[misc]
    class Meta:
        def wrap_formdata(self, form: FlaskForm, formdata: Any) -> Any:
            """Refuse JSON, and a file for a text field: fields assume that they get strings."""
            if request.is_json:
                raise UnsupportedMediaType
            values = FlaskForm.Meta.wrap_formdata(self, form, formdata)
            text_names = [field.name for field in form if not isinstance(field, FileField)]
            if values and any(isinstance(values.get(name), FileStorage) for name in text_names):
                raise BadRequest
            return values


class PublicForm(PageForm):
    class Meta:
        csrf = False  # No cookie authorises these forms, so a forged request gains nothing.


class TextField(StringField):
    """`clean` is a function of `core.text`. Blank input is None; refused input is shown again."""

    def __init__(self, *args: Any, clean: Callable[[str], str] = clean_text, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.clean = clean

    def process_formdata(self, valuelist: list[Any]) -> None:
        text = str(valuelist[0]) if valuelist else ""
        self.data = None if is_blank(text) else text
        if self.data is not None:
            self.data = self.clean(self.data)


def render_form(
    template: str, form: PageForm, *, status: int | None = None, **context: Any
) -> tuple[str, int]:
    """Return the page and its `status`, by default 422 if `form` has errors and otherwise 200."""
    page = render_template(template, form=form, **context)
    return page, status or (422 if form.errors else 200)
