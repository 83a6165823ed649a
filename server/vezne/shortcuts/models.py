from decimal import Decimal
from enum import StrEnum, auto

from sqlalchemy.orm import Mapped

from vezne.base_model import ClinicRecord
from vezne.money import Currency, PaymentMethod, TransactionType


class ShortcutIcon(StrEnum):
    STETHOSCOPE = auto()
    SCISSORS = auto()
    SYRINGE = auto()
    SPARKLES = auto()
    PILL = auto()
    HEART = auto()
    SMILE = auto()
    EYE = auto()
    BANDAGE = auto()
    MICROSCOPE = auto()
    PACKAGE = auto()
    PLANE = auto()
    CAR = auto()
    BED = auto()
    COFFEE = auto()
    WRENCH = auto()
    MEGAPHONE = auto()
    RECEIPT = auto()


class ShortcutColor(StrEnum):
    BLUE = auto()
    VIOLET = auto()
    PINK = auto()
    RED = auto()
    AMBER = auto()
    GREEN = auto()
    TEAL = auto()
    SLATE = auto()


class Shortcut(ClinicRecord):
    __tablename__ = "shortcuts"

    label: Mapped[str]
    type: Mapped[TransactionType]
    amount: Mapped[Decimal]
    currency: Mapped[Currency]
    payment_method: Mapped[PaymentMethod]
    icon: Mapped[ShortcutIcon]
    color: Mapped[ShortcutColor]
    sort: Mapped[int]
