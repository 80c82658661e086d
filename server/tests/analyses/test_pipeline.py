from sqlalchemy import delete

from dewcode.analyses.models import AnalysisPhoto
from tests.support.database import count_rows
from tests.support.photos import create_blank_photo
from tests.support.replies import collect_alerts, list_ingredient_ids, read_json


def get_progress(user, analysis_id):
    analysis = user.get_analysis(analysis_id)
    return analysis["stage"], analysis["status"]


def raise_reader_error():
    raise RuntimeError("inference failed")


def test_status_advances_with_each_stage(user, pipeline):
    analysis_id = user.submit_photo()
    job = pipeline.claim_job()
    progress = [get_progress(user, analysis_id)]

    transcripts = pipeline.run_reading_stage(job)
    progress.append(get_progress(user, analysis_id))
    pipeline.run_matching_stage(job, transcripts)
    progress.append(get_progress(user, analysis_id))
    pipeline.run_scoring_stage(job)
    progress.append(get_progress(user, analysis_id))
    pipeline.run_alerting_stage(job)
    progress.append(get_progress(user, analysis_id))

    assert progress == list(enumerate(["reading", "matching", "scoring", "alerting", "done"]))


def test_names_are_available_after_stage_2(user, pipeline):
    analysis_id = user.submit_text("Aqua, Glycerin")
    job = pipeline.claim_job()

    pipeline.run_matching_stage(job, pipeline.run_reading_stage(job))

    assert list_ingredient_ids(user.get_analysis(analysis_id)) == ["aqua", "glycerin"]


def test_acceptance_2_isopropyl_myristate_is_red_with_comedogenic_rating_5(user, fake_reader):
    fake_reader.transcript = "Ingredients: Aqua, Isopropyl Myristate"

    entry = user.run_analysis(user.submit_photo())["ingredients"][1]

    assert (entry["highlightRed"], entry["ingredient"]["comedogenic"]) == (True, 5)


def test_acceptance_5_empty_transcript_fails_with_no_ingredients_and_is_refunded(user, fake_reader):
    fake_reader.transcript = ""

    analysis = user.run_analysis(user.submit_photo())

    assert (analysis["status"], analysis["errorCode"]) == ("failed", "no_ingredients")
    assert user.get_quota()["used"] == 0


def test_acceptance_6_retinol_raises_a_pregnancy_alert(user, fake_reader):
    user.save_profile(pregnant=True)
    fake_reader.transcript = "Ingredients: Aqua, Retinol"

    analysis = user.run_analysis(user.submit_photo())

    assert collect_alerts(analysis) == {"retinol": ["pregnancy"]}


def test_acceptance_9_no_photo_is_stored_for_a_finished_analysis(user, session_factory):
    user.run_analysis(user.submit_photo())

    assert count_rows(session_factory, AnalysisPhoto) == 0


def test_photo_is_deleted_when_stage_1_completes(user, pipeline, session_factory):
    user.submit_photo()
    job = pipeline.claim_job()
    initial_count = count_rows(session_factory, AnalysisPhoto)

    pipeline.run_reading_stage(job)

    assert (initial_count, count_rows(session_factory, AnalysisPhoto)) == (1, 0)


def test_every_photo_of_an_analysis_is_read(user, fake_reader):
    user.run_analysis(read_json(user.post_photos([create_blank_photo()] * 3))["id"])

    assert len(fake_reader.extra_pass_requests) == 3


def test_result_has_the_score_with_its_band_and_breakdown(user):
    analysis = user.analyze_text("Aqua, Parfum, Linalool")

    assert (analysis["score"], analysis["band"]) == (87, "good")
    assert analysis["deductions"] == [
        {"reason": "moderate_risk", "ingredientCount": 1, "points": 5},
        {"reason": "sensitizer", "ingredientCount": 2, "points": 8},
    ]


def test_unrecognized_entry_is_listed_as_printed(user):
    entry = user.analyze_text("Aqua, Zorblex Quintal, Glycerin")["ingredients"][1]

    assert (entry["rawText"], entry["matched"]) == ("Zorblex Quintal", False)


def test_list_with_2_of_3_entries_recognized_is_partly_read(user):
    analysis = user.analyze_text("Aqua, Zorblex Quintal, Glycerin")

    assert (analysis["recognizedCount"], analysis["partlyRead"]) == (2, True)


def test_may_contain_entry_is_tagged(user):
    analysis = user.analyze_text("Talc, Dimethicone. May contain: CI 77491")

    assert [entry["mayContain"] for entry in analysis["ingredients"]] == [False, False, True]


def test_priority_analysis_is_claimed_before_an_older_standard_one(user, premium_user, pipeline):
    user.submit_photo()
    priority_id = premium_user.submit_photo()

    assert str(pipeline.claim_job().analysis_id) == priority_id


def test_only_the_priority_tier_gets_extra_passes(user, premium_user, fake_reader):
    user.run_analysis(user.submit_photo())
    premium_user.run_analysis(premium_user.submit_photo())

    assert fake_reader.extra_pass_requests == [False, True]


def test_analysis_whose_photo_was_lost_is_refunded(user, session_factory):
    analysis_id = user.submit_photo()
    with session_factory.begin() as session:
        session.execute(delete(AnalysisPhoto))

    analysis = user.run_analysis(analysis_id)

    assert (analysis["errorCode"], user.get_quota()["used"]) == ("photo_missing", 0)


def test_reader_exception_is_refunded(user, fake_reader):
    fake_reader.on_read = raise_reader_error

    analysis = user.run_analysis(user.submit_photo())

    assert (analysis["errorCode"], user.get_quota()["used"]) == ("internal_error", 0)


def test_reader_exception_is_logged_without_its_message(user, fake_reader, caplog):
    fake_reader.on_read = lambda: int(fake_reader.transcript)

    user.run_analysis(user.submit_photo())

    assert "ValueError" in caplog.text
    assert "Glycerin" not in caplog.text
