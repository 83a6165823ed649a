"""Short-lived URLs for clients that cannot send an Authorization header."""

from dataclasses import dataclass
from datetime import timedelta
from hashlib import sha256
from typing import Annotated, Generic, TypeVar

from fastapi import Query
from itsdangerous import BadData, URLSafeTimedSerializer
from pydantic import BaseModel
from sqlalchemy.ext.asyncio import AsyncSession

from vezne.auth.sessions import authenticate_member
from vezne.auth.tokens import AccessClaims
from vezne.errors import ErrorCode, ForbiddenError, UnauthorizedError
from vezne.members.models import Member
from vezne.resources import Resources

SIGNED_URL_LIFETIME = timedelta(minutes=5)

SignedToken = Annotated[str, Query(max_length=2_000, description="From a signed URL.")]

PayloadT = TypeVar("PayloadT", bound=BaseModel)


@dataclass(frozen=True)
class UrlSigner(Generic[PayloadT]):
    """Signs the URLs of one route. path is also the salt, so no other route accepts its tokens.

    A token is signed, not encrypted: a payload may hold ids and dates, but no personal data.
    """

    path: str
    payload_class: type[PayloadT]

    def build_url(self, resources: Resources, claims: AccessClaims, payload: PayloadT) -> str:
        """Return `<PUBLIC_URL><path>?token=…`, bound to the auth session of claims."""
        token = self._create_serializer(resources).dumps(
            [claims.model_dump(mode="json"), payload.model_dump(mode="json")]
        )
        return f"{str(resources.settings.public_url).rstrip('/')}{self.path}?token={token}"

    async def authenticate_token(
        self, resources: Resources, db_session: AsyncSession, token: str
    ) -> tuple[Member, PayloadT]:
        """Set db_session's claims to those of the URL's member. Return the member and the payload.

        Raises ForbiddenError if token is invalid or expired, or if its auth session has ended.
        """
        max_age = int(SIGNED_URL_LIFETIME.total_seconds())
        try:
            claims, payload = self._create_serializer(resources).loads(token, max_age=max_age)
            member = await authenticate_member(db_session, AccessClaims.model_validate(claims))
        except (BadData, UnauthorizedError) as error:
            raise ForbiddenError(
                "The signed URL is invalid or expired.", ErrorCode.INVALID_SIGNED_URL
            ) from error
        return member, self.payload_class.model_validate(payload)

    def _create_serializer(self, resources: Resources) -> URLSafeTimedSerializer:
        return URLSafeTimedSerializer(
            resources.secret_key, salt=self.path, signer_kwargs={"digest_method": sha256}
        )
