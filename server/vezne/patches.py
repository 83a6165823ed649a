"""PATCH semantics: partial updates with per-field conflict detection."""

from collections.abc import Sequence
from typing import Any

from pydantic import BaseModel

from vezne.errors import ConflictError, ErrorCode

# The default of a PATCH field that may be omitted. Whether it accepts null depends on its type.
OMITTED: Any = None

FieldValues = dict[str, Any]


def get_changes(patch: BaseModel) -> FieldValues:
    return patch.model_dump(exclude_unset=True, exclude={"expected_values"})


def require_no_conflict(
    record: object,
    patch: BaseModel,
    response_schema: type[BaseModel],
    field_group: Sequence[str] = (),
) -> None:
    """Raise ConflictError if a stored value differs from both its expected and its new value.

    The fields in field_group are compared together, as one value.
    """
    changes = get_changes(patch)
    expected_values = patch.model_dump(exclude_unset=True).get("expected_values") or {}
    new_values = expected_values | changes

    def has_conflict(field: str) -> bool:
        compared_fields = field_group if field in field_group else [field]
        stored = {
            name: getattr(record, name) for name in compared_fields if name in expected_values
        }
        is_expected = all(value == expected_values[name] for name, value in stored.items())
        is_new = all(value == new_values[name] for name, value in stored.items())
        return not is_expected and not is_new

    conflicting_fields = [field for field in changes if has_conflict(field)]
    if conflicting_fields:
        raise ConflictError(
            f"Stored values differ from expected_values: {', '.join(conflicting_fields)}.",
            ErrorCode.EDIT_CONFLICT,
            conflicting_fields=conflicting_fields,
            current_record=response_schema.model_validate(record).model_dump(mode="json"),
        )


def apply_changes(record: object, changes: FieldValues) -> FieldValues:
    """Assign changes to record and return the previous value of each field that changed."""
    previous_values = {}
    for field, value in changes.items():
        if getattr(record, field) != value:
            previous_values[field] = getattr(record, field)
            setattr(record, field, value)
    return previous_values
