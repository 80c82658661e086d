from dataclasses import replace

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import delete

from dev.databases import create_temporary_database
from dewcode.accounts.models import Plan, User
from dewcode.analyses.pipeline import AnalysisPipeline
from dewcode.api.rate_limiter import RateLimiter
from dewcode.catalogue.assembly.build import build_catalogue
from dewcode.matching.matcher import IngredientMatcher
from tests.support.api_user import ApiUser
from tests.support.application import create_test_app
from tests.support.database import prepare_database
from tests.support.photos import FakeLabelReader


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
    """The application with no users and no counted requests."""
    context = replace(shared_app.state.context, rate_limiter=RateLimiter("memory://"))
    shared_app.state.context = context
    with context.session_factory.begin() as session:
        session.execute(delete(User))
    return shared_app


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
