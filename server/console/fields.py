"""Form fields that read values as people type them, in the console's forms and in spreadsheets."""

import re
from io import BytesIO
from typing import Any

from django import forms
from django.core.exceptions import ValidationError

from catalogue.durations import format_duration
from catalogue.models import MAX_MET, MIN_MET
from core.image_process import encode_uploaded_photo
from core.images import MAX_PHOTO_BYTES, TOO_LARGE_MESSAGE, InvalidImageError


class MetField(forms.FloatField):
    widget = forms.TextInput(attrs={"inputmode": "decimal", "size": 6})

    def __init__(self, **kwargs: Any) -> None:
        message = f"Enter a number from {MIN_MET} to {MAX_MET}, such as 3.5."
        super().__init__(
            required=False,
            min_value=MIN_MET,
            max_value=MAX_MET,
            error_messages=dict.fromkeys(["invalid", "min_value", "max_value"], message),
            **kwargs,
        )

    def to_python(self, value: Any) -> Any:
        return super().to_python(str(value or "").strip().replace(",", "."))


class TimestampField(forms.Field):
    """A position in a video, typed as minutes:seconds and cleaned to seconds."""

    widget = forms.TextInput(attrs={"placeholder": "0:00", "size": 6})

    def prepare_value(self, value: Any) -> Any:
        return format_duration(value) if isinstance(value, int) else value

    def to_python(self, value: Any) -> int | None:
        text = str(value or "").strip()
        if not text:
            return None
        match = re.fullmatch(r"([0-9]{1,2}):([0-5][0-9])", text)
        if not match:
            raise ValidationError("Write it like 2:30.")
        return int(match[1]) * 60 + int(match[2])

    def has_changed(self, initial: Any, data: Any) -> bool:
        return (self.prepare_value(initial) or "") != (data or "").strip()


class PictureField(forms.FileField):
    widget = forms.FileInput(attrs={"accept": "image/jpeg,image/png,image/webp"})

    def clean(self, data: Any, initial: Any = None) -> BytesIO | None:
        """Returns the picture as a JPEG that is small enough to decode in an API worker."""
        upload = super().clean(data, initial)
        if not upload:
            return None
        if upload.size > MAX_PHOTO_BYTES:
            raise ValidationError(TOO_LARGE_MESSAGE)
        try:
            return BytesIO(encode_uploaded_photo(upload).full_jpeg)
        except InvalidImageError as error:
            raise ValidationError(str(error)) from error


class YesNoField(forms.NullBooleanField):
    """Two radio buttons, with neither selected until a coach answers."""

    widget = forms.RadioSelect(choices=[(True, "Yes"), (False, "No")])
