from datetime import UTC, datetime

import pytest

from dewcode.subscriptions.jobs import refresh_due_subscriptions
from dewcode.subscriptions.models import Store


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to(datetime(2027, 1, 10, tzinfo=UTC), tick=False)


@pytest.fixture(params=["app_store", "play_store"])
def store(request):
    return request.getfixturevalue(request.param)


@pytest.fixture
def run_refresh_job(app, time_machine):
    """Return a function that moves to a time, or by a duration, and runs the scheduled job."""

    def run_job_at(destination):
        time_machine.move_to(destination)
        for store in Store:
            refresh_due_subscriptions(app.state.context, store)

    return run_job_at
