from datetime import timedelta
from uuid import UUID

from asyncpg import InvalidParameterValueError
from sqlalchemy import Date, cast, func, select, update
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession

from vezne.activity.models import Action
from vezne.activity.service import record_activity
from vezne.auth.codes import consume_code
from vezne.auth.schemas import TokenPair
from vezne.auth.sessions import start_session
from vezne.base_model import get_current_time
from vezne.clinics.models import Clinic, ClinicStatus
from vezne.clinics.schemas import ClinicPatch, ClinicRead, ClinicRegistration
from vezne.errors import ConflictError, InvalidInputError, NotFoundError
from vezne.members.models import Member, MemberRole
from vezne.members.service import insert_member
from vezne.patches import apply_changes, get_changes, require_no_conflict
from vezne.resources import Resources
from vezne.transactions.models import Transaction

TRIAL_DURATION = timedelta(days=14)


async def lock_clinic(db_session: AsyncSession, clinic_id: UUID) -> Clinic:
    """Take the lock that serializes a clinic's writes. Requests take it in begin_write."""
    clinic = await db_session.get(Clinic, clinic_id, with_for_update={"key_share": True})
    if clinic is None:
        raise NotFoundError(f"Clinic {clinic_id} does not exist.")
    return clinic


async def register_clinic(resources: Resources, body: ClinicRegistration) -> TokenPair:
    """Create the clinic and sign its administrator in. A repeat only signs in."""
    async with (
        consume_code(resources, body.email, body.code, registration_id=str(body.id)),
        resources.database.begin_for_clinic(body.id) as db_session,
    ):
        if await db_session.get(Clinic, body.id) is None:
            admin = await create_clinic(db_session, body)
        else:
            admin = await get_registered_admin(db_session, body)
        return await start_session(db_session, resources.secret_key, admin, body.device_name)


async def create_clinic(db_session: AsyncSession, body: ClinicRegistration) -> Member:
    """Insert the clinic and return its first administrator."""
    clinic = Clinic(
        id=body.id,
        name=body.name,
        default_currency=body.default_currency,
        trial_ends_at=get_current_time() + TRIAL_DURATION,
    )
    admin = Member(
        clinic=clinic,
        name=body.admin_name,
        email=body.email,
        role=MemberRole.ADMIN,
        locale=body.locale,
        has_signed_in=True,
    )
    await insert_member(db_session, admin)
    await record_activity(db_session, admin, Action.CREATE, clinic)
    return admin


async def get_registered_admin(db_session: AsyncSession, body: ClinicRegistration) -> Member:
    member = await db_session.scalar(select(Member).where(Member.email == body.email))
    if member is None or not member.is_admin or not member.active:
        raise ConflictError(f"Clinic {body.id} already exists.")
    return member


async def update_clinic(db_session: AsyncSession, actor: Member, patch: ClinicPatch) -> Clinic:
    clinic = actor.clinic
    require_no_conflict(
        clinic, patch, ClinicRead, field_group=("default_currency", "enabled_currencies")
    )
    previous_values = apply_changes(clinic, get_changes(patch))
    if clinic.default_currency not in clinic.enabled_currencies:
        raise InvalidInputError(
            f"default_currency {clinic.default_currency} is not in enabled_currencies.",
            field="default_currency",
        )
    await record_activity(db_session, actor, Action.UPDATE, clinic, previous_values)
    if "time_zone" in previous_values:
        await recompute_local_dates(db_session, clinic.time_zone)
    return clinic


async def recompute_local_dates(db_session: AsyncSession, time_zone: str) -> None:
    # The session setting is used because AT TIME ZONE reads "CET" as an offset without DST.
    try:
        await db_session.execute(select(func.set_config("TimeZone", time_zone, True)))
    except DBAPIError as error:
        # PostgreSQL has its own time zone database, which may be older than Python's.
        if isinstance(error.driver_exception, InvalidParameterValueError):
            raise InvalidInputError(
                f"PostgreSQL does not know time_zone {time_zone}.", field="time_zone"
            ) from error
        raise
    local_date = cast(Transaction.occurred_at, Date)
    await db_session.execute(
        update(Transaction)
        .where(Transaction.local_date != local_date)
        .values(local_date=local_date),
        execution_options={"synchronize_session": False},
    )


async def activate_clinic(db_session: AsyncSession, clinic: Clinic) -> None:
    if clinic.status is not ClinicStatus.ACTIVE:
        previous_values = {"status": clinic.status}
        clinic.stored_status = ClinicStatus.ACTIVE
        await record_activity(db_session, None, Action.UPDATE, clinic, previous_values)


async def extend_trial(db_session: AsyncSession, clinic: Clinic, duration: timedelta) -> None:
    """Add duration to the trial's end, or to the current time if the trial has ended."""
    if clinic.status is ClinicStatus.ACTIVE:
        raise InvalidInputError(f"Clinic {clinic.id} is active and has no trial to extend.")
    trial_ends_at = max(clinic.trial_ends_at, get_current_time()) + duration
    previous_values = apply_changes(clinic, {"trial_ends_at": trial_ends_at})
    await record_activity(db_session, None, Action.UPDATE, clinic, previous_values)
