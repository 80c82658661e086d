import textwrap

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

SEEDED = settings(
    derandomize=True,
    database=None,
    deadline=None,
    max_examples=150,
    suppress_health_check=[HealthCheck.too_slow],
)
SEPARATORS = (", ", ",", "; ", " • ", ". ", " - ", " | ", "、")
CASE_CONVERSIONS = (str, str.upper, str.lower)
LABEL_FRAGMENTS = (
    *("Ingredients:", "Aqua", "Cetearyl", "Alcohol", "CI 77491", "77492", "may contain", "+/-"),
    *("free", "without", "and", "organic", "0%", "5%", "水", "다이", "\ufffd" * 12, "\ud800"),
    *(", ", ". ", "/", "-", " ", "\n", "\n\n", "(", ")", "[", "]", "*"),
)
ARBITRARY_TEXT = st.lists(st.sampled_from(LABEL_FRAGMENTS) | st.text(), max_size=40).map("".join)


def draw_ingredients(data, catalogue):
    indexes = st.lists(
        st.integers(0, len(catalogue.entries) - 1), min_size=2, max_size=15, unique=True
    )
    return [catalogue.entries[index] for index in data.draw(indexes)]


@SEEDED
@given(
    data=st.data(),
    separator=st.sampled_from(SEPARATORS),
    convert_case=st.sampled_from(CASE_CONVERSIONS),
    line_width=st.integers(30, 200),
)
def test_wrapped_list_gives_its_names_in_order(
    match_text, catalogue, data, separator, convert_case, line_width
):
    ingredients = draw_ingredients(data, catalogue)
    text = convert_case(separator.join(ingredient.inci_name for ingredient in ingredients))

    result = match_text(textwrap.fill(text, line_width, break_long_words=False))

    assert result == [ingredient.id for ingredient in ingredients]


@SEEDED
@given(data=st.data(), line_ending=st.sampled_from(("\n", "\r\n", "\n\n")))
def test_one_name_a_line_gives_the_names_in_order(match_text, catalogue, data, line_ending):
    ingredients = draw_ingredients(data, catalogue)

    result = match_text(line_ending.join(ingredient.inci_name for ingredient in ingredients))

    assert result == [ingredient.id for ingredient in ingredients]


@SEEDED
@given(text=ARBITRARY_TEXT)
def test_arbitrary_text_gives_entries_with_printed_text(matcher, text):
    assert all(entry.raw_text for entry in matcher.match_typed_text(text))


@SEEDED
@given(transcripts=st.lists(ARBITRARY_TEXT, max_size=3))
def test_arbitrary_transcripts_give_each_ingredient_once(matcher, transcripts):
    entries = matcher.match_transcripts(transcripts)

    ingredient_ids = [entry.ingredient_id for entry in entries if entry.ingredient_id]
    assert len(ingredient_ids) == len(set(ingredient_ids))
