from sqlalchemy import func, select, text

from dev.processes import wait_until
from dewcode.catalogue.seeding import seed_catalogue
from dewcode.database import SessionFactory, connect_database
from dewcode.migration import migrate_database

# Limited to the test's own database, because the server may be shared.
OTHER_CONNECTIONS = (
    "pg_stat_activity WHERE datname = current_database() "
    "AND backend_type = 'client backend' AND pid != pg_backend_pid()"
)
TERMINATION_TIMEOUT_MS = 10_000


def prepare_database(database_url, catalogue):
    engine = connect_database(database_url)
    migrate_database(engine)
    seed_catalogue(SessionFactory(engine), catalogue, fingerprint="initial")
    engine.dispose()


def count_rows(session_factory, table):
    with session_factory.begin() as session:
        return session.scalar(select(func.count()).select_from(table))


def has_blocked_connection(session_factory):
    query = text(f"SELECT count(*) > 0 FROM {OTHER_CONNECTIONS} AND wait_event_type = 'Lock'")
    with session_factory.begin() as session:
        return session.scalar(query)


def wait_for_older_transactions(session_factory):
    """VACUUM FULL keeps a deleted row while an older transaction runs, in any database."""
    oldest_id_query = text("SELECT pg_snapshot_xmin(pg_current_snapshot())::text::bigint")
    with session_factory.begin() as session:
        next_id = session.scalar(
            text("SELECT pg_snapshot_xmax(pg_current_snapshot())::text::bigint")
        )
        wait_until(lambda: session.scalar(oldest_id_query) >= next_id)


def terminate_connections(database_url):
    engine = connect_database(database_url)
    query = text(
        f"SELECT pg_terminate_backend(pid, {TERMINATION_TIMEOUT_MS}) FROM {OTHER_CONNECTIONS}"
    )
    with engine.connect() as connection:
        connection.execute(query)
    engine.dispose()
