import pytest


@pytest.mark.parametrize("path", ["/account", "/analyses", "/unknown"])
def test_reply_forbids_caching(user, path):
    assert user.get(path).headers["Cache-Control"] == "no-store"
