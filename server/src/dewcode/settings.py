"""Settings, read from environment variables named by their prefix and field in upper case."""

from pathlib import Path
from typing import Annotated, TypeVar

from pydantic import Field, Json, PositiveInt, SecretStr, ValidationError
from pydantic_settings import BaseSettings, NoDecode

from dewcode.errors import ConfigurationError

CONNECT_TIMEOUT_SECONDS = 5
MIN_SECRET_LENGTH = 32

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


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    try:
        return settings_class()
    except ValidationError as error:
        faults = [
            f"{format_variable_name(settings_class, str(fault['loc'][0]))}: {fault['msg']}"
            for fault in error.errors()
        ]
        raise ConfigurationError("; ".join(faults)) from None


def format_variable_name(settings_class: type[BaseSettings], field_name: str) -> str:
    return f"{settings_class.model_config['env_prefix']}{field_name}".upper()
