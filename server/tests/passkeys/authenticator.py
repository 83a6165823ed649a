"""A software WebAuthn authenticator that holds one ES256 passkey."""

import json
import secrets
from hashlib import sha256
from uuid import uuid4

from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from webauthn.helpers import bytes_to_base64url, encode_cbor

USER_PRESENT = 0x01
USER_VERIFIED = 0x04
HAS_ATTESTED_DATA = 0x40


class Authenticator:
    def __init__(self):
        self.origin = "https://vezne.example"
        self.relying_party_id = "vezne.example"
        self.flags = USER_PRESENT | USER_VERIFIED
        # Synced passkeys always report 0, so only the challenge protects them from a replay.
        self.sign_count = 0
        self.credential_id = secrets.token_bytes(16)
        self.private_key = ec.generate_private_key(ec.SECP256R1())
        self.user_handle = None

    def create_credential(self, options):
        self.user_handle = options["user"]["id"]
        point = self.private_key.public_key().public_numbers()
        cose_key = {1: 2, 3: -7, -1: 1, -2: point.x.to_bytes(32), -3: point.y.to_bytes(32)}
        aaguid = bytes(16)
        authenticator_data = (
            self._build_authenticator_data(self.flags | HAS_ATTESTED_DATA)
            + aaguid
            + len(self.credential_id).to_bytes(2)
            + self.credential_id
            + encode_cbor(cose_key)
        )
        attestation = encode_cbor({"fmt": "none", "attStmt": {}, "authData": authenticator_data})
        return self._build_credential(
            clientDataJSON=bytes_to_base64url(self._build_client_data("webauthn.create", options)),
            attestationObject=bytes_to_base64url(attestation),
        )

    def create_assertion(self, options):
        client_data = self._build_client_data("webauthn.get", options)
        authenticator_data = self._build_authenticator_data(self.flags)
        signature = self.private_key.sign(
            authenticator_data + sha256(client_data).digest(), ec.ECDSA(hashes.SHA256())
        )
        return self._build_credential(
            clientDataJSON=bytes_to_base64url(client_data),
            authenticatorData=bytes_to_base64url(authenticator_data),
            signature=bytes_to_base64url(signature),
            userHandle=self.user_handle,
        )

    def _build_client_data(self, ceremony_type, options):
        fields = {"type": ceremony_type, "challenge": options["challenge"], "origin": self.origin}
        return json.dumps(fields).encode()

    def _build_authenticator_data(self, flags):
        relying_party_hash = sha256(self.relying_party_id.encode()).digest()
        return relying_party_hash + flags.to_bytes(1) + self.sign_count.to_bytes(4)

    def _build_credential(self, **response):
        encoded_id = bytes_to_base64url(self.credential_id)
        return {"id": encoded_id, "rawId": encoded_id, "type": "public-key", "response": response}


async def build_enrollment(client, authenticator):
    options = (await client.post("/me/passkeys/options")).raise_for_status().json()
    credential = authenticator.create_credential(options)
    return {"id": str(uuid4()), "name": "iPhone 17", "credential": credential}


async def enroll_passkey(client, authenticator):
    return await client.post("/me/passkeys", json=await build_enrollment(client, authenticator))


async def build_verification(client, authenticator):
    options = (await client.post("/auth/passkey/options")).raise_for_status().json()
    return {"credential": authenticator.create_assertion(options)}


async def sign_in_with_passkey(client, authenticator):
    body = await build_verification(client, authenticator)
    return await client.post("/auth/passkey/verify", json=body)
