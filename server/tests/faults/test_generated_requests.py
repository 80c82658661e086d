"""Valid and invalid requests that Schemathesis generates from openapi.json."""

from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from starlette.routing import Mount, Router

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"
CONFIG = {
    "seed": 1,
    "generation": {"max-examples": 15, "database": "none"},
    "phases": {"coverage": {"unexpected-methods": []}},
    "checks": {
        "enabled": False,
        "not_a_server_error": {"enabled": True},
        "response_schema_conformance": {"enabled": True},
    },
}

schema = schemathesis.openapi.from_path(OPENAPI_PATH, config=schemathesis.Config.from_dict(CONFIG))


@pytest.fixture
def mounted_app(app):
    """A mounted application receives no lifespan event, which would start the scheduled jobs."""
    return Router([Mount("", app)])


@pytest.fixture
def analysis_id(premium_user):
    return premium_user.analyze_text()["id"]


@schema.parametrize()
@settings(suppress_health_check=list(HealthCheck))
@pytest.mark.usefixtures("mail_server", "apple_id", "app_store", "play_store")
def test_generated_request_gets_a_documented_reply_and_no_5xx(
    case, mounted_app, premium_user, analysis_id
):
    # A random id would end every request at the 404.
    if "analysis_id" in case.path_parameters:
        case.path_parameters["analysis_id"] = analysis_id

    case.call_and_validate(
        app=mounted_app, headers={"Authorization": premium_user.headers["Authorization"]}
    )
