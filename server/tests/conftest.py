import os
from dataclasses import replace

import httpx2
import pytest
from fastapi.testclient import TestClient
from sqlalchemy import delete

from dev.databases import create_temporary_database
from dewcode.accounts.models import Plan, User
from dewcode.adapters import Adapters, load_adapters
from dewcode.analyses.pipeline import AnalysisPipeline
from dewcode.api.rate_limiter import RateLimiter
from dewcode.catalogue.assembly.build import build_catalogue
from dewcode.linking.models import EmailCodeFailure
from dewcode.matching.matcher import IngredientMatcher
from tests.support.api_user import ApiUser
from tests.support.application import create_test_app
from tests.support.database import prepare_database
from tests.support.fake_apple_id import FakeAppleId
from tests.support.fake_stores import FakeAppStore, FakePlayStore
from tests.support.mail_server import MailServer
from tests.support.photos import FakeLabelReader

PROVIDER_VARIABLE_PREFIXES = ("SMTP_", "APPLE_SIGN_IN_", "APP_STORE_", "PLAY_STORE_")


@pytest.fixture(autouse=True)
def clear_provider_settings(monkeypatch):
    """Keep a developer's own settings from connecting a test to a real provider."""
    for name in list(os.environ):
        if name.startswith(PROVIDER_VARIABLE_PREFIXES):
            monkeypatch.delenv(name)


@pytest.fixture(scope="session")
def catalogue():
    return build_catalogue()


@pytest.fixture(scope="session")
def matcher(catalogue):
    return IngredientMatcher(catalogue.entries)


@pytest.fixture(scope="session")
def database_url(catalogue):
    with create_temporary_database() as url:
        prepare_database(url, catalogue)
        yield url


@pytest.fixture(scope="session")
def shared_app(database_url):
    return create_test_app(database_url)


@pytest.fixture
def app(shared_app):
    """The application with no users, no adapters and no counted requests."""
    initial_context = shared_app.state.context
    context = replace(initial_context, adapters=Adapters(), rate_limiter=RateLimiter("memory://"))
    shared_app.state.context = context
    with context.session_factory.begin() as session:
        session.execute(delete(User))
        session.execute(delete(EmailCodeFailure))
    yield shared_app
    shared_app.state.context = initial_context


@pytest.fixture
def settings(app):
    return app.state.context.settings


@pytest.fixture
def session_factory(app):
    return app.state.context.session_factory


@pytest.fixture
def client(app):
    """A client with no token."""
    return TestClient(app)


@pytest.fixture
def fake_reader():
    return FakeLabelReader()


@pytest.fixture
def pipeline(app, session_factory, fake_reader):
    return AnalysisPipeline(session_factory, fake_reader, app.state.context.matcher_cache)


@pytest.fixture
def user(app, pipeline):
    return ApiUser(app, pipeline)


@pytest.fixture
def other_user(app, pipeline):
    return ApiUser(app, pipeline)


@pytest.fixture
def premium_user(app, pipeline):
    api_user = ApiUser(app, pipeline)
    api_user.set_plan(Plan.PREMIUM)
    return api_user


@pytest.fixture
def providers_by_host():
    return {}


@pytest.fixture
def configure_adapters(app, monkeypatch, providers_by_host):
    """Return a function that loads the production adapters, connected to stand-ins only."""

    def route_request(request):
        return providers_by_host[request.url.host].handle_request(request)

    def apply_environment(environment):
        for name, value in environment.items():
            monkeypatch.setenv(name, value)
        http_client = httpx2.Client(transport=httpx2.MockTransport(route_request), trust_env=False)
        adapters = load_adapters(app.state.context.settings, http_client)
        app.state.context = replace(app.state.context, adapters=adapters)

    return apply_environment


@pytest.fixture
def connect_provider(configure_adapters, providers_by_host, tmp_path):
    def create_provider(provider_class):
        provider = provider_class(tmp_path)
        providers_by_host.update(dict.fromkeys(provider.hosts, provider))
        configure_adapters(provider.environment)
        return provider

    return create_provider


@pytest.fixture
def apple_id(connect_provider):
    return connect_provider(FakeAppleId)


@pytest.fixture
def app_store(connect_provider):
    return connect_provider(FakeAppStore)


@pytest.fixture
def play_store(connect_provider):
    return connect_provider(FakePlayStore)


@pytest.fixture
def mail_server(configure_adapters, tmp_path):
    with MailServer(tmp_path) as server:
        configure_adapters(server.environment)
        yield server
