"""One-time codes that prove control of an e-mail address."""

import hashlib
import hmac
import secrets
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta

from sqlalchemy import ColumnElement, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from vezne.auth.models import SignInCode
from vezne.base_model import get_current_time
from vezne.errors import ErrorCode, RateLimitError, UnauthorizedError, UnavailableError
from vezne.mail.templates import build_code_mail
from vezne.members.models import Locale
from vezne.resources import Resources

CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILURES_PER_CODE = 5
MAX_FAILURES_PER_ADDRESS = 20
FAILURE_WINDOW = timedelta(days=1)
ADDRESS_REQUEST_WINDOW = timedelta(minutes=15)
IP_REQUEST_WINDOW = timedelta(hours=1)


def hash_value(resources: Resources, value: str) -> str:
    """Hash with SECRET_KEY, so that a database dump cannot be searched for 6-digit codes."""
    return hmac.new(resources.secret_key.encode(), value.encode(), hashlib.sha256).hexdigest()


def is_created_within(window: timedelta) -> ColumnElement[bool]:
    return SignInCode.created_at > get_current_time() - window


async def acquire_advisory_lock(db_session: AsyncSession, key: str) -> None:
    await db_session.execute(select(func.pg_advisory_xact_lock(func.hashtext(key))))


async def check_request_rate(
    db_session: AsyncSession, condition: ColumnElement[bool], window: timedelta, limit: int
) -> None:
    result = await db_session.execute(
        select(func.count()).where(condition, is_created_within(window))
    )
    if result.scalar_one() >= limit:
        minutes = window // timedelta(minutes=1)
        raise RateLimitError(f"More than {limit} code requests in {minutes} minutes.", limit=limit)


async def send_code(resources: Resources, email: str, locale: Locale, client_ip: str) -> None:
    """Mail a new code to email, member or not. It replaces the address's earlier codes."""
    settings = resources.settings
    code = f"{secrets.randbelow(1_000_000):06d}"
    sign_in_code = SignInCode(
        email_hash=hash_value(resources, email),
        client_ip_hash=hash_value(resources, client_ip),
        code_hash=hash_value(resources, f"{email}:{code}"),
    )
    async with resources.database.begin_routing() as db_session:
        await acquire_advisory_lock(db_session, sign_in_code.client_ip_hash)
        await acquire_advisory_lock(db_session, sign_in_code.email_hash)
        await check_request_rate(
            db_session,
            SignInCode.email_hash == sign_in_code.email_hash,
            ADDRESS_REQUEST_WINDOW,
            settings.code_requests_per_address,
        )
        await check_request_rate(
            db_session,
            SignInCode.client_ip_hash == sign_in_code.client_ip_hash,
            IP_REQUEST_WINDOW,
            settings.code_requests_per_ip,
        )
        await db_session.execute(delete(SignInCode).where(~is_created_within(FAILURE_WINDOW)))
        db_session.add(sign_in_code)
    try:
        await resources.mailer.send(build_code_mail(email, locale, code))
    except UnavailableError:
        await delete_undelivered_code(resources, sign_in_code)
        raise


async def delete_undelivered_code(resources: Resources, sign_in_code: SignInCode) -> None:
    """Keep sign_in_code from replacing a delivered code and from counting as a request.

    A code with failed attempts stays, or an SMTP outage would allow unlimited attempts.
    """
    async with resources.database.begin_routing() as db_session:
        await acquire_advisory_lock(db_session, sign_in_code.email_hash)
        await db_session.execute(
            delete(SignInCode).where(
                SignInCode.id == sign_in_code.id, SignInCode.failure_count == 0
            )
        )


async def find_current_code(db_session: AsyncSession, email_hash: str) -> SignInCode | None:
    """Return the newest unexpired code. Raises RateLimitError after too many failures."""
    result = await db_session.scalars(
        select(SignInCode)
        .where(SignInCode.email_hash == email_hash, is_created_within(FAILURE_WINDOW))
        .order_by(SignInCode.id.desc())
    )
    recent_codes = result.all()
    if sum(code.failure_count for code in recent_codes) >= MAX_FAILURES_PER_ADDRESS:
        raise RateLimitError(
            f"{MAX_FAILURES_PER_ADDRESS} failed attempts for this address in 24 hours.",
            ErrorCode.ADDRESS_LOCKED,
            limit=MAX_FAILURES_PER_ADDRESS,
        )
    if not recent_codes or get_current_time() - recent_codes[0].created_at > CODE_LIFETIME:
        return None
    if recent_codes[0].failure_count >= MAX_FAILURES_PER_CODE:
        raise RateLimitError(
            f"{MAX_FAILURES_PER_CODE} failed attempts for this code. Request a new one.",
            ErrorCode.TOO_MANY_ATTEMPTS,
            limit=MAX_FAILURES_PER_CODE,
        )
    return recent_codes[0]


@asynccontextmanager
async def consume_code(
    resources: Resources, email: str, code: str, *, registration_id: str | None = None
) -> AsyncIterator[AsyncSession]:
    """Verify code and yield a routing db_session. If the block raises, the code stays valid.

    A used code is accepted again only for the registration_id that used it.
    """
    email_hash = hash_value(resources, email)
    code_hash = hash_value(resources, f"{email}:{code}")
    registration_hash = hash_value(resources, registration_id) if registration_id else None
    async with resources.database.begin_routing() as db_session:
        await acquire_advisory_lock(db_session, email_hash)
        if current_code := await find_current_code(db_session, email_hash):
            is_repeat = registration_hash and current_code.registration_hash == registration_hash
            is_usable = not current_code.is_used or is_repeat
            if is_usable and hmac.compare_digest(current_code.code_hash, code_hash):
                yield db_session
                current_code.is_used = True
                current_code.registration_hash = registration_hash
                return
            current_code.failure_count += 1
    # Raised outside the transaction, so that the failure count commits.
    raise UnauthorizedError("code is wrong, used or expired.", ErrorCode.INVALID_CODE, field="code")
