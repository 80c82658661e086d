"""The connection to PostgreSQL and the base class of all tables."""

from datetime import datetime
from enum import StrEnum
from typing import Any, ClassVar

from psycopg import Connection as DriverConnection
from psycopg import Error as DriverError
from pydantic_core import from_json, to_json
from sqlalchemy import (
    URL,
    DateTime,
    Engine,
    Enum,
    MetaData,
    Text,
    create_engine,
    event,
    func,
    make_url,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.exc import ArgumentError, DBAPIError, OperationalError, SQLAlchemyError
from sqlalchemy.orm import DeclarativeBase, Session, sessionmaker

from dewcode.errors import ConfigurationError
from dewcode.settings import CONNECT_TIMEOUT_SECONDS

IDLE_TRANSACTION_TIMEOUT_MS = 60_000
POOL_SIZE = 10

SessionFactory = sessionmaker[Session]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        list[str]: ARRAY(Text),
        datetime: DateTime(timezone=True),
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def parse_database_url(database_url: str) -> URL:
    try:
        return make_url(database_url).set(drivername="postgresql+psycopg")
    except (ArgumentError, ValueError):
        raise ConfigurationError(
            "DATABASE_URL: expected postgresql://user:password@host/database"
        ) from None


def connect_database(database_url: str) -> Engine:
    """Return an engine for `database_url`, after checking that the database answers."""
    engine = create_engine(
        parse_database_url(database_url),
        hide_parameters=True,
        json_serializer=to_json,
        json_deserializer=from_json,
        pool_pre_ping=True,
        pool_size=POOL_SIZE,
        max_overflow=0,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )
    event.listen(engine, "connect", _limit_idle_transactions)
    try:
        engine.connect().close()
    except OperationalError as error:
        raise ConfigurationError(f"DATABASE_URL: {describe_database_error(error)}") from None
    return engine


def _limit_idle_transactions(connection: DriverConnection, _pool_entry: object) -> None:
    """Have PostgreSQL release the locks of a process that froze or lost its network."""
    connection.execute(f"SET idle_in_transaction_session_timeout = {IDLE_TRANSACTION_TIMEOUT_MS}")
    connection.commit()


def acquire_advisory_lock(session: Session, lock_name: str) -> None:
    """Wait for the lock named `lock_name`, and hold it until the transaction ends."""
    session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(lock_name, 0))))


def describe_database_error(error: SQLAlchemyError) -> str:
    """Return only the primary message, because PostgreSQL's detail lines quote users' data."""
    if isinstance(error, DBAPIError) and isinstance(error.orig, DriverError):
        return error.orig.diag.message_primary or str(error.orig).partition("\n")[0]
    return type(error).__name__
