import re
from datetime import UTC, datetime
from typing import Any

from django.core.validators import MaxLengthValidator
from rest_framework import serializers

# PostgreSQL cannot store NUL, and UTF-8 cannot encode a lone surrogate.
UNSTORABLE_CHARACTERS = re.compile(r"[\x00\ud800-\udfff]")
# The set of JavaScript's `trim`, so that the server accepts every title that the app accepts.
WHITESPACE = (
    "\t\n\v\f\r \u00a0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a"
    "\u2028\u2029\u202f\u205f\u3000\ufeff"
)
# The years 2000 to 2100 in any time zone from UTC+14 to UTC-12.
MIN_DEADLINE = datetime(1999, 12, 31, 10, tzinfo=UTC)
MAX_DEADLINE = datetime(2101, 1, 1, 12, tzinfo=UTC)


class TextField(serializers.CharField):
    """User text. Characters that cannot be stored are dropped, so that the rest is kept."""

    def __init__(self, *, max_length: int, **kwargs: Any) -> None:
        super().__init__(max_length=max_length, **kwargs)
        # The other validators of CharField scan for the characters that are dropped below.
        self.validators = [MaxLengthValidator(max_length)]

    def to_internal_value(self, data: object) -> str:
        if not isinstance(data, str):
            self.fail("invalid")
        text = UNSTORABLE_CHARACTERS.sub("", data)
        if self.trim_whitespace:
            text = text.strip(WHITESPACE)
        if not text and not self.allow_blank:
            self.fail("blank")
        return text

    def run_validation(self, data: object = serializers.empty) -> Any:
        # Skips the blank check of CharField, which uses Python's definition of whitespace.
        return serializers.Field.run_validation(self, data)


class EnumField(serializers.ChoiceField):
    """A choice whose error omits the input, because rejection details are stored."""

    default_error_messages = {"invalid_choice": "Not a valid choice."}


class TimestampField(serializers.DateTimeField):
    # A fixed time zone avoids a lookup of the active one for each value.
    timezone = UTC


def validate_deadline(deadline: datetime) -> None:
    if not MIN_DEADLINE <= deadline < MAX_DEADLINE:
        raise serializers.ValidationError("The year must be between 2000 and 2100.")
