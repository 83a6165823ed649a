"""The records that photos belong to, and what their rules mean for a photo."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from vezne.appointments.models import Appointment
from vezne.auth.permissions import require_author_or_admin
from vezne.base_model import ClinicRecord
from vezne.charges.models import Charge
from vezne.errors import NotFoundError
from vezne.members.models import Member
from vezne.patients.models import Patient
from vezne.photos.models import Photo, PhotoOwnerType
from vezne.records import find_record, get_record
from vezne.transactions.models import Transaction

OWNER_MODELS: dict[PhotoOwnerType, type[ClinicRecord]] = {
    PhotoOwnerType.PATIENT: Patient,
    PhotoOwnerType.TRANSACTION: Transaction,
    PhotoOwnerType.APPOINTMENT: Appointment,
    PhotoOwnerType.CHARGE: Charge,
}


async def require_editable_owner(
    db_session: AsyncSession, actor: Member, owner_type: PhotoOwnerType, owner_id: UUID
) -> None:
    owner = await find_record(db_session, OWNER_MODELS[owner_type], owner_id)
    if owner is None or (isinstance(owner, Transaction) and owner.deleted_at is not None):
        raise NotFoundError(f"The {owner_type} {owner_id} does not exist.", field="owner_id")
    if isinstance(owner, Transaction):
        require_author_or_admin(actor, owner.created_by)


async def has_admin_only_owner(db_session: AsyncSession, photo: Photo) -> bool:
    if photo.owner_type is not PhotoOwnerType.TRANSACTION:
        return False
    return (await get_record(db_session, Transaction, photo.owner_id)).admin_only
