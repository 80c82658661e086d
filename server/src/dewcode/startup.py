"""What every server process does first."""

import logging
import sys

from sqlalchemy import inspect
from typer import Typer

from dewcode.catalogue.errors import CatalogueDataError
from dewcode.catalogue.index_cache import get_stored_fingerprint
from dewcode.catalogue.models import CatalogueVersion
from dewcode.database import SessionFactory, connect_database
from dewcode.errors import ConfigurationError


def run_command_line(commands: Typer) -> None:
    """Run a command, and report a fault in the settings or the data as one line."""
    # Libraries stay at WARNING, because their INFO records hold URLs with tokens.
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
    logging.getLogger("dewcode").setLevel(logging.INFO)
    try:
        commands()
    except (ConfigurationError, CatalogueDataError) as error:
        sys.exit(str(error))


def open_migrated_database(database_url: str) -> SessionFactory:
    engine = connect_database(database_url)
    if not inspect(engine).has_table(CatalogueVersion.__tablename__):
        raise ConfigurationError("DATABASE_URL: the database has no tables; run `dewcode migrate`")
    return SessionFactory(engine)


def open_seeded_database(database_url: str) -> SessionFactory:
    session_factory = open_migrated_database(database_url)
    with session_factory.begin() as session:
        if get_stored_fingerprint(session) is None:
            raise ConfigurationError(
                "DATABASE_URL: the database has no catalogue; run `dewcode seed-catalogue`"
            )
    return session_factory
