import pytest

from dewcode.analyses.router import SUBMISSIONS_PER_HOUR
from tests.support.photos import create_blank_photo
from tests.support.replies import read_error, read_json

KEY_HEADER = {"Idempotency-Key": "submission-1"}


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_photo_is_queued(user, image_format):
    analysis_id = read_json(user.post_photos([create_blank_photo(image_format)]))["id"]

    analysis = user.get_analysis(analysis_id)
    assert (analysis["status"], analysis["stage"], analysis["score"]) == ("queued", 0, None)


def test_three_photos_use_one_unit(user):
    user.post_photos([create_blank_photo()] * 3)

    assert user.get_quota()["used"] == 1


def test_four_photos_return_too_many_photos(user):
    assert read_error(user.post_photos([create_blank_photo()] * 4)) == (422, "too_many_photos")


def test_request_without_photo_returns_422(user):
    response = user.post("/analyses", files={"image": create_blank_photo()})

    assert read_error(response) == (422, "invalid_request")


def test_repeated_idempotency_key_returns_the_first_analysis(user):
    first_reply = read_json(user.post_text(headers=KEY_HEADER))

    assert read_json(user.post_text(headers=KEY_HEADER)) == first_reply


def test_repeated_idempotency_key_uses_one_unit(user):
    for _ in range(2):
        user.post_photos([create_blank_photo()], headers=KEY_HEADER)

    assert user.get_quota()["used"] == 1


def test_idempotency_key_is_scoped_to_the_user(user, other_user):
    other_reply = read_json(other_user.post_text(headers=KEY_HEADER))

    assert read_json(user.post_text(headers=KEY_HEADER)) != other_reply


@pytest.mark.parametrize("text", [" \n", "a" * 10_001], ids=["blank", "too long"])
def test_text_outside_the_length_limits_returns_422(user, text):
    assert read_error(user.post_text(text)) == (422, "invalid_request")


def test_text_with_over_300_ingredients_returns_422(user, catalogue):
    entries = sorted(catalogue.entries, key=lambda entry: entry.frequency, reverse=True)

    response = user.post_text(", ".join(entry.inci_name for entry in entries[:310]))

    assert read_error(response) == (422, "too_many_ingredients")


def test_submissions_over_the_hourly_limit_return_429(user):
    for _ in range(SUBMISSIONS_PER_HOUR):
        user.post_text()

    assert read_error(user.post_text()) == (429, "rate_limited")
