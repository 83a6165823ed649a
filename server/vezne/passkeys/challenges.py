"""Single-use WebAuthn challenges. auth_subject is the enrolling member's, or None for sign-in."""

from datetime import timedelta

from sqlalchemy import ColumnElement, delete
from webauthn.helpers import generate_challenge

from vezne.base_model import get_current_time
from vezne.database import Database
from vezne.passkeys.models import PasskeyChallenge

CHALLENGE_LIFETIME = timedelta(minutes=5)


def is_expired() -> ColumnElement[bool]:
    return PasskeyChallenge.created_at < get_current_time() - CHALLENGE_LIFETIME


async def create_challenge(database: Database, auth_subject: str | None) -> bytes:
    challenge = generate_challenge()
    async with database.begin_routing() as routing_session:
        await routing_session.execute(delete(PasskeyChallenge).where(is_expired()))
        routing_session.add(PasskeyChallenge(challenge=challenge, auth_subject=auth_subject))
    return challenge


async def consume_challenge(database: Database, challenge: bytes, auth_subject: str | None) -> bool:
    """Return whether challenge was valid. It is spent even if the ceremony then fails."""
    async with database.begin_routing() as routing_session:
        deleted_challenge = await routing_session.scalar(
            delete(PasskeyChallenge)
            .where(
                PasskeyChallenge.challenge == challenge,
                PasskeyChallenge.auth_subject == auth_subject,
                ~is_expired(),
            )
            .returning(PasskeyChallenge.challenge)
        )
    return deleted_challenge is not None
