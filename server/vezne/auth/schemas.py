from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from vezne.base_schema import Email, Name, RequestSchema, ResponseSchema
from vezne.members.models import Locale

Code = Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$")]


class CodeRequest(RequestSchema):
    email: Email
    locale: Locale = Locale.EN


class CodeVerification(RequestSchema):
    email: Email
    code: Code
    clinic_id: UUID | None = None
    device_name: Name | None = None


class RefreshTokenBody(RequestSchema):
    refresh_token: str


class TokenPair(ResponseSchema):
    access_token: str
    refresh_token: str
