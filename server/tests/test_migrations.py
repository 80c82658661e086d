from alembic.autogenerate import compare_metadata
from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import text

from dewcode.database import Base
from dewcode.migration import ALEMBIC_CONFIG_PATH
from dewcode.startup import REQUIRED_SCHEMA_REVISION


def test_migrations_build_the_schema_of_the_models(session_factory):
    with session_factory.begin() as session:
        context = MigrationContext.configure(session.connection())

        assert compare_metadata(context, Base.metadata) == []


def test_startup_requires_the_newest_migration():
    head_revision = ScriptDirectory.from_config(Config(ALEMBIC_CONFIG_PATH)).get_current_head()

    assert int(head_revision) == REQUIRED_SCHEMA_REVISION


def test_photo_table_is_unlogged(session_factory):
    query = text("SELECT relpersistence FROM pg_class WHERE relname = 'analysis_photos'")

    with session_factory.begin() as session:
        assert session.scalar(query) == "u"
