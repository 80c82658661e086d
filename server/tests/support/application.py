from dataclasses import replace

from pydantic import SecretStr

from dewcode.adapters import Adapters
from dewcode.main import create_app
from dewcode.settings import ApiSettings

SESSION_SECRET = "test-secret-" * 3
ROTATED_SECRET = SecretStr("rotated-secret-" * 3)


def create_test_app(database_url):
    settings = ApiSettings(database_url=database_url, session_secret=SESSION_SECRET)
    return create_app(settings, Adapters())


def rotate_secret(app, *, keep_previous=True):
    settings = app.state.context.settings.model_copy()
    settings.previous_session_secrets = [settings.session_secret] if keep_previous else []
    settings.session_secret = ROTATED_SECRET
    app.state.context = replace(app.state.context, settings=settings)
