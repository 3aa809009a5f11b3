"""The base model and the field types of the wire format."""

from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

from pritchel.clock import truncate_to_milliseconds

MAX_SHORT_TEXT_LENGTH = 200
MAX_NOTES_LENGTH = 10_000


class Schema(BaseModel):
    """camelCase on the wire and snake_case in Python. Unknown fields are ignored, because phones update late."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


def format_instant(instant: datetime) -> str:
    """Format in UTC with exactly three fraction digits, so that instants sort as text."""
    return instant.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def _normalize_instant(instant: datetime) -> datetime:
    return truncate_to_milliseconds(instant.astimezone(UTC))


def _reject_nul(text: str) -> str:
    if "\x00" in text:
        raise ValueError("must not contain the NUL character")
    return text


Instant = Annotated[
    AwareDatetime,
    Field(ge=datetime(1900, 1, 1, tzinfo=UTC), lt=datetime(3000, 1, 1, tzinfo=UTC)),
    AfterValidator(_normalize_instant),
    PlainSerializer(format_instant, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
CalendarDate = Annotated[
    date, Field(ge=date(1900, 1, 1), lt=date(3000, 1, 1)), WithJsonSchema({"type": "string", "format": "date"})
]
TimeOfDay = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]

# PostgreSQL cannot store NUL in text, so every free-text field carries this validator.
NO_NUL = AfterValidator(_reject_nul)
ShortText = Annotated[str, StringConstraints(max_length=MAX_SHORT_TEXT_LENGTH), NO_NUL]
Name = Annotated[str, StringConstraints(max_length=MAX_SHORT_TEXT_LENGTH, pattern=r"\S"), NO_NUL]
Notes = Annotated[str, StringConstraints(max_length=MAX_NOTES_LENGTH), NO_NUL]
