from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import text

from dewcode.database import Base


def test_migrations_build_the_schema_of_the_models(session_factory):
    with session_factory.begin() as session:
        context = MigrationContext.configure(session.connection())

        assert compare_metadata(context, Base.metadata) == []


def test_photo_table_is_unlogged(session_factory):
    query = text("SELECT relpersistence FROM pg_class WHERE relname = 'analysis_photos'")

    with session_factory.begin() as session:
        assert session.scalar(query) == "u"
