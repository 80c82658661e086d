"""The optional settings of the mail server, Apple and Google."""

import os
from enum import StrEnum, auto
from typing import Annotated, Self

from pydantic import EmailStr, Field, FilePath, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from dewcode.errors import ConfigurationError
from dewcode.settings import SettingsT, format_variable_name, load_settings

MAX_PORT = 65535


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


def load_optional_settings(settings_class: type[SettingsT]) -> SettingsT | None:
    """Return None if the environment sets no variable of `settings_class`."""
    names = [format_variable_name(settings_class, name) for name in settings_class.model_fields]
    return load_settings(settings_class) if any(map(os.environ.get, names)) else None


def list_required_variables(settings_class: type[BaseSettings]) -> list[str]:
    return [
        format_variable_name(settings_class, name)
        for name, field in settings_class.model_fields.items()
        if field.is_required()
    ]
