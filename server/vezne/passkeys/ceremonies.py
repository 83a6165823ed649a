"""WebAuthn registration and authentication, without storage. Both require user verification."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from datetime import timedelta

import webauthn
from webauthn.helpers import (
    options_to_json_dict,
    parse_authentication_credential_json,
    parse_client_data_json,
    parse_registration_credential_json,
)
from webauthn.helpers.exceptions import WebAuthnException
from webauthn.helpers.structs import (
    AuthenticationCredential,
    AuthenticatorSelectionCriteria,
    PublicKeyCredentialDescriptor,
    RegistrationCredential,
    ResidentKeyRequirement,
    UserVerificationRequirement,
)
from webauthn.registration.verify_registration_response import VerifiedRegistration

from vezne.errors import ErrorCode, UnauthorizedError
from vezne.members.models import Member
from vezne.passkeys.challenges import CHALLENGE_LIFETIME
from vezne.passkeys.models import Passkey
from vezne.passkeys.relying_party import (
    RELYING_PARTY_NAME,
    get_relying_party_id,
    list_allowed_origins,
)
from vezne.passkeys.schemas import WebAuthnJson
from vezne.settings import Settings

TIMEOUT_MS = CHALLENGE_LIFETIME // timedelta(milliseconds=1)


class InvalidPasskeyError(UnauthorizedError):
    default_code = ErrorCode.INVALID_PASSKEY


@contextmanager
def convert_webauthn_errors() -> Iterator[None]:
    try:
        yield
    except (WebAuthnException, ValueError) as error:
        raise InvalidPasskeyError("credential is malformed or failed verification.") from error


def build_registration_options(
    settings: Settings, challenge: bytes, member: Member, existing_credential_ids: Sequence[bytes]
) -> WebAuthnJson:
    options = webauthn.generate_registration_options(
        rp_id=get_relying_party_id(settings),
        rp_name=RELYING_PARTY_NAME,
        user_id=member.auth_subject.encode(),
        # The system's picker shows user_name, and one address may belong to several clinics.
        user_name=f"{member.email} ({member.clinic.name})",
        user_display_name=member.name,
        challenge=challenge,
        timeout=TIMEOUT_MS,
        authenticator_selection=AuthenticatorSelectionCriteria(
            resident_key=ResidentKeyRequirement.REQUIRED,
            user_verification=UserVerificationRequirement.REQUIRED,
        ),
        exclude_credentials=[
            PublicKeyCredentialDescriptor(id=credential_id)
            for credential_id in existing_credential_ids
        ],
    )
    return options_to_json_dict(options)


def build_authentication_options(settings: Settings, challenge: bytes) -> WebAuthnJson:
    """The options list no credential, so they do not reveal who is a member."""
    options = webauthn.generate_authentication_options(
        rp_id=get_relying_party_id(settings),
        challenge=challenge,
        timeout=TIMEOUT_MS,
        user_verification=UserVerificationRequirement.REQUIRED,
    )
    return options_to_json_dict(options)


@convert_webauthn_errors()
def parse_registration(credential: WebAuthnJson) -> RegistrationCredential:
    return parse_registration_credential_json(credential)


@convert_webauthn_errors()
def parse_assertion(credential: WebAuthnJson) -> AuthenticationCredential:
    return parse_authentication_credential_json(credential)


@convert_webauthn_errors()
def read_challenge(credential: RegistrationCredential | AuthenticationCredential) -> bytes:
    return parse_client_data_json(credential.response.client_data_json).challenge


@convert_webauthn_errors()
def verify_registration(
    settings: Settings, credential: WebAuthnJson, challenge: bytes
) -> VerifiedRegistration:
    return webauthn.verify_registration_response(
        credential=credential,
        expected_challenge=challenge,
        expected_rp_id=get_relying_party_id(settings),
        expected_origin=list_allowed_origins(settings),
        require_user_verification=True,
    )


@convert_webauthn_errors()
def verify_assertion(
    settings: Settings, assertion: AuthenticationCredential, challenge: bytes, passkey: Passkey
) -> int:
    """Return the authenticator's new signature count."""
    return webauthn.verify_authentication_response(
        credential=assertion,
        expected_challenge=challenge,
        expected_rp_id=get_relying_party_id(settings),
        expected_origin=list_allowed_origins(settings),
        credential_public_key=passkey.public_key,
        credential_current_sign_count=passkey.sign_count,
        require_user_verification=True,
    ).new_sign_count
