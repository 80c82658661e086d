from dewcode.analyses.models import AnalysisPhoto
from tests.support.database import count_rows
from tests.support.replies import read_error, read_json


def cancel_analysis(user, analysis_id):
    return user.post(f"/analyses/{analysis_id}/cancel")


def test_cancel_refunds_the_unit(user):
    analysis = read_json(cancel_analysis(user, user.submit_photo()))

    assert (analysis["status"], user.get_quota()["used"]) == ("cancelled", 0)


def test_cancel_deletes_the_photo(user, session_factory):
    cancel_analysis(user, user.submit_photo())

    assert count_rows(session_factory, AnalysisPhoto) == 0


def test_repeated_cancel_refunds_once(user):
    user.analyze_text()
    analysis_id = user.submit_photo()

    for _ in range(2):
        read_json(cancel_analysis(user, analysis_id))

    assert user.get_quota()["used"] == 1


def test_cancel_during_stage_1_stops_the_pipeline(user, fake_reader):
    analysis_id = user.submit_photo()
    fake_reader.on_read = lambda: cancel_analysis(user, analysis_id)

    analysis = user.run_analysis(analysis_id)

    assert (analysis["status"], analysis["ingredients"]) == ("cancelled", [])


def test_cancel_after_stage_1_succeeds(user, pipeline):
    analysis_id = user.submit_photo()
    pipeline.run_reading_stage(pipeline.claim_job())

    assert read_json(cancel_analysis(user, analysis_id))["status"] == "cancelled"


def test_cancel_after_stage_2_returns_409(user, pipeline):
    analysis_id = user.submit_photo()
    job = pipeline.claim_job()
    pipeline.run_matching_stage(job, pipeline.run_reading_stage(job))

    assert read_error(cancel_analysis(user, analysis_id)) == (409, "analysis_not_cancellable")


def test_deleted_analysis_returns_404(user):
    path = f"/analyses/{user.analyze_text()['id']}"

    user.delete(path)

    assert read_error(user.get(path)) == (404, "not_found")


def test_deleting_a_queued_analysis_refunds_the_unit(user):
    user.delete(f"/analyses/{user.submit_photo()}")

    assert user.get_quota()["used"] == 0


def test_deleting_a_finished_analysis_refunds_nothing(user):
    user.delete(f"/analyses/{user.analyze_text()['id']}")

    assert user.get_quota()["used"] == 1
