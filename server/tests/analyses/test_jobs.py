from datetime import timedelta

import pytest
from sqlalchemy import func, select

from dewcode.analyses.jobs import delete_expired_photos, fail_timed_out_analyses
from dewcode.analyses.models import AnalysisPhoto
from tests.support.database import count_rows, wait_for_older_transactions

pytestmark = pytest.mark.time_machine("2027-01-15T12:00:00Z", tick=False)


def test_analysis_with_no_stage_for_120_seconds_times_out(user, session_factory, time_machine):
    analysis_id = user.submit_photo()
    time_machine.shift(121)

    fail_timed_out_analyses(session_factory)

    assert user.get_analysis(analysis_id)["errorCode"] == "timeout"


def test_timeout_refunds_the_unit_and_deletes_the_photo(user, session_factory, time_machine):
    user.submit_photo()
    time_machine.shift(121)

    fail_timed_out_analyses(session_factory)

    assert (user.get_quota()["used"], count_rows(session_factory, AnalysisPhoto)) == (0, 0)


def test_completed_stage_restarts_the_timeout(user, pipeline, session_factory, time_machine):
    analysis_id = user.submit_photo()
    time_machine.shift(100)
    pipeline.run_reading_stage(pipeline.claim_job())
    time_machine.shift(100)

    fail_timed_out_analyses(session_factory)

    assert user.get_analysis(analysis_id)["status"] == "matching"


@pytest.mark.parametrize(("age_minutes", "expected_count"), [(9, 1), (11, 0)])
def test_photo_is_deleted_after_10_minutes(
    user, session_factory, time_machine, age_minutes, expected_count
):
    user.submit_photo()
    time_machine.shift(timedelta(minutes=age_minutes))

    delete_expired_photos(session_factory)

    assert count_rows(session_factory, AnalysisPhoto) == expected_count


def test_cleanup_removes_deleted_photos_from_the_data_file(user, session_factory):
    user.run_analysis(user.submit_photo())
    wait_for_older_transactions(session_factory)

    delete_expired_photos(session_factory)

    with session_factory.begin() as session:
        assert session.scalar(select(func.pg_relation_size(AnalysisPhoto.__tablename__))) == 0


def test_cleanup_deletes_photos_while_the_table_is_in_use(user, session_factory, time_machine):
    user.submit_photo()
    time_machine.shift(timedelta(minutes=11))

    with session_factory.begin() as reading_session:
        reading_session.execute(select(AnalysisPhoto.position))
        delete_expired_photos(session_factory)

    assert count_rows(session_factory, AnalysisPhoto) == 0
