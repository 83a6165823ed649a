from pathlib import Path
from urllib.parse import urlsplit

from vezne.settings import Settings

EXPO_PORT = 8081


def list_preview_origins(public_url: str) -> list[str]:
    """Expo serves the browser preview. End-to-end tests serve it on the port after the API's."""
    api_port = urlsplit(public_url).port
    ports = [EXPO_PORT, api_port + 1] if api_port else [EXPO_PORT]
    return [f"http://localhost:{port}" for port in ports]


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
        extra_passkey_origins=list_preview_origins(public_url),
        code_requests_per_address=1_000,
        code_requests_per_ip=100_000,
    )
