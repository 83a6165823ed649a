from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from vezne.base_model import get_current_time
from vezne.patients.models import Patient


async def resolve_patient_link(db_session: AsyncSession, patient_id: UUID | None) -> UUID | None:
    """Set the patient's last_active_at and return patient_id, or None if it does not exist."""
    if patient_id is None:
        return None
    return await db_session.scalar(
        update(Patient)
        .where(Patient.id == patient_id)
        .values(last_active_at=get_current_time())
        .returning(Patient.id)
    )
