"""The development entry point: the production server with local defaults and stand-ins."""

import os

import typer
from fastapi.middleware.cors import CORSMiddleware

from dev.console_mailer import ConsoleMailer
from dev.databases import DEFAULT_DATABASE_URL, create_database_if_missing
from dev.sandbox_store import SandboxStoreClient
from dewcode import cli
from dewcode.adapters import Adapters
from dewcode.main import create_app, serve_app
from dewcode.settings import ApiSettings, load_settings
from dewcode.subscriptions.models import Store

DEFAULT_ENVIRONMENT = {
    "DATABASE_URL": DEFAULT_DATABASE_URL,
    "SESSION_SECRET": "development-secret-that-protects-nothing",
    "SIGNUPS_PER_HOUR": "100000",
}

commands = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
commands.command("worker")(cli.start_worker)


@commands.command("prepare")
def prepare_database() -> None:
    """Create the database if it is missing, migrate it, and seed a changed catalogue."""
    create_database_if_missing()
    cli.apply_migrations()
    cli.seed_changed_catalogue()


@commands.command("api")
def start_api(host: str = "0.0.0.0", port: int = 8000) -> None:
    """Serve the API to phones on the local network and to the browser preview."""
    stores = {store: SandboxStoreClient(store) for store in Store}
    app = create_app(load_settings(ApiSettings), Adapters(mailer=ConsoleMailer(), stores=stores))
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )
    serve_app(app, host, port)


if __name__ == "__main__":
    for name, value in DEFAULT_ENVIRONMENT.items():
        os.environ.setdefault(name, value)
    cli.run_command_line(commands)
