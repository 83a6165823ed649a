"""Currencies and amounts. An amount is a Decimal in Python and a decimal string in JSON."""

import re
from decimal import Decimal
from enum import StrEnum, auto
from typing import Annotated

from pydantic import BeforeValidator, PlainSerializer, WithJsonSchema
from pydantic_core import PydanticCustomError

AMOUNT_PATTERN = r"^[0-9]{1,10}(\.[0-9]{1,2})?$"


class Currency(StrEnum):
    TRY = "TRY"
    EUR = "EUR"
    USD = "USD"
    GBP = "GBP"


class TransactionType(StrEnum):
    INCOME = auto()
    EXPENSE = auto()


class PaymentMethod(StrEnum):
    CASH = auto()
    CARD = auto()
    TRANSFER = auto()


def parse_amount(value: object) -> Decimal:
    """Parse without rounding. A JSON number is refused because it was parsed as a float."""
    if isinstance(value, str | Decimal) and re.fullmatch(AMOUNT_PATTERN, str(value)):
        amount = Decimal(value).quantize(Decimal("0.01"))
        if amount > 0:
            return amount
    raise PydanticCustomError(
        "amount",
        "Input should be a decimal string from 0.01 to {limit} with at most 2 decimals",
        {"limit": "9999999999.99"},
    )


def format_amount(amount: Decimal) -> str:
    return f"{amount:.2f}"


# A computed value in a response. It can be zero or negative.
Total = Annotated[Decimal, PlainSerializer(format_amount, return_type=str, when_used="json")]

Amount = Annotated[
    Total,
    BeforeValidator(parse_amount),
    WithJsonSchema({"type": "string", "pattern": AMOUNT_PATTERN}),
]
