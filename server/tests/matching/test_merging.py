import pytest

LABEL_LINES = (
    "Ingredients: Aqua, Caprylic/Capric Triglyceride, Cetearyl",
    "Alcohol, Urea, Methylchloroisothiazolinone, Talc, Sodium",
    "Benzoate, Mica, Ethylhexyl Methoxycinnamate, Tocopheryl",
    "Acetate, Panthenol, Methylparaben, Limonene, Parfum.",
)


def crop_label(start_column, end_column):
    return "\n".join(line[start_column:end_column] for line in LABEL_LINES)


@pytest.mark.parametrize(
    "column_ranges",
    [
        pytest.param([(0, 34), (22, None)], id="left then right"),
        pytest.param([(22, None), (0, 34)], id="right then left"),
        pytest.param([(34, None), (0, 24), (14, 44)], id="three sides"),
        pytest.param([(0, 34), (0, 34), (22, None), (22, None)], id="two passes a side"),
        pytest.param([(21, None), (0, None)], id="a side and the whole"),
    ],
)
def test_overlapping_sides_give_the_whole_list(match_photos, column_ranges):
    transcripts = [crop_label(*column_range) for column_range in column_ranges]

    assert match_photos(*transcripts) == match_photos("\n".join(LABEL_LINES))


def test_two_lines_with_long_overlaps_are_joined(match_photos):
    lines = LABEL_LINES[:2]

    result = match_photos(
        "\n".join(line[:40] for line in lines), "\n".join(line[20:] for line in lines)
    )

    assert result == match_photos("\n".join(lines))


@pytest.mark.parametrize("damaged_text", ["Rxtxnxl Pxlmxtxte, ", "\ufffd" * 17 + ", ", ""])
def test_second_pass_supplies_what_the_first_could_not_read(match_photos, damaged_text):
    result = match_photos(
        f"Ingredients: Aqua, {damaged_text}Urea, Panthenol, Parfum",
        "Ingredients: Aqua, Retinyl Palmitate, Urea, Pxnthxnxl, Parfum",
    )

    assert result == ["aqua", "retinyl-palmitate", "urea", "panthenol", "parfum"]


def test_name_that_no_pass_recognizes_is_one_entry(match_photos):
    result = match_photos("Ingredients: Aqua, Xyzzium, Urea", "Ingredients: Aqua, Xyzziun, Urea")

    assert result == ["aqua", "?Xyzzium", "urea"]


def test_cut_name_yields_to_the_whole_name(match_photos):
    result = match_photos(
        "Ingredients: Aqua,\nethylparaben, Urea", "Ingredients: Aqua,\nMethylparaben, Urea"
    )

    assert result == ["aqua", "methylparaben", "urea"]


def test_similar_names_on_different_sides_are_both_kept(match_photos):
    result = match_photos("Ingredients: Aqua, Methylparaben,", "Ethylparaben, Parfum.")

    assert result == ["aqua", "methylparaben", "ethylparaben", "parfum"]


def test_side_with_the_heading_comes_first(match_photos):
    result = match_photos("Linalool, Methylisothiazolinone.", "Ingredients: Aqua, Urea,")

    assert result == ["aqua", "urea", "linalool", "methylisothiazolinone"]


def test_upper_and_lower_photos_merge_in_label_order(match_photos):
    result = match_photos("\n".join(LABEL_LINES[1:]), "\n".join(LABEL_LINES[:3]))

    assert result == match_photos("\n".join(LABEL_LINES))


def test_chance_overlaps_do_not_join_upper_and_lower_photos(match_photos):
    upper = "Ingredients: Aqua, Sodium\nCitrate, Urea, Algae Extract,\nTalc, Mica,"
    lower = "Sodium Benzoate, Kaolin, Faex\nExtract, Limonene, Parfum."

    assert match_photos(upper, lower) == match_photos(f"{upper}\n{lower}")


def test_front_of_the_bottle_adds_nothing(match_photos):
    assert match_photos("Retinol + Niacinamide\nSerum", "Ingredients: Aqua") == ["aqua"]
