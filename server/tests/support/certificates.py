"""Generated keys and certificates."""

from base64 import b64encode
from dataclasses import dataclass
from datetime import UTC, datetime
from functools import cache

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.hashes import SHA384
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

VALID_FROM = datetime(2020, 1, 1, tzinfo=UTC)
VALID_UNTIL = datetime(2049, 1, 1, tzinfo=UTC)
APP_STORE_LEAF_OID = "1.2.840.113635.100.6.11.1"
APPLE_INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
DER_NULL = b"\x05\x00"
AUTHORITY_KEY_USAGE = x509.KeyUsage(
    key_cert_sign=True,
    crl_sign=True,
    digital_signature=False,
    content_commitment=False,
    key_encipherment=False,
    data_encipherment=False,
    key_agreement=False,
    encipher_only=False,
    decipher_only=False,
)


@dataclass(frozen=True)
class CertifiedKey:
    private_key: ec.EllipticCurvePrivateKey
    certificate: x509.Certificate


def generate_ec_key():
    return ec.generate_private_key(ec.SECP256R1())


@cache
def get_rsa_key(_key_name):
    """Return one key for each name, because generating an RSA key is slow."""
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


def encode_private_key(private_key):
    return private_key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())


def issue_certificate(name, issuer=None, *, is_ca=False, extension=None, valid_until=VALID_UNTIL):
    private_key = generate_ec_key()
    subject = x509.Name.from_rfc4514_string(f"CN={name}")
    issuer_key = issuer.private_key if issuer else private_key
    issuer_key_id = x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer_key.public_key())
    subject_key_id = x509.SubjectKeyIdentifier.from_public_key(private_key.public_key())
    builder = (
        x509.CertificateBuilder()
        .subject_name(subject)
        .issuer_name(issuer.certificate.subject if issuer else subject)
        .public_key(private_key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(VALID_FROM)
        .not_valid_after(valid_until)
        .add_extension(x509.BasicConstraints(ca=is_ca, path_length=None), critical=True)
        .add_extension(issuer_key_id, critical=False)
        .add_extension(subject_key_id, critical=False)
    )
    if is_ca:
        builder = builder.add_extension(AUTHORITY_KEY_USAGE, critical=True)
    if extension:
        builder = builder.add_extension(extension, critical=False)
    return CertifiedKey(private_key, builder.sign(issuer_key, SHA384()))


def issue_app_store_chain(
    root,
    *,
    leaf_oid=APP_STORE_LEAF_OID,
    intermediate_oid=APPLE_INTERMEDIATE_OID,
    is_intermediate_ca=True,
    leaf_valid_until=VALID_UNTIL,
):
    """Return a leaf, an intermediate and `root`, in the order of an x5c header."""
    intermediate = issue_certificate(
        "Intermediate", root, is_ca=is_intermediate_ca, extension=_create_marker(intermediate_oid)
    )
    leaf = issue_certificate(
        "Leaf", intermediate, extension=_create_marker(leaf_oid), valid_until=leaf_valid_until
    )
    return [leaf, intermediate, root]


def sign_with_chain(payload, chain):
    x5c = [b64encode(item.certificate.public_bytes(Encoding.DER)).decode() for item in chain]
    return jwt.encode(payload, jwt.Key.load(chain[0].private_key, "ES256"), headers={"x5c": x5c})


def _create_marker(oid):
    return x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), DER_NULL)
