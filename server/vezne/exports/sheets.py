"""The query of each worksheet, by sheet key. A column's name is the key of its heading."""

from datetime import date
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Label, case, func, select
from sqlalchemy.orm import InstrumentedAttribute

from vezne.appointments.models import Appointment
from vezne.charges.models import Charge
from vezne.exports import selection
from vezne.exports.selection import RowQuery
from vezne.exports.texts import translate_text
from vezne.members.models import Locale, Member
from vezne.money import PaymentMethod, TransactionType
from vezne.patients.models import Patient
from vezne.transactions.models import Transaction


def select_author_name(author_id: InstrumentedAttribute[Any], locale: Locale) -> Label[str]:
    name = select(Member.name).where(Member.id == author_id).scalar_subquery()
    return case(
        (author_id.is_(None), translate_text("value.automatic", locale)),
        else_=func.coalesce(name, translate_text("value.former_member", locale)),
    ).label("author_name")


def build_transaction_query(transactions: RowQuery, locale: Locale) -> RowQuery:
    covered_amount = func.coalesce(Transaction.applied_amount, Transaction.amount)
    return transactions.with_only_columns(
        Transaction.occurred_at,
        Transaction.type,
        Transaction.operation_label,
        Transaction.amount,
        Transaction.currency,
        Transaction.payment_method,
        Transaction.patient_name.label("patient_name"),
        select_author_name(Transaction.created_by, locale),
        Transaction.note,
        Charge.label.label("charge_label"),
        case((Charge.id.is_not(None), covered_amount)).label("applied_amount"),
        Charge.currency.label("charge_currency"),
        Transaction.id,
    ).outerjoin_from(Transaction, Charge)


def sum_amounts(*conditions: ColumnElement[bool]) -> ColumnElement[Decimal]:
    return func.coalesce(func.sum(Transaction.amount).filter(*conditions), Decimal(0))


def build_summary_query(transactions: RowQuery) -> RowQuery:
    is_income = Transaction.type == TransactionType.INCOME
    is_expense = Transaction.type == TransactionType.EXPENSE

    def sum_net(*conditions: ColumnElement[bool]) -> ColumnElement[Decimal]:
        return sum_amounts(is_income, *conditions) - sum_amounts(is_expense, *conditions)

    return (
        transactions.with_only_columns(
            Transaction.currency,
            sum_amounts(is_income).label("income"),
            sum_amounts(is_expense).label("expense"),
            sum_net().label("net"),
            *(
                sum_net(Transaction.payment_method == method).label(f"{method}_net")
                for method in PaymentMethod
            ),
            func.count().label("transaction_count"),
        )
        .group_by(Transaction.currency)
        .order_by(None)
        .order_by(Transaction.currency)
    )


def build_period_queries(locale: Locale, start_date: date, end_date: date) -> dict[str, RowQuery]:
    transactions = selection.select_transactions(patient_id=None).where(
        Transaction.local_date.between(start_date, end_date)
    )
    return {
        "transactions": build_transaction_query(transactions, locale),
        "summary": build_summary_query(transactions),
    }


def build_archive_queries(locale: Locale, patient_id: UUID | None) -> dict[str, RowQuery]:
    patients = selection.select_patients(patient_id).with_only_columns(
        Patient.full_name.label("patient_name"),
        Patient.phone,
        Patient.email,
        Patient.country,
        Patient.birth_date,
        Patient.clinical_notes,
        Patient.created_at,
        Patient.id,
    )
    appointments = selection.select_appointments(patient_id).with_only_columns(
        Appointment.starts_at,
        Appointment.ends_at,
        Appointment.kind,
        Appointment.status,
        Appointment.patient_name.label("patient_name"),
        select_author_name(Appointment.created_by, locale),
        Appointment.note,
        Appointment.id,
    )
    charges = selection.select_charges(patient_id).with_only_columns(
        Charge.created_at,
        Patient.full_name.label("patient_name"),
        Charge.label.label("charge_label"),
        Charge.amount,
        Charge.paid_amount.label("paid_amount"),
        (Charge.amount - Charge.paid_amount).label("balance"),
        Charge.currency,
        select_author_name(Charge.created_by, locale),
        Charge.note,
        Charge.id,
    )
    return {
        "patients": patients,
        "transactions": build_transaction_query(selection.select_transactions(patient_id), locale),
        "appointments": appointments,
        "charges": charges.join_from(Charge, Patient),
    }
