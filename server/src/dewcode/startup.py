"""Opens the database at start-up, after checking that it is ready for this release."""

from sqlalchemy import Engine, inspect, text

from dewcode.catalogue.index_cache import get_stored_fingerprint
from dewcode.database import SessionFactory, connect_database
from dewcode.errors import ConfigurationError

# The newest migration. Asking Alembic for it would slow every start-up.
REQUIRED_SCHEMA_REVISION = 3


def open_migrated_database(database_url: str) -> SessionFactory:
    engine = connect_database(database_url)
    revision = _get_schema_revision(engine)
    # A newer schema is accepted, because a release migrates before it replaces the processes.
    if revision < REQUIRED_SCHEMA_REVISION:
        raise ConfigurationError(
            f"DATABASE_URL: the schema is at revision {revision} of {REQUIRED_SCHEMA_REVISION}; "
            "run `dewcode migrate`"
        )
    return SessionFactory(engine)


def _get_schema_revision(engine: Engine) -> int:
    if not inspect(engine).has_table("alembic_version"):
        return 0
    with engine.connect() as connection:
        return int(connection.scalar(text("SELECT version_num FROM alembic_version")) or 0)


def open_seeded_database(database_url: str) -> SessionFactory:
    session_factory = open_migrated_database(database_url)
    with session_factory.begin() as session:
        if get_stored_fingerprint(session) is None:
            raise ConfigurationError(
                "DATABASE_URL: the database has no catalogue; run `dewcode seed-catalogue`"
            )
    return session_factory
