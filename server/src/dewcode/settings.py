"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import Annotated, TypeVar

from pydantic import Field, PositiveInt, SecretStr, ValidationError
from pydantic_settings import BaseSettings

from dewcode.errors import ConfigurationError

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
    previous_session_secrets: list[SigningSecret] = []
    rate_limit_storage_url: str = "memory://"
    signups_per_hour: PositiveInt = 60


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    try:
        return settings_class()
    except ValidationError as error:
        faults = [f"{str(fault['loc'][0]).upper()}: {fault['msg']}" for fault in error.errors()]
        raise ConfigurationError("; ".join(faults)) from None
