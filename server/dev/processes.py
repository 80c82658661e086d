"""Runs the production commands as child processes, for tests and benchmarks."""

import os
import secrets
import subprocess
import sys
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import NamedTemporaryFile

COMMAND_PATH = Path(sys.executable).with_name("dewcode")
READY_MESSAGES = {"api": "Uvicorn running on", "worker": "worker started"}


def run_command(database_url: str, *arguments: str) -> None:
    subprocess.run(
        [COMMAND_PATH, *arguments],
        env=_create_environment(database_url),
        stdout=subprocess.DEVNULL,
        check=True,
    )


@contextmanager
def start_command(
    database_url: str, command: str, *options: str
) -> Iterator[subprocess.Popen[bytes]]:
    """Yield the process once it has started up, and kill it afterwards."""
    arguments = [str(COMMAND_PATH), command, *options]
    environment = _create_environment(database_url)
    with (
        NamedTemporaryFile() as log_file,
        subprocess.Popen(arguments, env=environment, stderr=log_file) as process,
    ):
        read_log = Path(log_file.name).read_text
        try:
            wait_until(lambda: process.poll() is not None or READY_MESSAGES[command] in read_log())
            if process.returncode is not None:
                raise RuntimeError(f"`dewcode {command}` exited during start-up: {read_log()}")
            yield process
        finally:
            process.kill()


def wait_until(
    condition: Callable[[], object], *, timeout_seconds: float = 120, interval_seconds: float = 0.02
) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition is still false after {timeout_seconds} seconds")
        time.sleep(interval_seconds)


def _create_environment(database_url: str) -> dict[str, str]:
    return os.environ | {
        "DATABASE_URL": database_url,
        "SESSION_SECRET": secrets.token_hex(),
        "RATE_LIMIT_STORAGE_URL": "memory://",
        "SIGNUPS_PER_HOUR": "100000",
    }
