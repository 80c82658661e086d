"""The production entry point: the `dewcode` command.

Commands import their modules when they run, so that the API never loads the recognizer and
`seed-catalogue` exits quickly when nothing changed.
"""

import json
import logging
import sys
from pathlib import Path

import typer

from dewcode.catalogue.errors import CatalogueDataError
from dewcode.errors import ConfigurationError
from dewcode.settings import ApiSettings, DatabaseSettings, WorkerSettings, load_settings

commands = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@commands.command("api")
def start_api(host: str = "127.0.0.1", port: int = 8000) -> None:
    """Serve the HTTP API and run the scheduled jobs."""
    import httpx2

    from dewcode.adapters import load_adapters, log_absent_adapters
    from dewcode.main import create_app, serve_app

    settings = load_settings(ApiSettings)
    with httpx2.Client() as http_client:
        adapters = load_adapters(settings, http_client)
        app = create_app(settings, adapters)
        log_absent_adapters(adapters)
        serve_app(app, host, port)


@commands.command("worker")
def start_worker() -> None:
    """Process queued analyses."""
    from dewcode.worker import run_worker

    run_worker(load_settings(WorkerSettings))


@commands.command("migrate")
def apply_migrations() -> None:
    """Upgrade the database schema."""
    from dewcode.database import connect_database
    from dewcode.migration import migrate_database

    migrate_database(connect_database(load_settings(DatabaseSettings).database_url))


@commands.command("seed-catalogue")
def seed_changed_catalogue() -> None:
    """Store the catalogue if it changed, and update the saved results that it affects."""
    from dewcode.catalogue.fingerprint import calculate_catalogue_fingerprint, is_fingerprint_stored

    database_url = load_settings(DatabaseSettings).database_url
    fingerprint = calculate_catalogue_fingerprint()
    if is_fingerprint_stored(database_url, fingerprint):
        typer.echo("catalogue is unchanged")
        return

    from dewcode.catalogue.assembly.build import build_catalogue
    from dewcode.catalogue.seeding import seed_catalogue
    from dewcode.startup import open_migrated_database

    session_factory = open_migrated_database(database_url)
    changed_count = seed_catalogue(session_factory, build_catalogue(), fingerprint)
    typer.echo(f"catalogue seeded: {changed_count} ingredients added or changed")


@commands.command("import-sources")
def import_source_files(source_directory: Path) -> None:
    """Rewrite the catalogue's facts file from the publishers' files."""
    from dewcode.catalogue.importers.import_sources import import_sources

    typer.echo("\n".join(import_sources(source_directory).format_lines()))


@commands.command("export-openapi")
def export_openapi(output_path: Path) -> None:
    """Write the OpenAPI document."""
    from dewcode.main import define_api

    output_path.write_text(json.dumps(define_api().openapi(), indent=2) + "\n")


def run_command_line(application: typer.Typer) -> None:
    """Run a command, and report a fault in the settings or the data as one line."""
    # Libraries stay at WARNING, because their INFO records hold URLs with tokens.
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
    logging.getLogger("dewcode").setLevel(logging.INFO)
    try:
        application()
    except (ConfigurationError, CatalogueDataError) as error:
        sys.exit(str(error))


def main() -> None:
    run_command_line(commands)
