"""Base class and fields for the forms of public pages."""

from collections.abc import Callable
from typing import Any

from flask_wtf import FlaskForm
from wtforms import StringField

from dinewick.core.text import clean_text


class PublicForm(FlaskForm):  # type: ignore[misc]
    class Meta:
        csrf = False  # No cookie authorises these forms, so a forged request gains nothing.


class TextField(StringField):
    """`clean` is a function of `core.text`. Blank input is None; refused input is shown again."""

    def __init__(self, *args: Any, clean: Callable[[str], str] = clean_text, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.clean = clean

    def process_formdata(self, valuelist: list[Any]) -> None:
        self.data = str(valuelist[0]) if valuelist and str(valuelist[0]).strip() else None
        if self.data is not None:
            self.data = self.clean(self.data)
