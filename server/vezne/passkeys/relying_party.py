"""The server's WebAuthn identity, and the files that associate the phone apps with it."""

from typing import Any
from urllib.parse import urlsplit

from webauthn.helpers import bytes_to_base64url

from vezne.settings import Settings

RELYING_PARTY_NAME = "Vezne"


def get_relying_party_id(settings: Settings) -> str:
    return str(settings.public_url.host)


def build_android_origin(certificate_fingerprint: str) -> str:
    digest = bytes.fromhex(certificate_fingerprint.replace(":", ""))
    return f"android:apk-key-hash:{bytes_to_base64url(digest)}"


def list_allowed_origins(settings: Settings) -> list[str]:
    """An iOS app reports its associated domain, and an Android app its signing certificate."""
    public_url = urlsplit(str(settings.public_url))
    return [
        f"{public_url.scheme}://{public_url.netloc}",
        *map(build_android_origin, settings.android_certificate_fingerprints),
        *settings.extra_passkey_origins,
    ]


def build_apple_association(settings: Settings) -> dict[str, Any]:
    return {"webcredentials": {"apps": [settings.ios_app_id] if settings.ios_app_id else []}}


def build_asset_links(settings: Settings) -> list[dict[str, Any]]:
    if not settings.android_certificate_fingerprints:
        return []
    statement = {
        "relation": [
            "delegate_permission/common.handle_all_urls",
            "delegate_permission/common.get_login_creds",
        ],
        "target": {
            "namespace": "android_app",
            "package_name": settings.android_package,
            "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
        },
    }
    return [statement]
