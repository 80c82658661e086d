import pytest

UNREADABLE_LINE = "\ufffd" * 40
PARTLY_READ_RATIO = 0.7


@pytest.mark.parametrize("separator", [", ", ". ", "\n", "\n\n", " / ", " • "])
def test_unknown_names_are_kept_at_every_position(match_text, separator):
    text = separator.join(["Xyzzium", "Talc", "Qwertol", "Parfum", "Mica", "Plughate"])

    assert match_text(text) == ["?Xyzzium", "talc", "?Qwertol", "parfum", "mica", "?Plughate"]


@pytest.mark.parametrize(
    "printed_name",
    ["Oil of Xyzzy", "Alcohol-free Xyzzy", "no xyzzy", "Red No. 99", "St. Xyzzy Wort", "XQ-8"],
)
def test_entry_that_looks_like_prose_hides_nothing(match_text, printed_name):
    assert match_text(f"Aqua, {printed_name}, Retinol") == ["aqua", f"?{printed_name}", "retinol"]


def test_unpaired_brackets_hide_nothing(match_text):
    assert match_text("Aqua, Parfum), Xyzzium), (Urea") == ["aqua", "parfum", "?Xyzzium", "urea"]


def test_garbled_last_name_after_a_misread_comma_is_kept(match_photos):
    assert "?Methylisothi" in match_photos("Ingredients: Aqua, Urea, Parfum. Methylisothi")


@pytest.mark.parametrize(
    "transcript",
    [
        f"Ingredients: Aqua, Glycerin, Urea,\n{UNREADABLE_LINE}",
        f"Ingredients: Aqua, Glycerin, Urea\n\n{UNREADABLE_LINE}",
        f"Ingredients:\n{UNREADABLE_LINE}\nGlycerin, Urea, Parfum.",
        f"{UNREADABLE_LINE}\nPEG-100 Stearate, BHT,\n{UNREADABLE_LINE}\nCI 77891, Mica",
        "Ingredients: Aqua, Glycerin, Urea, " + "xqzwv kjhgf " * 8,
        "Ingredients: Aqua, Glycerin, Urea, Cetea\nTalc, Mica, Panthenol, Methylis\nKaolin, Parfum",
    ],
    ids=[
        "after",
        "in the next block",
        "before",
        "around Latin names",
        "garbled",
        "cut by the edge",
    ],
)
def test_unreadable_stretch_makes_the_list_partly_read(matcher, transcript):
    entries = matcher.match_transcripts([transcript])

    recognized_count = sum(entry.ingredient_id is not None for entry in entries)
    assert recognized_count / len(entries) < PARTLY_READ_RATIO


def test_unreadable_block_after_a_finished_list_is_not_counted(match_photos):
    assert match_photos(f"Ingredients: Aqua, Urea.\n\n{UNREADABLE_LINE}") == ["aqua", "urea"]


def test_long_ferment_name_is_one_entry(match_text):
    name = "Xyzzyces/Plugh Flower/Qwerty Root/Frobnitz Seed/Wibble Fruit Ferment Filtrate"

    assert match_text(f"Aqua, {name}") == ["aqua", f"?{name}"]
