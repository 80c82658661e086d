import pytest


def describe_entries(entries):
    """Return each entry's ingredient id, or its text after a question mark if it has none."""
    return [entry.ingredient_id or f"?{entry.raw_text}" for entry in entries]


@pytest.fixture(scope="session")
def match_text(matcher):
    return lambda text: describe_entries(matcher.match_typed_text(text))


@pytest.fixture(scope="session")
def match_photos(matcher):
    return lambda *transcripts: describe_entries(matcher.match_transcripts(transcripts))
