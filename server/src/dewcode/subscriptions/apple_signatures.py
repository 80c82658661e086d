"""Verifies the JWS documents that the App Store signs."""

from base64 import b64decode
from datetime import datetime
from typing import TypeVar

import jwt
from cryptography import x509
from cryptography.exceptions import UnsupportedAlgorithm
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from cryptography.x509.verification import ExtensionPolicy, PolicyBuilder, Store, VerificationError
from pydantic import AwareDatetime, BaseModel

from dewcode.errors import ApiError, ErrorCode
from dewcode.subscriptions.store_client import StoreModel

# Apple's root also certifies developers' own keys; only these extensions mark the App Store's.
LEAF_EXTENSION_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_EXTENSION_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")
VERIFICATION_ERRORS = (
    ValueError,
    UnsupportedAlgorithm,
    VerificationError,
    jwt.PyJWTError,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
)


class SignedHeader(BaseModel):
    # Leaf, intermediate and root. The root that a document brings is never trusted.
    x5c: tuple[str, str, str]


class SignedPayload(StoreModel):
    signed_date: AwareDatetime


PayloadT = TypeVar("PayloadT", bound=StoreModel)


def verify_signed_payload(
    document: str, payload_type: type[PayloadT], root_certificate: x509.Certificate
) -> PayloadT:
    """Return the payload of `document`, or raise `invalid_receipt`."""
    try:
        unverified = jwt.decode_complete(document, options={"verify_signature": False})
        header = SignedHeader.model_validate(unverified["header"])
        # A phone keeps a transaction for longer than its leaf certificate is valid.
        signed_at = SignedPayload.model_validate(unverified["payload"]).signed_date
        leaf_key = _verify_chain(header, root_certificate, signed_at)
        return payload_type.model_validate(jwt.decode(document, leaf_key))
    except VERIFICATION_ERRORS as error:
        detail = f"signed {payload_type.__name__} is invalid: {type(error).__name__}"
        raise ApiError(ErrorCode.INVALID_RECEIPT, detail) from None


def _verify_chain(
    header: SignedHeader, root_certificate: x509.Certificate, signed_at: datetime
) -> jwt.Key:
    """Return the leaf's public key, if its chain led to `root_certificate` at `signed_at`."""
    leaf, intermediate = (x509.load_der_x509_certificate(b64decode(der)) for der in header.x5c[:2])
    verifier = (
        PolicyBuilder()
        .store(Store([root_certificate]))
        .time(signed_at)
        # The leaf is not a TLS certificate, so the web's rules for leaves do not apply.
        .extension_policies(
            ca_policy=ExtensionPolicy.webpki_defaults_ca(), ee_policy=ExtensionPolicy.permit_all()
        )
        .build_client_verifier()
    )
    leaf, intermediate, _root = verifier.verify(leaf, [intermediate]).chain
    leaf.extensions.get_extension_for_oid(LEAF_EXTENSION_OID)
    intermediate.extensions.get_extension_for_oid(INTERMEDIATE_EXTENSION_OID)
    public_key = leaf.public_key().public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo)
    return jwt.Key.load(public_key, "ES256")
