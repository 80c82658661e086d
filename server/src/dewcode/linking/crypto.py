"""Protects stored codes and tokens with keys derived from the session secrets."""

import hmac
from base64 import urlsafe_b64encode

from cryptography.fernet import Fernet, MultiFernet
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF
from pydantic import SecretStr

from dewcode.settings import ApiSettings

KEY_BYTE_COUNT = 32


def calculate_digest(secret: SecretStr, message: str) -> str:
    return hmac.new(_derive_key(secret, b"digest"), message.encode(), "sha256").hexdigest()


def is_matching_digest(settings: ApiSettings, message: str, digest: str) -> bool:
    return any(
        hmac.compare_digest(calculate_digest(secret, message), digest)
        for secret in settings.accepted_secrets
    )


def create_cipher(settings: ApiSettings) -> MultiFernet:
    """Return a cipher that encrypts with the current secret and decrypts with any accepted one."""
    keys = [_derive_key(secret, b"encryption") for secret in settings.accepted_secrets]
    return MultiFernet([Fernet(urlsafe_b64encode(key)) for key in keys])


def _derive_key(secret: SecretStr, purpose: bytes) -> bytes:
    derivation = HKDF(SHA256(), KEY_BYTE_COUNT, salt=None, info=purpose)
    return derivation.derive(secret.get_secret_value().encode())
