"""Server settings, read once from environment variables."""

from contextlib import suppress
from pathlib import Path
from typing import Annotated, Literal, TypeVar

from pydantic import (
    AfterValidator,
    AnyHttpUrl,
    BeforeValidator,
    Field,
    PositiveInt,
    SecretStr,
    StringConstraints,
    ValidationError,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

ItemT = TypeVar("ItemT")


def check_database_url(database_url: str) -> str:
    with suppress(ArgumentError):
        if make_url(database_url).drivername in ("postgresql", "postgres"):
            return database_url
    raise ValueError("expected postgresql://USER:PASSWORD@HOST:PORT/DATABASE")


def split_on_commas(value: object) -> object:
    return [item.strip() for item in value.split(",")] if isinstance(value, str) else value


CommaSeparated = Annotated[list[ItemT], NoDecode, BeforeValidator(split_on_commas)]

# A SHA-256 digest as keytool prints it.
CertificateFingerprint = Annotated[
    str, StringConstraints(to_upper=True, pattern=r"^[0-9A-Fa-f]{2}(:[0-9A-Fa-f]{2}){31}$")
]


class DatabaseSettings(BaseSettings):
    """The subset that `migrate` and the `clinics` commands need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: Annotated[str, AfterValidator(check_database_url)] = Field(repr=False)
    database_pool_size: PositiveInt = 10


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    public_url: AnyHttpUrl
    photo_directory: Path
    # The addresses or networks whose X-Forwarded-For header names the client.
    trusted_proxies: CommaSeparated[str] = Field(default=["127.0.0.1", "::1"])

    smtp_host: str = Field(min_length=1)
    smtp_port: int = Field(ge=1, le=65_535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: str = Field(min_length=1)
    support_email: str | None = None

    # `<team id>.<bundle identifier>`
    ios_app_id: str | None = Field(default=None, pattern=r"^[A-Z0-9]{10}\.\S+$")
    android_package: str = "app.vezne"
    android_certificate_fingerprints: CommaSeparated[CertificateFingerprint] = Field(default=[])
    extra_passkey_origins: CommaSeparated[str] = Field(default=[])

    scheduler_enabled: bool = True
    code_requests_per_address: PositiveInt = 5
    code_requests_per_ip: PositiveInt = 100


SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read settings from the environment, or exit naming each missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [
            f"{str(violation['loc'][0]).upper()}: {violation['msg']}"
            for violation in error.errors()
        ]
        raise SystemExit(
            "\n  ".join(["Missing or invalid environment variables:", *lines])
        ) from None
