"""A transaction's links to its patient, shortcut and charge."""

from sqlalchemy.ext.asyncio import AsyncSession

from vezne.charges.models import Charge
from vezne.errors import ErrorCode, InvalidInputError
from vezne.patches import FieldValues
from vezne.patients.links import resolve_patient_link
from vezne.records import find_record
from vezne.shortcuts.models import Shortcut


async def resolve_links(db_session: AsyncSession, values: FieldValues) -> FieldValues:
    """Return values without links to records that no longer exist: a payment is never refused
    because its patient, shortcut or charge was deleted while it waited in a phone's queue.
    """
    patient_id = await resolve_patient_link(db_session, values["patient_id"])
    shortcut = await find_record(db_session, Shortcut, values["shortcut_id"])
    charge = await find_record(db_session, Charge, values["charge_id"])
    values = values | {"patient_id": patient_id, "shortcut_id": shortcut.id if shortcut else None}
    if charge is None:
        return values | {"charge_id": None, "applied_amount": None}
    validate_charge_payment(charge, values)
    return values


def validate_charge_payment(charge: Charge, values: FieldValues) -> None:
    code = ErrorCode.INVALID_CHARGE_PAYMENT
    if values["patient_id"] != charge.patient_id:
        raise InvalidInputError("patient_id must be the charge's patient.", code, field="charge_id")
    if values["admin_only"]:
        raise InvalidInputError(
            "An admin_only transaction cannot pay a charge.", code, field="admin_only"
        )
    if (values["currency"] != charge.currency) != (values["applied_amount"] is not None):
        raise InvalidInputError(
            f"applied_amount is required exactly when currency is not {charge.currency}.",
            code,
            field="applied_amount",
        )
