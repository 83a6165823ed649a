"""The API's error hierarchy and the body that every error response has."""

from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from pydantic import BaseModel
from starlette.exceptions import HTTPException


class ErrorCode(StrEnum):
    UNAUTHORIZED = auto()
    INVALID_CODE = auto()
    INVALID_PASSKEY = auto()
    ACCOUNT_NOT_FOUND = auto()
    MEMBER_DEACTIVATED = auto()
    FORBIDDEN = auto()
    CLINIC_READ_ONLY = auto()
    INVALID_SIGNED_URL = auto()
    NOT_FOUND = auto()
    ALREADY_EXISTS = auto()
    EDIT_CONFLICT = auto()
    CLINIC_SELECTION_REQUIRED = auto()
    EMAIL_IN_USE = auto()
    LAST_ADMIN = auto()
    INVALID_REQUEST = auto()
    VALIDATION_FAILED = auto()
    INVALID_CHARGE_PAYMENT = auto()
    INVALID_IMAGE = auto()
    IMAGE_TOO_LARGE = auto()
    PHOTO_LIMIT_REACHED = auto()
    BODY_TOO_LARGE = auto()
    RATE_LIMITED = auto()
    TOO_MANY_ATTEMPTS = auto()
    ADDRESS_LOCKED = auto()
    MAIL_UNAVAILABLE = auto()
    DATABASE_UNAVAILABLE = auto()
    STORAGE_UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()


class ClinicChoice(BaseModel):
    id: UUID
    name: str


class ErrorResponse(BaseModel):
    code: ErrorCode
    message: str
    field: str | None = None
    limit: int | str | None = None
    clinics: list[ClinicChoice] | None = None
    conflicting_fields: list[str] | None = None
    current_record: dict[str, Any] | None = None


class ApiError(HTTPException):
    """Base class. Keyword arguments become the optional fields of ErrorResponse."""

    default_code: ErrorCode

    def __init__(self, message: str, code: ErrorCode | None = None, **details: Any) -> None:
        super().__init__(self.status_code, message)
        self.body = ErrorResponse(code=code or self.default_code, message=message, **details)


class UnauthorizedError(ApiError):
    status_code = 401
    default_code = ErrorCode.UNAUTHORIZED


class ForbiddenError(ApiError):
    status_code = 403
    default_code = ErrorCode.FORBIDDEN


class NotFoundError(ApiError):
    status_code = 404
    default_code = ErrorCode.NOT_FOUND


class ConflictError(ApiError):
    status_code = 409
    default_code = ErrorCode.ALREADY_EXISTS


class TooLargeError(ApiError):
    status_code = 413
    default_code = ErrorCode.BODY_TOO_LARGE


class InvalidInputError(ApiError):
    status_code = 422
    default_code = ErrorCode.VALIDATION_FAILED


class RateLimitError(ApiError):
    status_code = 429
    default_code = ErrorCode.RATE_LIMITED


class InternalError(ApiError):
    status_code = 500
    default_code = ErrorCode.INTERNAL_ERROR


class UnavailableError(ApiError):
    status_code = 503
    default_code = ErrorCode.DATABASE_UNAVAILABLE


class StorageUnavailableError(UnavailableError):
    def __init__(self) -> None:
        super().__init__(
            "The server's storage is full or not writable.", ErrorCode.STORAGE_UNAVAILABLE
        )


class ReplayedRequestError(Exception):
    """The request's Idempotency-Key is already recorded. The response is 204."""
