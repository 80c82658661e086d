"""Alembic's entry point. It uses the caller's engine, or else DATABASE_URL."""

from importlib import import_module

from alembic import context

from dewcode.database import Base, connect_database
from dewcode.settings import DatabaseSettings, load_settings

MODEL_MODULES = [
    "dewcode.accounts.models",
    "dewcode.analyses.models",
    "dewcode.blacklist.models",
    "dewcode.catalogue.models",
    "dewcode.idempotency",
    "dewcode.linking.models",
    "dewcode.quota.models",
    "dewcode.subscriptions.models",
]

for module_name in MODEL_MODULES:
    import_module(module_name)

engine = context.config.attributes.get("engine") or connect_database(
    load_settings(DatabaseSettings).database_url
)
with engine.begin() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()
