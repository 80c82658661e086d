"""Runs the Alembic migrations."""

from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import Engine

ALEMBIC_CONFIG_PATH = Path(__file__).parents[2] / "alembic.ini"


def migrate_database(engine: Engine) -> None:
    command.upgrade(Config(ALEMBIC_CONFIG_PATH, attributes={"engine": engine}), "head")
