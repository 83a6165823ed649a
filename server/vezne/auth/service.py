"""Sign-in with an e-mailed code."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vezne.auth.codes import consume_code
from vezne.auth.schemas import CodeVerification, TokenPair
from vezne.auth.sessions import start_session
from vezne.clinics.models import Clinic
from vezne.errors import ClinicChoice, ConflictError, ErrorCode, UnauthorizedError
from vezne.members.models import Member
from vezne.records import get_record
from vezne.resources import Resources


async def resolve_membership(
    routing_session: AsyncSession, email: str, clinic_id: UUID | None
) -> tuple[UUID, UUID]:
    """Return the clinic id and the member id of the single active membership of email."""
    query = (
        select(Member.clinic_id, Member.id, Member.active, Clinic.name)
        .join(Member.clinic)
        .where(Member.email == email)
        .order_by(Clinic.name)
    )
    if clinic_id is not None:
        query = query.where(Member.clinic_id == clinic_id)
    memberships = (await routing_session.execute(query)).all()
    active_memberships = [membership for membership in memberships if membership.active]
    if not memberships:
        raise UnauthorizedError("No member has this email.", ErrorCode.ACCOUNT_NOT_FOUND)
    if not active_memberships:
        raise UnauthorizedError("The member is deactivated.", ErrorCode.MEMBER_DEACTIVATED)
    if len(active_memberships) > 1:
        raise ConflictError(
            "email belongs to several clinics. Repeat the request with clinic_id.",
            ErrorCode.CLINIC_SELECTION_REQUIRED,
            clinics=[ClinicChoice(id=row.clinic_id, name=row.name) for row in active_memberships],
        )
    return active_memberships[0].clinic_id, active_memberships[0].id


async def sign_in_with_code(resources: Resources, body: CodeVerification) -> TokenPair:
    async with consume_code(resources, body.email, body.code) as routing_session:
        clinic_id, member_id = await resolve_membership(routing_session, body.email, body.clinic_id)
        async with resources.database.begin_for_clinic(clinic_id) as db_session:
            member = await get_record(db_session, Member, member_id)
            return await start_session(db_session, resources.secret_key, member, body.device_name)
