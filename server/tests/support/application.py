from dewcode.adapters import Adapters
from dewcode.main import create_app
from dewcode.settings import ApiSettings

SESSION_SECRET = "test-secret-" * 3


def create_test_app(database_url):
    settings = ApiSettings(database_url=database_url, session_secret=SESSION_SECRET)
    return create_app(settings, Adapters())
