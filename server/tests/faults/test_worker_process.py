"""Signals sent to a real `dewcode worker` process during stage 1."""

import signal

import pytest

from dev.label_rendering import render_label
from dev.processes import start_command, wait_until
from dewcode.accounts.users import lock_user
from dewcode.analyses.jobs import STAGE_TIMEOUT, fail_timed_out_analyses
from dewcode.clock import get_current_time
from tests.faults.final_state import ONE_CHARGED_RESULT, FinalState, read_final_state
from tests.support.database import has_blocked_connection

EXIT_TIMEOUT_SECONDS = 60


@pytest.fixture
def signal_busy_worker(user, session_factory, database_url):
    def send_signal(signal_number):
        with start_command(database_url, "worker") as worker:
            worker.send_signal(signal.SIGSTOP)
            user.post_photos([render_label("Ingredients: Aqua, Glycerin, Panthenol")])
            with session_factory.begin() as session:
                # The worker claims the analysis, but cannot complete stage 1 without this lock.
                lock_user(session, user.id)
                worker.send_signal(signal.SIGCONT)
                wait_until(lambda: has_blocked_connection(session_factory))
                worker.send_signal(signal_number)
            worker.wait(EXIT_TIMEOUT_SECONDS)

    return send_signal


def test_analysis_of_a_killed_worker_times_out_and_is_refunded(
    pipeline, session_factory, signal_busy_worker, time_machine
):
    signal_busy_worker(signal.SIGKILL)
    time_machine.move_to(get_current_time() + 2 * STAGE_TIMEOUT)

    fail_timed_out_analyses(session_factory)

    assert read_final_state(pipeline) == FinalState({"timeout": 1})


def test_terminated_worker_finishes_its_analysis(pipeline, signal_busy_worker):
    signal_busy_worker(signal.SIGTERM)

    assert read_final_state(pipeline) == ONE_CHARGED_RESULT
