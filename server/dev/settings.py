from pathlib import Path

from vezne.settings import Settings


def build_dev_settings(database_url: str, public_url: str, photo_directory: Path) -> Settings:
    return Settings(
        database_url=database_url,
        secret_key="insecure-secret-key-for-development-only",
        public_url=public_url,
        photo_directory=photo_directory,
        smtp_host="localhost",
        smtp_port=1025,
        smtp_security="none",
        mail_from="Vezne <no-reply@vezne.example>",
        support_email="support@vezne.example",
        code_requests_per_address=1_000,
        code_requests_per_ip=100_000,
    )
