from tests.support.replies import read_error, read_json

JSON_HEADERS = {"Content-Type": "application/json"}


def test_health_needs_no_token(client):
    assert read_json(client.get("/health")) == {"status": "ok"}


def test_unknown_path_returns_an_error_code(client):
    assert read_error(client.get("/unknown")) == (404, "not_found")


def test_unsupported_method_returns_an_error_code(client):
    assert read_error(client.put("/health")) == (405, "method_not_allowed")


def test_malformed_json_returns_422(user):
    response = user.post("/analyses/text", content="{", headers=JSON_HEADERS)

    assert read_error(response) == (422, "invalid_request")


def test_lone_surrogate_returns_422(user):
    response = user.post("/analyses/text", content=r'{"text": "Aqua \ud83d"}', headers=JSON_HEADERS)

    assert read_error(response) == (422, "invalid_request")


def test_validation_error_names_the_field_without_its_value(user):
    detail = user.post_text("Aqua, Glycerin\x00").json()["detail"]

    assert detail.startswith("body.text:")
    assert "Glycerin" not in detail


def test_oversized_json_body_returns_413(user):
    assert read_error(user.post_text("a" * 300_000)) == (413, "request_too_large")
