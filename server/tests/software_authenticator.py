import json
import secrets
from hashlib import sha256

from cryptography.hazmat.primitives.asymmetric.ed25519 import Ed25519PrivateKey
from webauthn.helpers import bytes_to_base64url, encode_cbor

USER_PRESENT = 0x01
USER_VERIFIED = 0x04
HAS_CREDENTIAL_DATA = 0x40


class SoftwareAuthenticator:
    """One Ed25519 passkey. Like a synced passkey, it always reports sign count 0."""

    def __init__(self, origin="http://testserver"):
        self.origin = origin
        self.flags = USER_PRESENT | USER_VERIFIED
        self.credential_id = secrets.token_bytes(16)
        self.private_key = Ed25519PrivateKey.generate()

    def create_credential(self, options):
        cose_key = {1: 1, 3: -8, -1: 6, -2: self.private_key.public_key().public_bytes_raw()}
        aaguid = bytes(16)
        data = (
            _build_authenticator_data(options["rp"]["id"], self.flags | HAS_CREDENTIAL_DATA)
            + aaguid
            + len(self.credential_id).to_bytes(2)
            + self.credential_id
            + encode_cbor(cose_key)
        )
        return self._build_credential(
            clientDataJSON=self._build_client_data("webauthn.create", options),
            attestationObject=encode_cbor({"fmt": "none", "attStmt": {}, "authData": data}),
        )

    def create_assertion(self, options):
        data = _build_authenticator_data(options["rpId"], self.flags)
        client_data = self._build_client_data("webauthn.get", options)
        return self._build_credential(
            clientDataJSON=client_data,
            authenticatorData=data,
            signature=self.private_key.sign(data + sha256(client_data).digest()),
        )

    def _build_client_data(self, ceremony_type, options):
        fields = {"type": ceremony_type, "challenge": options["challenge"], "origin": self.origin}
        return json.dumps(fields).encode()

    def _build_credential(self, **response):
        credential_id = bytes_to_base64url(self.credential_id)
        return {
            "type": "public-key",
            "id": credential_id,
            "rawId": credential_id,
            "response": {name: bytes_to_base64url(value) for name, value in response.items()},
        }


def _build_authenticator_data(relying_party_id, flags):
    return sha256(relying_party_id.encode()).digest() + bytes([flags]) + bytes(4)
