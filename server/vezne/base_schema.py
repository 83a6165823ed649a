"""Base classes and field types for the Pydantic schemas. Input limits are declared here."""

from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    EmailStr,
    Field,
    StringConstraints,
)


class RequestSchema(BaseModel):
    model_config = ConfigDict(extra="forbid")


class ResponseSchema(BaseModel):
    model_config = ConfigDict(
        from_attributes=True, json_schema_serialization_defaults_required=True
    )


def reject_null_character(value: str) -> str:
    if "\x00" in value:
        raise ValueError("text must not contain U+0000")
    return value


# PostgreSQL cannot store U+0000. Pydantic itself refuses unpaired surrogates.
Storable = AfterValidator(reject_null_character)

Name = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=200), Storable
]
Phone = Annotated[str, StringConstraints(strip_whitespace=True, max_length=50), Storable]
Note = Annotated[str, StringConstraints(max_length=5_000), Storable]
ClinicalNotes = Annotated[str, StringConstraints(max_length=20_000), Storable]
SearchQuery = Annotated[str, StringConstraints(max_length=200), Storable]
Email = Annotated[EmailStr, AfterValidator(str.lower)]

# The bounds keep date arithmetic and time zone conversion from overflowing.
ClinicDate = Annotated[date, Field(ge=date(1900, 1, 1), le=date(2199, 12, 31))]
Instant = Annotated[
    AwareDatetime,
    Field(ge=datetime(2000, 1, 1, tzinfo=UTC), le=datetime(2199, 12, 31, tzinfo=UTC)),
    AfterValidator(lambda instant: instant.astimezone(UTC)),
]
