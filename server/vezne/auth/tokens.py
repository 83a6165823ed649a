"""Access and refresh tokens. Both are JWTs signed with SECRET_KEY."""

from datetime import timedelta
from typing import Literal, TypeVar
from uuid import UUID

import jwt
from pydantic import BaseModel

from vezne.auth.models import AuthSession
from vezne.auth.schemas import TokenPair
from vezne.base_model import get_current_time
from vezne.errors import UnauthorizedError
from vezne.members.models import MemberRole

ALGORITHM = "HS256"
ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=30)


class TokenClaims(BaseModel):
    clinic_id: UUID
    auth_session_id: UUID
    exp: int


class AccessClaims(TokenClaims):
    token_type: Literal["access"] = "access"
    role: MemberRole


class RefreshClaims(TokenClaims):
    token_type: Literal["refresh"] = "refresh"
    generation: int


ClaimsT = TypeVar("ClaimsT", bound=TokenClaims)


def issue_tokens(secret_key: str, auth_session: AuthSession, role: MemberRole) -> TokenPair:
    now = get_current_time()
    access_claims = AccessClaims(
        clinic_id=auth_session.clinic_id,
        auth_session_id=auth_session.id,
        exp=int((now + ACCESS_TOKEN_LIFETIME).timestamp()),
        role=role,
    )
    refresh_claims = RefreshClaims(
        clinic_id=auth_session.clinic_id,
        auth_session_id=auth_session.id,
        exp=int((now + REFRESH_TOKEN_LIFETIME).timestamp()),
        generation=auth_session.used_generation + 1,
    )
    return TokenPair(
        access_token=encode_token(secret_key, access_claims),
        refresh_token=encode_token(secret_key, refresh_claims),
    )


def encode_token(secret_key: str, claims: TokenClaims) -> str:
    key = jwt.Key.from_secret(secret_key, ALGORITHM)
    return jwt.encode(claims.model_dump(mode="json"), key, ALGORITHM)


def decode_token(secret_key: str, token: str, claims_class: type[ClaimsT]) -> ClaimsT:
    key = jwt.Key.from_secret(secret_key, ALGORITHM)
    try:
        return claims_class.model_validate(jwt.decode(token, key, algorithms=[ALGORITHM]))
    except (jwt.InvalidTokenError, ValueError) as error:
        raise UnauthorizedError("The token is invalid or expired.") from error
