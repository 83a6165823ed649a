from datetime import datetime
from uuid import UUID

from vezne.auth.schemas import Code
from vezne.base_schema import RequestSchema, ResponseSchema


class AuthSessionRead(ResponseSchema):
    id: UUID
    device_name: str | None
    created_at: datetime
    refreshed_at: datetime
    is_current: bool = False


class DeletionConfirmation(RequestSchema):
    code: Code
