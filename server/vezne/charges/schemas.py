from datetime import datetime
from uuid import UUID

from vezne.base_schema import Name, Note, RequestSchema, ResponseSchema
from vezne.money import Amount, Currency, Total
from vezne.patches import OMITTED


class ChargeCreate(RequestSchema):
    id: UUID
    patient_id: UUID
    label: Name
    amount: Amount
    currency: Currency
    shortcut_id: UUID | None = None
    note: Note | None = None


class ChargeFields(RequestSchema):
    label: Name = OMITTED
    amount: Amount = OMITTED
    note: Note | None = OMITTED


class ChargePatch(ChargeFields):
    expected_values: ChargeFields | None = None


class ChargeRead(ResponseSchema):
    id: UUID
    patient_id: UUID
    label: str
    amount: Total
    currency: Currency
    shortcut_id: UUID | None
    note: str | None
    paid_amount: Total
    balance: Total
    photo_count: int
    created_by: UUID
    created_at: datetime
