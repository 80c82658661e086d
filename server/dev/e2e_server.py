"""The server side of the end-to-end tests, which test/e2e/serverProcess.js runs."""

import os
import socket
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import UUID

import typer
from sqlalchemy import func, select

from dev.databases import create_temporary_database, get_database_url
from dev.processes import run_command, start_command, wait_until
from dewcode.analyses.models import AnalysisPhoto
from dewcode.cli import run_command_line
from dewcode.database import connect_database

HOST = "127.0.0.1"

commands = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@commands.command("serve")
def serve_temporary_database(port: int, mail_log_path: Path) -> None:
    """Run the dev API and a worker on a new database, and print its URL once both are ready."""
    if _is_port_open(port):
        sys.exit(f"port {port} is already in use on {HOST}")
    with create_temporary_database() as database_url:
        run_command(database_url, "migrate")
        run_command(database_url, "seed-catalogue")
        with (
            _start_dev_api(database_url, port, mail_log_path) as api_process,
            start_command(database_url, "worker"),
        ):
            wait_until(lambda: api_process.poll() is not None or _is_port_open(port))
            if api_process.returncode is not None:
                sys.exit(f"the API exited with code {api_process.returncode} during start-up")
            typer.echo(database_url)
            # Standard input also closes when the test runner is killed, so cleanup always runs.
            sys.stdin.read()


@commands.command("count-photos")
def print_photo_count(analysis_id: UUID) -> None:
    """Print the number of rows that the photo table of DATABASE_URL holds for an analysis."""
    photos = AnalysisPhoto.__table__
    query = select(func.count()).where(photos.c.analysis_id == analysis_id)
    with connect_database(get_database_url()).connect() as connection:
        typer.echo(connection.scalar(query))


@contextmanager
def _start_dev_api(
    database_url: str, port: int, mail_log_path: Path
) -> Iterator[subprocess.Popen[bytes]]:
    arguments = [sys.executable, "-m", "dev", "api", "--host", HOST, "--port", str(port)]
    environment = os.environ | {"DATABASE_URL": database_url}
    mail_log_path.parent.mkdir(parents=True, exist_ok=True)
    with (
        mail_log_path.open("wb") as mail_log,
        subprocess.Popen(arguments, env=environment, stdout=mail_log) as process,
    ):
        try:
            yield process
        finally:
            process.kill()


def _is_port_open(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex((HOST, port)) == 0


if __name__ == "__main__":
    run_command_line(commands)
