"""The filtered, paginated list of appointments."""

from datetime import UTC, timedelta
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vezne.appointments.models import MAX_DURATION_HOURS, Appointment
from vezne.appointments.schemas import AppointmentFilters, AppointmentRead
from vezne.base_schema import Instant
from vezne.clinics.models import Clinic
from vezne.pagination import Keyset, Page, fetch_page

EARLIEST_FIRST = Keyset((Appointment.starts_at, Appointment.id), TypeAdapter(tuple[Instant, UUID]))


async def list_appointments(
    db_session: AsyncSession, clinic: Clinic, filters: AppointmentFilters
) -> Page[AppointmentRead]:
    query = select(Appointment)
    if filters.patient_id is not None:
        query = query.where(Appointment.patient_id == filters.patient_id)
    if filters.start_date is not None:
        # In UTC, because subtraction in the clinic's zone is an hour off across a clock change.
        range_start = clinic.get_day_start(filters.start_date).astimezone(UTC)
        query = query.where(
            Appointment.ends_at > range_start,
            # Implied by the duration limit. It gives the index scan on starts_at a lower bound.
            Appointment.starts_at > range_start - timedelta(hours=MAX_DURATION_HOURS),
        )
    if filters.end_date is not None:
        range_end = clinic.get_day_start(filters.end_date + timedelta(days=1))
        query = query.where(Appointment.starts_at < range_end)
    return await fetch_page(db_session, query, EARLIEST_FIRST, filters, AppointmentRead)
