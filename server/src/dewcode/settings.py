"""Settings, read from environment variables named by their prefix and field in upper case."""

import os
from enum import StrEnum, auto
from pathlib import Path
from typing import Annotated, Self, TypeVar

from pydantic import (
    EmailStr,
    Field,
    FilePath,
    Json,
    PositiveInt,
    SecretStr,
    ValidationError,
    model_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

from dewcode.errors import ConfigurationError

MIN_SECRET_LENGTH = 32
MAX_PORT = 65535

SigningSecret = Annotated[SecretStr, Field(min_length=MIN_SECRET_LENGTH)]
SettingsT = TypeVar("SettingsT", bound=BaseSettings)


class DatabaseSettings(BaseSettings):
    database_url: str


class WorkerSettings(DatabaseSettings):
    ocr_model_directory: Path | None = None
    ocr_thread_count: PositiveInt = 1


class ApiSettings(DatabaseSettings):
    session_secret: SigningSecret
    # `NoDecode` leaves parsing to validation, whose errors name the setting.
    previous_session_secrets: Annotated[Json[list[SigningSecret]], NoDecode] = Field(
        default=[], validate_default=False
    )
    rate_limit_storage_url: str = "memory://"
    signups_per_hour: PositiveInt = 60
    ios_bundle_id: str = "app.dewcode"
    android_package_name: str = "app.dewcode"

    @property
    def accepted_secrets(self) -> list[SecretStr]:
        """The current secret, followed by the previous ones."""
        return [self.session_secret, *self.previous_session_secrets]


class ProviderSettings(BaseSettings):
    """A group of settings that is either absent or complete."""

    model_config = SettingsConfigDict(env_ignore_empty=True)


class SmtpSecurity(StrEnum):
    STARTTLS = auto()
    TLS = auto()
    NONE = auto()


class SmtpSettings(ProviderSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_")

    host: str
    sender: EmailStr
    security: SmtpSecurity = SmtpSecurity.STARTTLS
    port: Annotated[int, Field(gt=0, le=MAX_PORT)] | None = None
    username: str | None = None
    password: SecretStr | None = None

    @model_validator(mode="after")
    def check_credentials(self) -> Self:
        if self.username and not self.password:
            raise ConfigurationError("SMTP_PASSWORD: required when SMTP_USERNAME is set")
        if self.password and not self.username:
            raise ConfigurationError("SMTP_USERNAME: required when SMTP_PASSWORD is set")
        if self.password and self.security is SmtpSecurity.NONE:
            raise ConfigurationError("SMTP_SECURITY: none would send SMTP_PASSWORD unencrypted")
        return self


class AppleSignInSettings(ProviderSettings):
    model_config = SettingsConfigDict(env_prefix="APPLE_SIGN_IN_")

    team_id: str
    key_id: str
    key_file: FilePath


class AppStoreSettings(ProviderSettings):
    model_config = SettingsConfigDict(env_prefix="APP_STORE_")

    issuer_id: str
    key_id: str
    key_file: FilePath
    root_certificate_file: FilePath


class PlayStoreSettings(ProviderSettings):
    model_config = SettingsConfigDict(env_prefix="PLAY_STORE_")

    service_account_file: FilePath


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    try:
        return settings_class()
    except ValidationError as error:
        faults = [
            f"{_format_variable_name(settings_class, str(fault['loc'][0]))}: {fault['msg']}"
            for fault in error.errors()
        ]
        raise ConfigurationError("; ".join(faults)) from None


def load_optional_settings(settings_class: type[SettingsT]) -> SettingsT | None:
    """Return None if the environment sets no variable of `settings_class`."""
    names = [_format_variable_name(settings_class, name) for name in settings_class.model_fields]
    return load_settings(settings_class) if any(map(os.environ.get, names)) else None


def list_required_variables(settings_class: type[BaseSettings]) -> list[str]:
    return [
        _format_variable_name(settings_class, name)
        for name, field in settings_class.model_fields.items()
        if field.is_required()
    ]


def _format_variable_name(settings_class: type[BaseSettings], field_name: str) -> str:
    return f"{settings_class.model_config['env_prefix']}{field_name}".upper()
