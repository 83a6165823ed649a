from uuid import UUID

from vezne.clinics.models import Clinic, ClinicStatus
from vezne.errors import ErrorCode, ForbiddenError
from vezne.members.models import Member


def require_admin(actor: Member) -> None:
    if not actor.is_admin:
        raise ForbiddenError("This operation requires the admin role.")


def require_author_or_admin(actor: Member, author_id: UUID | None) -> None:
    if not actor.is_admin and actor.id != author_id:
        raise ForbiddenError("This operation requires the record's author or the admin role.")


def require_writable_clinic(clinic: Clinic) -> None:
    if clinic.status is ClinicStatus.READ_ONLY:
        raise ForbiddenError("The clinic's trial has ended.", ErrorCode.CLINIC_READ_ONLY)
