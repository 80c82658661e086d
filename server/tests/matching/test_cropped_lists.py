import pytest

UNREAD_ENTRY = "?…"
UNREADABLE_LINE = "\ufffd" * 6
UPPER_PART = "Ingredients: Aqua, Glycerin, Urea,\nTalc, Mica, Panthenol,"
LOWER_PART = "Talc, Mica, Panthenol,\nKaolin, Limonene, Parfum."


@pytest.mark.parametrize(
    "transcript",
    [
        pytest.param(UPPER_PART, id="ends after a separator"),
        pytest.param(f"{UPPER_PART} Methyliso-", id="ends within a name"),
        pytest.param(f"{UPPER_PART}\n\nVAOLINI LIMONIFNIF DADEUM", id="ends in a half-cut line"),
        pytest.param(
            f"{UPPER_PART} Kaolin. Xqzwv\n{UNREADABLE_LINE}", id="comma cut to a full stop"
        ),
        pytest.param(LOWER_PART, id="begins with neither a heading nor water"),
    ],
)
def test_list_cut_at_the_top_or_bottom_has_an_unread_entry(match_photos, transcript):
    assert match_photos(transcript)[-1] == UNREAD_ENTRY


@pytest.mark.parametrize(
    "transcript",
    [
        pytest.param(f"{UPPER_PART} Parfum", id="no full stop"),
        pytest.param(f"{UPPER_PART} Xyzzium.", id="unknown last name"),
        pytest.param(f"{UPPER_PART}\nMade in France", id="full stop read as a comma"),
        pytest.param(f"Aqua, {LOWER_PART}", id="no heading"),
        pytest.param(f"Apply to the face.\n\n{LOWER_PART}", id="other text instead of a heading"),
    ],
)
def test_whole_list_has_no_unread_entry(match_photos, transcript):
    assert UNREAD_ENTRY not in match_photos(transcript)


@pytest.mark.parametrize("transcripts", [(UPPER_PART, LOWER_PART), (LOWER_PART, UPPER_PART)])
def test_upper_and_lower_photos_complete_each_other(match_photos, transcripts):
    assert UNREAD_ENTRY not in match_photos(*transcripts)


def test_second_pass_does_not_complete_a_cut_list(match_photos):
    assert match_photos(UPPER_PART, UPPER_PART)[-1] == UNREAD_ENTRY


def test_missing_active_section_counts_as_unread(match_photos):
    assert match_photos("Inactive ingredients: Aqua, Urea") == ["aqua", "urea", UNREAD_ENTRY]


def test_active_section_on_another_photo_is_not_missing(match_photos):
    result = match_photos("Inactive ingredients: Aqua, Urea", "Active ingredient: Zinc Oxide 20%")

    assert result == ["zinc-oxide", "aqua", "urea"]
