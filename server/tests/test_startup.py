import sys

import pytest

from dev.databases import create_temporary_database
from dewcode import cli, startup
from dewcode.settings import ApiSettings, load_settings
from tests.support.application import SESSION_SECRET
from tests.support.fake_provider import write_file
from tests.support.mail_server import SMTP_CREDENTIALS

SMTP_ENVIRONMENT = {"SMTP_HOST": "127.0.0.1", "SMTP_SENDER": "codes@example.com"}


@pytest.fixture(autouse=True)
def disable_serving(monkeypatch):
    """End a successful start-up before it opens a port or runs a job."""
    monkeypatch.setattr("dewcode.main.serve_app", lambda _app, _host, _port: None)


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


@pytest.fixture
def api_environment(database_url):
    return {"DATABASE_URL": database_url, "SESSION_SECRET": SESSION_SECRET}


@pytest.fixture
def list_startup_warnings(monkeypatch, caplog, api_environment):
    def start_api():
        for name, value in api_environment.items():
            monkeypatch.setenv(name, value)
        cli.start_api()
        return caplog.messages

    return start_api


def test_missing_database_url_is_named(get_exit_message):
    assert get_exit_message("migrate") == "DATABASE_URL: Field required"


def test_malformed_database_url_is_named(get_exit_message):
    assert get_exit_message("migrate", DATABASE_URL="dewcode").startswith("DATABASE_URL: expected")


def test_unreachable_database_is_named(get_exit_message, tmp_path):
    message = get_exit_message("migrate", DATABASE_URL=f"postgresql:///dewcode?host={tmp_path}")

    assert message.startswith("DATABASE_URL: connection")


@pytest.mark.parametrize("command", ["worker", "seed-catalogue"])
def test_unmigrated_database_names_the_command_to_run(get_exit_message, command):
    with create_temporary_database() as empty_database_url:
        message = get_exit_message(command, DATABASE_URL=empty_database_url)

    assert message.endswith("run `dewcode migrate`")


def test_schema_behind_the_code_names_the_command_to_run(
    get_exit_message, database_url, monkeypatch
):
    monkeypatch.setattr(startup, "REQUIRED_SCHEMA_REVISION", startup.REQUIRED_SCHEMA_REVISION + 1)

    assert get_exit_message("worker", DATABASE_URL=database_url).endswith("run `dewcode migrate`")


def test_unreachable_rate_limit_storage_is_named(get_exit_message, api_environment, tmp_path):
    storage_url = f"redis+unix://{tmp_path}/missing"

    message = get_exit_message("api", **api_environment, RATE_LIMIT_STORAGE_URL=storage_url)

    assert message == "RATE_LIMIT_STORAGE_URL: the storage does not answer"


def test_missing_session_secret_is_named(get_exit_message, database_url):
    assert "SESSION_SECRET: Field required" in get_exit_message("api", DATABASE_URL=database_url)


def test_missing_model_is_named(get_exit_message, database_url, tmp_path):
    message = get_exit_message(
        "worker", DATABASE_URL=database_url, OCR_MODEL_DIRECTORY=str(tmp_path)
    )

    assert "OCR_MODEL_DIRECTORY" in message


def test_each_unconfigured_provider_logs_one_warning(list_startup_warnings):
    assert list_startup_warnings() == [
        "email linking is disabled; set SMTP_HOST, SMTP_SENDER",
        "Sign in with Apple is disabled; set APPLE_SIGN_IN_TEAM_ID, APPLE_SIGN_IN_KEY_ID, "
        "APPLE_SIGN_IN_KEY_FILE",
        "App Store billing is disabled; set APP_STORE_ISSUER_ID, APP_STORE_KEY_ID, "
        "APP_STORE_KEY_FILE, APP_STORE_ROOT_CERTIFICATE_FILE",
        "Google Play billing is disabled; set PLAY_STORE_SERVICE_ACCOUNT_FILE",
    ]


@pytest.mark.usefixtures("mail_server", "apple_id", "app_store", "play_store")
def test_configured_providers_log_no_warning(list_startup_warnings):
    assert list_startup_warnings() == []


def test_empty_variable_counts_as_unset(list_startup_warnings, monkeypatch):
    monkeypatch.setenv("SMTP_HOST", "")

    assert list_startup_warnings()[0].startswith("email linking is disabled")


@pytest.mark.parametrize(
    ("environment", "expected_name"),
    [
        ({"SMTP_HOST": "127.0.0.1"}, "SMTP_SENDER"),
        ({"SMTP_PORT": "587"}, "SMTP_HOST"),
        (SMTP_ENVIRONMENT | {"SMTP_USERNAME": "dewcode"}, "SMTP_PASSWORD"),
        (SMTP_ENVIRONMENT | {"SMTP_PASSWORD": "password"}, "SMTP_USERNAME"),
        (SMTP_ENVIRONMENT | SMTP_CREDENTIALS | {"SMTP_SECURITY": "none"}, "SMTP_SECURITY"),
        ({"APPLE_SIGN_IN_TEAM_ID": "TEAM"}, "APPLE_SIGN_IN_KEY_ID"),
        ({"APP_STORE_KEY_ID": "KEY"}, "APP_STORE_ISSUER_ID"),
        ({"PLAY_STORE_SERVICE_ACCOUNT_FILE": "missing.json"}, "PLAY_STORE_SERVICE_ACCOUNT_FILE"),
    ],
)
def test_incomplete_provider_settings_are_named(
    get_exit_message, api_environment, environment, expected_name
):
    message = get_exit_message("api", **api_environment, **environment)

    assert message.startswith(f"{expected_name}: ")


@pytest.mark.usefixtures("apple_id", "app_store", "play_store")
@pytest.mark.parametrize(
    "variable_name",
    [
        "APPLE_SIGN_IN_KEY_FILE",
        "APP_STORE_KEY_FILE",
        "APP_STORE_ROOT_CERTIFICATE_FILE",
        "PLAY_STORE_SERVICE_ACCOUNT_FILE",
    ],
)
def test_malformed_key_file_is_named(get_exit_message, api_environment, tmp_path, variable_name):
    environment = {variable_name: write_file(tmp_path / "malformed", b"not a key")}

    message = get_exit_message("api", **api_environment, **environment)

    assert message.startswith(f"{variable_name}: expected")


def test_previous_secrets_are_read_from_a_json_array(monkeypatch, api_environment):
    environment = api_environment | {"PREVIOUS_SESSION_SECRETS": f'["{"p" * 32}"]'}
    for name, value in environment.items():
        monkeypatch.setenv(name, value)

    secrets = load_settings(ApiSettings).accepted_secrets

    assert [secret.get_secret_value() for secret in secrets] == [SESSION_SECRET, "p" * 32]


def test_previous_secret_outside_a_json_array_is_named(get_exit_message, api_environment):
    message = get_exit_message("api", **api_environment, PREVIOUS_SESSION_SECRETS="p" * 32)

    assert message.startswith("PREVIOUS_SESSION_SECRETS: Invalid JSON")
