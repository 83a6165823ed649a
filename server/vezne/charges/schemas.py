from datetime import datetime
from uuid import UUID

from pydantic import Field

from vezne.base_schema import Name, Note, RequestSchema, ResponseSchema
from vezne.money import Amount, Currency, Total
from vezne.pagination import PageParams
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
    payments: dict[str, Total] = Field(
        description="What each transaction covers, by transaction id. A refund is negative."
    )
    photo_count: int
    created_by: UUID
    created_at: datetime


class ChargeFilters(PageParams):
    patient_id: UUID | None = None
    balance_due: bool = Field(default=False, description="Only those with a positive balance.")
