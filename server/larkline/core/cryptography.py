import base64
import hmac
import secrets
from functools import lru_cache

from cryptography.fernet import Fernet

from larkline.core.settings import Settings


def generate_token() -> str:
    """Return a URL-safe token with 192 bits of entropy."""
    return secrets.token_urlsafe(24)


def derive_key(settings: Settings, purpose: str) -> bytes:
    """Return a 32-byte key that is independent of the key of every other purpose."""
    return _derive_cached_key(settings.secret_key.get_secret_value(), purpose)


@lru_cache(maxsize=64)
def _derive_cached_key(secret_key: str, purpose: str) -> bytes:
    return hmac.digest(secret_key.encode(), purpose.encode(), "sha256")


def hash_secret(settings: Settings, value: str) -> str:
    """Return the keyed hash under which a token, code or address is stored."""
    return hmac.digest(derive_key(settings, "hash"), value.encode(), "sha256").hex()


def encrypt_text(settings: Settings, plaintext: str) -> str:
    return _create_cipher(settings).encrypt(plaintext.encode()).decode()


def decrypt_text(settings: Settings, ciphertext: str) -> str:
    return _create_cipher(settings).decrypt(ciphertext).decode()


def _create_cipher(settings: Settings) -> Fernet:
    return Fernet(base64.urlsafe_b64encode(derive_key(settings, "encryption")))
