"""Generates the demo clinic's records, day by day, from a fixed random seed."""

from datetime import date, datetime, timedelta
from decimal import Decimal
from random import Random
from typing import Any
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.rules import insert_demo_rules
from dev.demo.sample_data import CLINICAL_NOTES, PATIENT_ORIGINS, PAYMENT_NOTES, SHORTCUTS
from vezne.activity.models import Action
from vezne.activity.service import build_event
from vezne.appointments.models import Appointment, AppointmentKind, AppointmentStatus
from vezne.base_model import get_current_time
from vezne.charges.models import Charge
from vezne.clinics.models import Clinic
from vezne.members.models import Member
from vezne.money import Currency, PaymentMethod
from vezne.patients.models import Patient
from vezne.shortcuts.models import Shortcut
from vezne.transactions.models import Transaction

HISTORY_DAYS = 760
FUTURE_DAYS = 21
DEPOSIT = Decimal("600.00")
# What a patient from these countries sends to cover DEPOSIT.
FOREIGN_DEPOSITS = {
    "GB": {"currency": Currency.GBP, "amount": Decimal("520.00"), "applied_amount": DEPOSIT},
    "US": {"currency": Currency.USD, "amount": Decimal("690.00"), "applied_amount": DEPOSIT},
}


class HistoryBuilder:
    def __init__(self, clinic: Clinic, members: list[Member]) -> None:
        self.clinic = clinic
        self.members = members
        self.random = Random(7)
        self.now = get_current_time()
        self.shortcuts = {shortcut.label: shortcut for shortcut in self.build_shortcuts()}
        self.patients: dict[str, Patient] = {}
        self.charges: list[Charge] = []
        self.appointments: list[Appointment] = []
        self.transactions: list[Transaction] = []

    async def insert_history(self, db_session: AsyncSession) -> None:
        today = self.clinic.get_today()
        for day_offset in range(-HISTORY_DAYS, FUTURE_DAYS):
            day = today + timedelta(days=day_offset)
            if day == today or day.isoweekday() != 7:
                self.add_working_day(day, has_surgery=day == today or self.random.random() < 0.45)
        first_event_time = min(patient.created_at for patient in self.patients.values())
        self.transactions += await insert_demo_rules(db_session, self.members[0], first_event_time)
        for records in (
            self.shortcuts.values(),
            self.patients.values(),
            self.charges,
            self.appointments,
            self.transactions,
        ):
            db_session.add_all(records)
            await db_session.flush()
        members_by_id = {member.id: member for member in self.members}
        logged_records: list[Patient | Appointment | Transaction] = [
            *self.patients.values(),
            *self.appointments,
            *self.transactions,
        ]
        for record in sorted(logged_records, key=lambda record: record.created_at):
            author = members_by_id[record.created_by] if record.created_by else None
            event = build_event(author, Action.CREATE, record)
            event.at = record.created_at
            db_session.add(event)

    def build_shortcuts(self) -> list[Shortcut]:
        return [
            Shortcut(
                clinic_id=self.clinic.id,
                id=uuid4(),
                label=label,
                type=transaction_type,
                amount=Decimal(f"{amount}.00"),
                currency=currency,
                payment_method=method,
                icon=icon,
                color=color,
                sort=index,
            )
            for index, (
                label,
                transaction_type,
                amount,
                currency,
                method,
                icon,
                color,
            ) in enumerate(SHORTCUTS)
        ]

    def build_common_fields(self, created_at: datetime) -> dict[str, Any]:
        return {
            "clinic_id": self.clinic.id,
            "id": uuid4(),
            "created_by": self.random.choices(self.members, weights=(1, 3, 2))[0].id,
            "created_at": created_at,
        }

    def add_working_day(self, day: date, *, has_surgery: bool) -> None:
        opening_time = self.clinic.get_day_start(day) + timedelta(hours=9)
        booking_time = opening_time - timedelta(days=FUTURE_DAYS, hours=self.random.uniform(0, 1))
        for hour_offset in self.random.sample((0, 1, 2, 7, 8), self.random.randint(2, 4)):
            start = opening_time + timedelta(hours=hour_offset)
            patient = self.choose_patient("TR", booking_time)
            self.add_appointment(AppointmentKind.CONSULTATION, patient, start, 45, booking_time)
            label = self.random.choice(("Consultation", "Consultation", "PRP session"))
            self.add_transaction(label, start + timedelta(minutes=48), patient)
        if has_surgery:
            self.add_surgery(opening_time + timedelta(hours=3), booking_time)
        if self.random.random() < 0.3:
            amount = Decimal(f"{self.random.randrange(600, 3200, 50)}.00")
            self.add_transaction(
                "Supplies", opening_time + timedelta(minutes=245), None, amount=amount
            )

    def add_surgery(self, start: datetime, booking_time: datetime) -> None:
        patient = self.choose_patient(self.random.choice(list(PATIENT_ORIGINS)[1:]), booking_time)
        shortcut = self.shortcuts["Hair transplant"]
        charge = Charge(
            **self.build_common_fields(booking_time),
            patient_id=patient.id,
            shortcut_id=shortcut.id,
            label=shortcut.label,
            amount=shortcut.amount + self.random.choice((0, 300, 600)),
            currency=shortcut.currency,
        )
        self.charges.append(charge)
        self.add_appointment(AppointmentKind.SURGERY, patient, start, 210, booking_time)
        self.add_transaction(
            shortcut.label,
            booking_time,
            patient,
            charge_id=charge.id,
            payment_method=PaymentMethod.TRANSFER,
            note="Deposit",
            **FOREIGN_DEPOSITS.get(str(patient.country), {"amount": DEPOSIT}),
        )
        self.add_transaction("Airport pickup", start - timedelta(minutes=155), patient)
        self.add_transaction(
            shortcut.label,
            start - timedelta(minutes=20),
            patient,
            charge_id=charge.id,
            amount=charge.amount - DEPOSIT,
        )
        self.add_transaction("Care kit", start + timedelta(minutes=222), patient)

    def choose_patient(self, country: str, created_at: datetime) -> Patient:
        phone_prefix, first_names, last_names = PATIENT_ORIGINS[country]
        names = [f"{first} {last}" for first in first_names.split() for last in last_names.split()]
        unused_names = [name for name in names if name not in self.patients]
        # Local patients return. A patient from abroad has one surgery.
        name = self.random.choice(names if country == "TR" else unused_names or names)
        if name not in self.patients:
            self.patients[name] = Patient(
                **self.build_common_fields(created_at),
                full_name=name,
                country=country,
                phone=f"{phone_prefix}{len(self.patients) + 1:04d}",
                email=f"patient{len(self.patients) + 1}@mail.example",
                birth_date=date(1965, 1, 1) + timedelta(days=self.random.randrange(13_000)),
                clinical_notes=self.random.choice(CLINICAL_NOTES),
                updated_at=created_at,
            )
            self.patients[name].update_search_text()
        self.patients[name].last_active_at = created_at
        return self.patients[name]

    def add_appointment(
        self,
        kind: AppointmentKind,
        patient: Patient,
        starts_at: datetime,
        duration_minutes: int,
        created_at: datetime,
    ) -> None:
        ends_at = starts_at + timedelta(minutes=duration_minutes)
        has_ended = ends_at < self.now
        appointment = Appointment(
            **self.build_common_fields(created_at),
            kind=kind,
            status=AppointmentStatus.COMPLETED if has_ended else AppointmentStatus.SCHEDULED,
            patient_id=patient.id,
            starts_at=starts_at,
            ends_at=ends_at,
            reminder_minutes=60,
        )
        self.appointments.append(appointment)

    def add_transaction(
        self, label: str, occurred_at: datetime, patient: Patient | None, **overrides: object
    ) -> None:
        if occurred_at > self.now:
            return
        shortcut = self.shortcuts[label]
        values = {
            **self.build_common_fields(occurred_at),
            "type": shortcut.type,
            "amount": shortcut.amount,
            "currency": shortcut.currency,
            "payment_method": shortcut.payment_method,
            "operation_label": label,
            "shortcut_id": shortcut.id,
            "patient_id": patient.id if patient else None,
            "note": self.random.choice(PAYMENT_NOTES),
            "occurred_at": occurred_at,
        }
        transaction = Transaction(**(values | overrides))
        transaction.update_derived_columns(self.clinic)
        self.transactions.append(transaction)
