import threading
from functools import partial

import pytest

from dewcode.accounts.users import lock_user
from dewcode.database import SessionFactory, connect_database
from dewcode.worker import process_queue
from tests.faults.final_state import ONE_CHARGED_RESULT, FinalState, read_final_state
from tests.support.concurrency import intercept_commit
from tests.support.database import terminate_connections
from tests.support.photos import create_blank_photo
from tests.support.replies import read_error


@pytest.fixture
def drop_connections(database_url):
    return partial(terminate_connections, database_url)


def test_api_replaces_dropped_idle_connections(user, pipeline, drop_connections):
    drop_connections()

    user.submit_photo()

    assert read_final_state(pipeline) == ONE_CHARGED_RESULT


def test_submission_dropped_before_its_commit_returns_503(
    user, pipeline, session_factory, drop_connections
):
    with intercept_commit(session_factory, drop_connections):
        response = user.post_photos([create_blank_photo()])

    assert read_error(response) == (503, "database_unavailable")
    assert read_final_state(pipeline) == FinalState()


def test_analysis_survives_connections_dropped_while_its_photo_is_read(
    user, pipeline, fake_reader, drop_connections
):
    user.submit_photo()
    fake_reader.on_read = drop_connections

    assert read_final_state(pipeline) == ONE_CHARGED_RESULT


@pytest.mark.parametrize("stage", [1, 2, 3, 4])
def test_stage_dropped_before_its_commit_is_refunded(
    user, pipeline, session_factory, drop_connections, stage
):
    user.submit_photo()
    job = pipeline.claim_job()

    with intercept_commit(session_factory, drop_connections, commit_index=stage - 1):
        pipeline.run_job(job)

    assert read_final_state(pipeline) == FinalState({"internal_error": 1})


def test_worker_claims_again_after_a_dropped_claim(
    user, pipeline, session_factory, fake_reader, drop_connections, monkeypatch
):
    monkeypatch.setattr("dewcode.worker.RECONNECT_INTERVAL_SECONDS", 0)
    user.submit_photo()
    stop_event = threading.Event()
    fake_reader.on_read = stop_event.set

    with intercept_commit(session_factory, drop_connections):
        process_queue(pipeline, stop_event)

    assert read_final_state(pipeline) == ONE_CHARGED_RESULT


def test_user_lock_of_a_frozen_process_is_released(user, pipeline, database_url, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr("dewcode.database.IDLE_TRANSACTION_TIMEOUT_MS", 1000)
        frozen_session = SessionFactory(connect_database(database_url))()
    lock_user(frozen_session, user.id)

    user.submit_photo()

    frozen_session.invalidate()
    assert read_final_state(pipeline) == ONE_CHARGED_RESULT
