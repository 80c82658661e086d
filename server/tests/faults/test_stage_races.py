"""An operation and a stage whose transactions overlap, in both orders."""

from contextlib import suppress
from datetime import timedelta
from functools import partial

import pytest

from dewcode.analyses.jobs import STAGE_TIMEOUT, fail_timed_out_analyses
from dewcode.analyses.pipeline import AnalysisEndedError
from tests.faults.final_state import ONE_CHARGED_RESULT, FinalState, read_final_state
from tests.support.concurrency import run_overlapping
from tests.support.replies import collect_alerts

TRANSCRIPTS = ["Ingredients: Aqua, Glycerin, Retinol"]

in_every_stage = pytest.mark.parametrize("stage", [1, 2, 3, 4])
in_both_orders = pytest.mark.parametrize("first_commit", ["stage", "operation"])


@pytest.fixture
def analysis_id(user):
    return user.submit_photo()


@pytest.fixture
def race_stage(pipeline, session_factory, analysis_id):
    """Return a function that runs all stages of the analysis, with one overlapping an operation."""
    job = pipeline.claim_job()
    stage_functions = [
        partial(pipeline.run_reading_stage, job),
        partial(pipeline.run_matching_stage, job, TRANSCRIPTS),
        partial(pipeline.run_scoring_stage, job),
        partial(pipeline.run_alerting_stage, job),
    ]

    def run_stages(start_index, end_index):
        with suppress(AnalysisEndedError):
            for run_stage in stage_functions[start_index:end_index]:
                run_stage()

    def run_race(operation, stage, first_commit):
        operations = [partial(run_stages, stage - 1, stage), operation]
        if first_commit == "operation":
            operations.reverse()
        run_stages(0, stage - 1)
        run_overlapping(session_factory, *operations)
        run_stages(stage, len(stage_functions))

    return run_race


@pytest.mark.parametrize(
    ("stage", "first_commit"), [(1, "operation"), (1, "stage"), (2, "operation")]
)
def test_cancel_before_stage_2_commits_is_refunded(
    user, pipeline, analysis_id, race_stage, stage, first_commit
):
    race_stage(partial(user.post, f"/analyses/{analysis_id}/cancel"), stage, first_commit)

    assert read_final_state(pipeline) == FinalState({"cancelled": 1})


@pytest.mark.parametrize("stage", [2, 3, 4])
def test_cancel_after_stage_2_commits_keeps_the_result(
    user, pipeline, analysis_id, race_stage, stage
):
    race_stage(partial(user.post, f"/analyses/{analysis_id}/cancel"), stage, "stage")

    assert read_final_state(pipeline) == ONE_CHARGED_RESULT


@in_every_stage
def test_timeout_before_a_stage_commits_is_refunded(
    pipeline, session_factory, race_stage, stage, monkeypatch
):
    monkeypatch.setattr("dewcode.analyses.jobs.STAGE_TIMEOUT", timedelta(0))

    race_stage(partial(fail_timed_out_analyses, session_factory), stage, "operation")

    assert read_final_state(pipeline) == FinalState({"timeout": 1})


@pytest.mark.time_machine("2027-01-15T12:00:00Z")
def test_stage_that_commits_first_prevents_the_timeout(
    pipeline, session_factory, race_stage, time_machine
):
    time_machine.shift(2 * STAGE_TIMEOUT)

    race_stage(partial(fail_timed_out_analyses, session_factory), 1, "stage")

    assert read_final_state(pipeline) == ONE_CHARGED_RESULT


@pytest.mark.parametrize(
    ("stage", "first_commit", "expected_used_count"),
    [
        (1, "operation", 0),
        (1, "stage", 0),
        (2, "operation", 0),
        (2, "stage", 1),
        (3, "operation", 1),
        (4, "stage", 1),
    ],
)
def test_deletion_is_refunded_until_stage_2_commits(
    user, pipeline, analysis_id, race_stage, stage, first_commit, expected_used_count
):
    race_stage(partial(user.delete, f"/analyses/{analysis_id}"), stage, first_commit)

    assert read_final_state(pipeline) == FinalState(used_unit_count=expected_used_count)


@in_every_stage
@in_both_orders
def test_account_deletion_during_a_stage_leaves_nothing(
    user, pipeline, race_stage, stage, first_commit
):
    race_stage(partial(user.delete, "/account"), stage, first_commit)

    assert read_final_state(pipeline) == FinalState()


@in_every_stage
@in_both_orders
def test_profile_change_during_a_stage_raises_its_alert(
    user, analysis_id, race_stage, stage, first_commit
):
    race_stage(partial(user.save_profile, pregnant=True), stage, first_commit)

    assert collect_alerts(user.get_analysis(analysis_id)) == {"retinol": ["pregnancy"]}


@in_both_orders
def test_blacklist_change_during_stage_4_raises_its_alert(
    user, analysis_id, race_stage, first_commit
):
    race_stage(partial(user.add_to_blacklist, ingredientId="glycerin"), 4, first_commit)

    assert collect_alerts(user.get_analysis(analysis_id)) == {"glycerin": ["blacklist"]}
