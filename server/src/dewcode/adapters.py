"""The server's connections to mail, Apple and Google, which an entry point hands to the API."""

import logging
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass, field

import httpx2
import jwt
from cryptography import x509
from cryptography.hazmat.primitives.serialization import load_pem_private_key

from dewcode.errors import ConfigurationError
from dewcode.linking.apple_client import AppleSignInClient
from dewcode.linking.mailer import Mailer, SmtpMailer
from dewcode.provider_settings import (
    AppleSignInSettings,
    AppStoreSettings,
    PlayStoreSettings,
    SmtpSettings,
    list_required_variables,
    load_optional_settings,
)
from dewcode.providers import SigningKey
from dewcode.settings import ApiSettings
from dewcode.subscriptions.app_store import AppStoreClient
from dewcode.subscriptions.models import Store
from dewcode.subscriptions.play_store import PlayStoreClient, ServiceAccount
from dewcode.subscriptions.store_client import StoreClient

logger = logging.getLogger(__name__)

APPLE_KEY_FORMAT = "a .p8 file with a P-256 private key"


@dataclass(frozen=True)
class Adapters:
    """The endpoints of an absent adapter reply 503."""

    mailer: Mailer | None = None
    apple_sign_in: AppleSignInClient | None = None
    stores: Mapping[Store, StoreClient] = field(default_factory=dict)


def load_adapters(settings: ApiSettings, http_client: httpx2.Client) -> Adapters:
    """Return an adapter for each provider that the environment configures."""
    smtp_settings = load_optional_settings(SmtpSettings)
    stores: dict[Store, StoreClient | None] = {
        Store.APP_STORE: _load_app_store(settings.ios_bundle_id, http_client),
        Store.PLAY_STORE: _load_play_store(settings.android_package_name, http_client),
    }
    return Adapters(
        mailer=SmtpMailer(smtp_settings) if smtp_settings else None,
        apple_sign_in=_load_apple_sign_in(settings.ios_bundle_id, http_client),
        stores={store: client for store, client in stores.items() if client},
    )


def log_absent_adapters(adapters: Adapters) -> None:
    for feature_name, adapter, settings_class in (
        ("email linking", adapters.mailer, SmtpSettings),
        ("Sign in with Apple", adapters.apple_sign_in, AppleSignInSettings),
        ("App Store billing", adapters.stores.get(Store.APP_STORE), AppStoreSettings),
        ("Google Play billing", adapters.stores.get(Store.PLAY_STORE), PlayStoreSettings),
    ):
        if adapter is None:
            variable_names = ", ".join(list_required_variables(settings_class))
            logger.warning("%s is disabled; set %s", feature_name, variable_names)


def _load_apple_sign_in(bundle_id: str, http_client: httpx2.Client) -> AppleSignInClient | None:
    settings = load_optional_settings(AppleSignInSettings)
    if settings is None:
        return None
    with _report_invalid_file("APPLE_SIGN_IN_KEY_FILE", APPLE_KEY_FORMAT):
        private_key = _parse_private_key(settings.key_file.read_bytes(), "ES256")
    signing_key = SigningKey(settings.team_id, settings.key_id, private_key)
    return AppleSignInClient(http_client, bundle_id, signing_key)


def _load_app_store(bundle_id: str, http_client: httpx2.Client) -> AppStoreClient | None:
    settings = load_optional_settings(AppStoreSettings)
    if settings is None:
        return None
    with _report_invalid_file("APP_STORE_KEY_FILE", APPLE_KEY_FORMAT):
        private_key = _parse_private_key(settings.key_file.read_bytes(), "ES256")
    with _report_invalid_file("APP_STORE_ROOT_CERTIFICATE_FILE", "a .cer file in DER format"):
        root = x509.load_der_x509_certificate(settings.root_certificate_file.read_bytes())
    signing_key = SigningKey(settings.issuer_id, settings.key_id, private_key)
    return AppStoreClient(http_client, bundle_id, signing_key, root)


def _load_play_store(package_name: str, http_client: httpx2.Client) -> PlayStoreClient | None:
    settings = load_optional_settings(PlayStoreSettings)
    if settings is None:
        return None
    with _report_invalid_file("PLAY_STORE_SERVICE_ACCOUNT_FILE", "a service account's JSON key"):
        account = ServiceAccount.model_validate_json(settings.service_account_file.read_bytes())
        private_key = _parse_private_key(account.private_key.get_secret_value(), "RS256")
    signing_key = SigningKey(account.client_email, account.private_key_id, private_key)
    return PlayStoreClient(http_client, package_name, signing_key)


def _parse_private_key(pem: bytes, algorithm: str) -> jwt.Key:
    # `jwt.Key.load` also accepts a public key, which would fail only at the first signature.
    load_pem_private_key(pem, password=None)
    return jwt.Key.load(pem, algorithm)


@contextmanager
def _report_invalid_file(variable_name: str, expected_format: str) -> Iterator[None]:
    try:
        yield
    except OSError as error:
        raise ConfigurationError(f"{variable_name}: {error.strerror}") from None
    except (ValueError, TypeError, jwt.InvalidKeyError):
        raise ConfigurationError(f"{variable_name}: expected {expected_format}") from None
