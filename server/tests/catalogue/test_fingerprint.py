import pytest

from dewcode.catalogue.fingerprint import is_fingerprint_stored


@pytest.mark.parametrize(("fingerprint", "expected"), [("initial", True), ("changed", False)])
def test_only_the_seeded_fingerprint_is_stored(database_url, fingerprint, expected):
    assert is_fingerprint_stored(database_url, fingerprint) is expected
