import pytest


def import_item(sources, item):
    sources.write_inventory(item)
    return sources.import_facts().inventory[-1]


def test_former_name_is_split_from_the_name(sources):
    row = import_item(sources, {"n": "C12-14 ALKETH-12 (FORMERLY C12-14 PARETH-12)"})

    assert (row.name, row.former_name) == ("C12-14 ALKETH-12", "C12-14 PARETH-12")


@pytest.mark.parametrize(
    ("restriction", "expected"),
    [
        ("III / 375", ("III/375",)),
        ("Annex II/1670", ("II/1670",)),
        ("V/57\nV/39", ("V/57", "V/39")),
        ("Please consider whether entry 419 is applicable", ()),
    ],
)
def test_restriction_text_gives_annex_references(sources, restriction, expected):
    row = import_item(sources, {"n": "KOJIC ACID", "re": restriction})

    assert row.annex_references == expected


def test_rows_that_differ_in_punctuation_are_combined(sources):
    sources.write_inventory({"n": "ACETYL\xa0CEDRENE", "f": [0]}, {"n": "ACETYLCEDRENE", "f": [1]})

    rows = sources.import_facts().inventory[1:]

    assert [(row.name, row.functions) for row in rows] == [("ACETYL CEDRENE", ("SOLVENT", "TONIC"))]


def test_us_name_is_taken_from_the_description(sources):
    row = import_item(sources, {"n": "ZEA MAYS OIL", "d": "Zea Mays (Corn) Oil is a fixed oil."})

    assert row.us_name == "Zea Mays (Corn) Oil"


@pytest.mark.parametrize(("kind", "expected"), [("volatile", True), ("fixed", False)])
def test_description_marks_volatile_oils(sources, kind, expected):
    row = import_item(sources, {"n": "PLANT OIL", "d": f"Plant Oil is the {kind} oil of a plant."})

    assert row.is_volatile_oil is expected


def test_naming_body_is_removed_from_a_drug_name(sources):
    sources.write_drug_names([" LAURETH-9 ", "polidocanol [INN:JAN]", ""])

    row = import_item(sources, {"n": "LAURETH-9"})

    assert row.drug_names == ("polidocanol",)
