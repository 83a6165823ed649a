from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession
from webauthn.helpers.structs import AuthenticationCredential

from vezne.auth.schemas import TokenPair
from vezne.auth.sessions import start_session
from vezne.base_model import get_current_time
from vezne.base_schema import Instant
from vezne.clinics.service import lock_clinic
from vezne.database import Database
from vezne.errors import ErrorCode, UnauthorizedError
from vezne.members.models import Member
from vezne.pagination import Keyset, Page, PageParams, fetch_page
from vezne.passkeys import ceremonies
from vezne.passkeys.ceremonies import InvalidPasskeyError
from vezne.passkeys.challenges import consume_challenge, create_challenge
from vezne.passkeys.models import Passkey
from vezne.passkeys.schemas import PasskeyCreate, PasskeyRead, PasskeyVerification, WebAuthnJson
from vezne.records import get_record, insert_record
from vezne.resources import Resources
from vezne.settings import Settings

# The WebAuthn standard's limit, which py_webauthn does not enforce.
MAX_CREDENTIAL_ID_BYTES = 1023
INVALID_CHALLENGE_MESSAGE = "The challenge in credential is unknown, used or expired."

OLDEST_FIRST = Keyset((Passkey.created_at, Passkey.id), TypeAdapter(tuple[Instant, UUID]))


async def list_passkeys(
    db_session: AsyncSession, actor: Member, params: PageParams
) -> Page[PasskeyRead]:
    query = select(Passkey).where(Passkey.member_id == actor.id)
    return await fetch_page(db_session, query, OLDEST_FIRST, params, PasskeyRead)


async def delete_passkey(db_session: AsyncSession, actor: Member, passkey_id: UUID) -> None:
    """Delete one of actor's own passkeys. Any other passkey_id has no effect."""
    await db_session.execute(
        delete(Passkey).where(Passkey.id == passkey_id, Passkey.member_id == actor.id)
    )


async def create_registration_options(resources: Resources, member: Member) -> WebAuthnJson:
    challenge = await create_challenge(resources.database, member.auth_subject)
    async with resources.database.begin_for_clinic(member.clinic_id) as db_session:
        credential_ids = await db_session.scalars(
            select(Passkey.credential_id).where(Passkey.member_id == member.id)
        )
        return ceremonies.build_registration_options(
            resources.settings, challenge, member, credential_ids.all()
        )


async def consume_registration_challenge(
    database: Database, member: Member, credential: WebAuthnJson
) -> bytes | None:
    """Return the challenge that credential answers, or None unless it was valid for member."""
    challenge = ceremonies.read_challenge(ceremonies.parse_registration(credential))
    return challenge if await consume_challenge(database, challenge, member.auth_subject) else None


async def create_passkey(
    db_session: AsyncSession,
    settings: Settings,
    actor: Member,
    body: PasskeyCreate,
    challenge: bytes | None,
) -> Passkey:
    if challenge is None:
        raise InvalidPasskeyError(INVALID_CHALLENGE_MESSAGE)
    registration = ceremonies.verify_registration(settings, body.credential, challenge)
    if len(registration.credential_id) > MAX_CREDENTIAL_ID_BYTES:
        raise InvalidPasskeyError(f"The credential id exceeds {MAX_CREDENTIAL_ID_BYTES} bytes.")
    passkey = Passkey(
        clinic_id=actor.clinic_id,
        id=body.id,
        member_id=actor.id,
        name=body.name,
        credential_id=registration.credential_id,
        public_key=registration.credential_public_key,
        sign_count=registration.sign_count,
    )
    await insert_record(db_session, passkey)
    return passkey


async def resolve_passkey(
    database: Database, assertion: AuthenticationCredential
) -> tuple[UUID, UUID]:
    """Return the clinic id and the id of the passkey that assertion names."""
    async with database.begin_routing() as routing_session:
        candidates = await routing_session.execute(
            select(Passkey.clinic_id, Passkey.id, Member.auth_subject)
            .join_from(Passkey, Member)
            .where(Passkey.credential_id == assertion.raw_id)
        )
        # A client chooses its credential id, so the id is unique only within a clinic.
        for clinic_id, passkey_id, auth_subject in candidates:
            if auth_subject.encode() == assertion.response.user_handle:
                return clinic_id, passkey_id
    raise InvalidPasskeyError("No passkey has the id and the user handle of credential.")


async def sign_in_with_passkey(resources: Resources, body: PasskeyVerification) -> TokenPair:
    assertion = ceremonies.parse_assertion(body.credential)
    challenge = ceremonies.read_challenge(assertion)
    if not await consume_challenge(resources.database, challenge, auth_subject=None):
        raise InvalidPasskeyError(INVALID_CHALLENGE_MESSAGE)
    clinic_id, passkey_id = await resolve_passkey(resources.database, assertion)
    async with resources.database.begin_for_clinic(clinic_id) as db_session:
        await lock_clinic(db_session, clinic_id)
        passkey = await get_record(db_session, Passkey, passkey_id)
        sign_count = ceremonies.verify_assertion(resources.settings, assertion, challenge, passkey)
        member = await get_record(db_session, Member, passkey.member_id)
        if not member.active:
            raise UnauthorizedError("The member is deactivated.", ErrorCode.MEMBER_DEACTIVATED)
        passkey.sign_count = sign_count
        passkey.last_used_at = get_current_time()
        return await start_session(db_session, resources.secret_key, member, body.device_name)
