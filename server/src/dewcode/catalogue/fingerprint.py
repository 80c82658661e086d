"""Detects a changed catalogue without building it."""

import hashlib
from pathlib import Path

import psycopg

from dewcode.catalogue.paths import DATA_DIRECTORY
from dewcode.settings import CONNECT_TIMEOUT_SECONDS

RULES_DIRECTORY = Path(__file__).parent


def calculate_catalogue_fingerprint() -> str:
    """Hash the data files and the code that turns them into ratings."""
    digest = hashlib.sha256()
    for path in [*sorted(DATA_DIRECTORY.rglob("*.*")), *sorted(RULES_DIRECTORY.rglob("*.py"))]:
        digest.update(path.read_bytes())
    return digest.hexdigest()


def is_fingerprint_stored(database_url: str, fingerprint: str) -> bool:
    """Query through the driver, because importing SQLAlchemy would double the command's time."""
    query = "SELECT true FROM catalogue_version WHERE fingerprint = %s"
    try:
        with psycopg.connect(database_url, connect_timeout=CONNECT_TIMEOUT_SECONDS) as connection:
            return connection.execute(query, [fingerprint]).fetchone() is not None
    except psycopg.Error:
        # Seeding then opens the database, and names the fault.
        return False
