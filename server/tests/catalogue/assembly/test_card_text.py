import heapq
import tomllib

from dewcode.catalogue.paths import DATA_DIRECTORY

WRITTEN_CARD_COUNT = 300


def test_every_pregnancy_caution_has_advice(catalogue):
    flagged_entries = [entry for entry in catalogue.entries if entry.pregnancy_reason]

    assert [entry.id for entry in flagged_entries if not entry.pregnancy_advice] == []


def test_every_sensitive_skin_caution_has_advice(catalogue):
    flagged_entries = [entry for entry in catalogue.entries if entry.sensitive_reason]

    assert [entry.id for entry in flagged_entries if not entry.sensitive_advice] == []


def test_most_frequent_ingredients_have_a_written_card(catalogue, get_entry):
    written_ids = {
        get_entry(name).id
        for path in DATA_DIRECTORY.glob("curated/cards/*.toml")
        for name in tomllib.loads(path.read_text("utf-8"))
    }

    entries = heapq.nlargest(WRITTEN_CARD_COUNT, catalogue.entries, lambda entry: entry.frequency)

    assert [entry.id for entry in entries if entry.id not in written_ids] == []
