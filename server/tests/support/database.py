from sqlalchemy import func, select

from dewcode.catalogue.seeding import seed_catalogue
from dewcode.database import SessionFactory, connect_database
from dewcode.migration import migrate_database


def prepare_database(database_url, catalogue):
    engine = connect_database(database_url)
    migrate_database(engine)
    seed_catalogue(SessionFactory(engine), catalogue, fingerprint="initial")
    engine.dispose()


def count_rows(session_factory, table):
    with session_factory.begin() as session:
        return session.scalar(select(func.count()).select_from(table))
