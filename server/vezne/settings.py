"""Server settings, read once from environment variables."""

from pathlib import Path
from typing import Literal

from pydantic import AnyHttpUrl, Field, PositiveInt, SecretStr
from pydantic_settings import BaseSettings


class DatabaseSettings(BaseSettings):
    """The subset that `migrate` and the `clinics` commands need."""

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    database_pool_size: PositiveInt = 10


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    public_url: AnyHttpUrl
    photo_directory: Path

    smtp_host: str = Field(min_length=1)
    smtp_port: PositiveInt
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: str = Field(min_length=1)
    support_email: str | None = None

    scheduler_enabled: bool = True
    code_requests_per_address: PositiveInt = 5
    code_requests_per_ip: PositiveInt = 100
