from datetime import datetime
from typing import Any
from uuid import UUID

from vezne.base_schema import Name, RequestSchema, ResponseSchema

# A structure that the WebAuthn standard defines. The app passes it on, and py_webauthn parses it.
WebAuthnJson = dict[str, Any]


class PasskeyCreate(RequestSchema):
    id: UUID
    name: Name | None = None
    credential: WebAuthnJson


class PasskeyRead(ResponseSchema):
    id: UUID
    name: str | None
    created_at: datetime
    last_used_at: datetime | None


class PasskeyVerification(RequestSchema):
    credential: WebAuthnJson
    device_name: Name | None = None
