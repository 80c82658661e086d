import sys

import pytest

from dev.databases import create_temporary_database
from dewcode import cli


@pytest.fixture
def get_exit_message(monkeypatch):
    def run_command(command, **environment):
        monkeypatch.setattr(sys, "argv", ["dewcode", command])
        monkeypatch.delenv("DATABASE_URL", raising=False)
        monkeypatch.delenv("SESSION_SECRET", raising=False)
        for name, value in environment.items():
            monkeypatch.setenv(name, value)
        with pytest.raises(SystemExit) as exit_info:
            cli.main()
        [message] = exit_info.value.code.splitlines()
        return message

    return run_command


def test_missing_database_url_is_named(get_exit_message):
    assert get_exit_message("migrate") == "DATABASE_URL: Field required"


def test_malformed_database_url_is_named(get_exit_message):
    assert get_exit_message("migrate", DATABASE_URL="dewcode").startswith("DATABASE_URL: expected")


def test_unreachable_database_is_named(get_exit_message, tmp_path):
    message = get_exit_message("migrate", DATABASE_URL=f"postgresql:///dewcode?host={tmp_path}")

    assert message.startswith("DATABASE_URL: connection")


def test_unmigrated_database_names_the_command_to_run(get_exit_message):
    with create_temporary_database() as empty_database_url:
        message = get_exit_message("worker", DATABASE_URL=empty_database_url)

    assert message.endswith("run `dewcode migrate`")


def test_missing_session_secret_is_named(get_exit_message, database_url):
    assert "SESSION_SECRET: Field required" in get_exit_message("api", DATABASE_URL=database_url)


def test_missing_model_is_named(get_exit_message, database_url, tmp_path):
    message = get_exit_message(
        "worker", DATABASE_URL=database_url, OCR_MODEL_DIRECTORY=str(tmp_path)
    )

    assert "OCR_MODEL_DIRECTORY" in message
