"""The demo clinic's fixed costs."""

from datetime import datetime
from decimal import Decimal

from sqlalchemy.ext.asyncio import AsyncSession

from vezne.activity.models import Action
from vezne.activity.service import build_event
from vezne.members.models import Member
from vezne.money import Currency, PaymentMethod, TransactionType
from vezne.records import insert_record
from vezne.recurring_rules.generation import build_transaction, claim_due_dates
from vezne.recurring_rules.models import Frequency, RecurringRule
from vezne.transactions.models import Transaction

# label, amount, currency, payment method, frequency, day of period
RULES = (
    ("Rent", "18000.00", Currency.TRY, PaymentMethod.TRANSFER, Frequency.MONTHLY, 25),
    ("Salary, Elif", "1450.00", Currency.EUR, PaymentMethod.TRANSFER, Frequency.MONTHLY, 5),
    ("Salary, Can", "1300.00", Currency.EUR, PaymentMethod.TRANSFER, Frequency.MONTHLY, 5),
    ("Cleaning", "950.00", Currency.TRY, PaymentMethod.CASH, Frequency.WEEKLY, 6),
    ("Insurance", "1800.00", Currency.EUR, PaymentMethod.CARD, Frequency.YEARLY, 28),
)


async def insert_demo_rules(
    db_session: AsyncSession, admin: Member, created_at: datetime
) -> list[Transaction]:
    """Insert and log the rules. Return their past transactions for the caller to insert and log."""
    clinic = admin.clinic
    transactions = []
    for label, amount, currency, payment_method, frequency, day_of_period in RULES:
        rule = RecurringRule(
            clinic_id=clinic.id,
            label=label,
            type=TransactionType.EXPENSE,
            amount=Decimal(amount),
            currency=currency,
            payment_method=payment_method,
            frequency=frequency,
            day_of_period=day_of_period,
            start_date=clinic.get_local_date(clinic.created_at),
            # Assistants count the drawer, so they see what is paid from it.
            admin_only=payment_method is not PaymentMethod.CASH,
            created_at=created_at,
        )
        await insert_record(db_session, rule)
        event = build_event(admin, Action.CREATE, rule)
        event.at = created_at
        db_session.add(event)
        for due_date in await claim_due_dates(db_session, rule, clinic.get_today()):
            transaction = build_transaction(clinic, rule, due_date)
            transaction.created_at = clinic.get_day_start(due_date)
            transactions.append(transaction)
    return transactions
