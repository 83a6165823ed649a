from typing import Annotated
from uuid import UUID

from pydantic import Field

from vezne.base_schema import Name, RequestSchema, ResponseSchema
from vezne.money import Amount, Currency, PaymentMethod, Total, TransactionType
from vezne.patches import OMITTED
from vezne.shortcuts.models import ShortcutColor, ShortcutIcon

SortIndex = Annotated[int, Field(ge=0, le=1_000_000)]


class ShortcutCreate(RequestSchema):
    id: UUID
    label: Name
    type: TransactionType
    amount: Amount
    currency: Currency
    payment_method: PaymentMethod = PaymentMethod.CASH
    icon: ShortcutIcon = ShortcutIcon.STETHOSCOPE
    color: ShortcutColor = ShortcutColor.BLUE
    sort: SortIndex | None = Field(default=None, description="Defaults to the last position.")


class ShortcutFields(RequestSchema):
    label: Name = OMITTED
    type: TransactionType = OMITTED
    amount: Amount = OMITTED
    currency: Currency = OMITTED
    payment_method: PaymentMethod = OMITTED
    icon: ShortcutIcon = OMITTED
    color: ShortcutColor = OMITTED
    sort: SortIndex = OMITTED


class ShortcutPatch(ShortcutFields):
    expected_values: ShortcutFields | None = None


class ShortcutOrder(RequestSchema):
    shortcut_ids: list[UUID] = Field(
        description="Unknown ids are ignored. Shortcuts that are not listed move to the end."
    )


class ShortcutRead(ResponseSchema):
    id: UUID
    label: str
    type: TransactionType
    amount: Total
    currency: Currency
    payment_method: PaymentMethod
    icon: ShortcutIcon
    color: ShortcutColor
    sort: int
