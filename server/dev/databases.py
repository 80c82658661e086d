"""Creates and drops databases for development, tests and benchmarks."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import Connection, text
from sqlalchemy.exc import ProgrammingError

from dewcode.database import connect_database, describe_database_error, parse_database_url
from dewcode.errors import ConfigurationError

DEFAULT_DATABASE_URL = "postgresql:///dewcode"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)


def create_database_if_missing() -> None:
    name = parse_database_url(get_database_url()).database or ""
    exists_query = text("SELECT true FROM pg_database WHERE datname = :name")
    with _connect_to_server() as connection:
        if not connection.scalar(exists_query, {"name": name}):
            _create_database(connection, name)


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of an empty database on DATABASE_URL's server, and drop it afterwards."""
    name = f"dewcode_temporary_{uuid4().hex}"
    with _connect_to_server() as connection:
        _create_database(connection, name)
        try:
            yield _replace_database_name(name)
        finally:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))


def _create_database(connection: Connection, name: str) -> None:
    quoted_name = connection.dialect.identifier_preparer.quote(name)
    try:
        connection.execute(text(f"CREATE DATABASE {quoted_name} ENCODING UTF8 TEMPLATE template0"))
    except ProgrammingError as error:
        raise ConfigurationError(f"DATABASE_URL: {describe_database_error(error)}") from None


def _replace_database_name(name: str) -> str:
    url = parse_database_url(get_database_url()).set(drivername="postgresql", database=name)
    return url.render_as_string(hide_password=False)


@contextmanager
def _connect_to_server() -> Iterator[Connection]:
    engine = connect_database(_replace_database_name("postgres"))
    with engine.connect() as connection:
        yield connection.execution_options(isolation_level="AUTOCOMMIT")
    engine.dispose()
