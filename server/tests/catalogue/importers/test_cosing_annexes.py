import pytest

from dewcode.catalogue.facts import ProductScope, RegulatoryTable


def import_entries(sources, table, *entries):
    sources.write_annex(table, *entries)
    return [entry for entry in sources.import_facts().annex_entries if entry.table is table]


def import_entry(sources, table=RegulatoryTable.RESTRICTED, **cells):
    return import_entries(sources, table, cells)[0]


@pytest.mark.parametrize("separator", ["; ", " / ", ", ", " AND ", " (1) / "])
def test_glossary_cell_is_split_into_names(sources, separator):
    entry = import_entry(sources, glossary=f"RETINOL{separator}RETINYL ACETATE")

    assert entry.names == ("RETINOL", "RETINYL ACETATE")


def test_identified_name_with_a_comma_is_rejoined(sources):
    sources.write_inventory({"n": "N,N-DIETHYL-M-AMINOPHENOL"})

    entry = import_entry(
        sources, RegulatoryTable.PROHIBITED, identified=",,COAL TAR,N,N-DIETHYL-m-AMINOPHENOL"
    )

    assert entry.names == ("COAL TAR", "N,N-DIETHYL-M-AMINOPHENOL")


def test_mixture_does_not_name_its_parts(sources):
    entry = import_entry(
        sources, glossary="Citric acid (and) Silver citrate", identified="CITRIC ACID"
    )

    assert entry.names == ("Citric acid (and) Silver citrate",)


def test_legal_wording_is_removed_from_a_prohibited_name(sources):
    entry = import_entry(
        sources, RegulatoryTable.PROHIBITED, substance="Lidocaine (INN) and its salts"
    )

    assert entry.names == ("Lidocaine",)


def test_hair_dye_ban_has_the_hair_dye_scope(sources):
    substance = "CI 14700, when used as a substance in hair dye products"

    entry = import_entry(sources, RegulatoryTable.PROHIBITED, substance=substance)

    assert entry.product_scope is ProductScope.HAIR_DYE


def test_deleted_entry_is_skipped(sources):
    deleted_entry = {"number": "673", "substance": "Moved or deleted", "identified": "AQUA"}

    entries = import_entries(
        sources, RegulatoryTable.PROHIBITED, deleted_entry, {"number": "674", "substance": "Hexane"}
    )

    assert [entry.number for entry in entries] == ["674"]


@pytest.mark.parametrize(
    ("limit", "expected"),
    [
        ("0,0015 %", (0.0015,)),
        ("(a) 3.0% (b) 2.0% (c) 2%", (3, 2)),
        ("Maximum secondary amine content: 0.5%", ()),
    ],
)
def test_limit_cell_gives_the_limits_of_the_ingredient(sources, limit, expected):
    assert import_entry(sources, limit=limit).limit_percents == expected


@pytest.mark.parametrize(
    ("cells", "expected"),
    [
        ({"limit": "1.0%"}, ProductScope.ALL),
        ({"limit": "0,0015 % Rinse-off products"}, ProductScope.RINSE_OFF),
        ({"product_type": "Only for rinse-off products"}, ProductScope.RINSE_OFF),
        ({"product_type": "(a) Rinse-off products (b) Leave-on products"}, ProductScope.OTHER),
        ({"product_type": "Oxidative hair dye products"}, ProductScope.HAIR_DYE),
        ({"product_type": "(a) Hair dye products (b) Other products"}, ProductScope.OTHER),
    ],
)
def test_product_scope_is_read_from_either_cell(sources, cells, expected):
    assert import_entry(sources, **cells).product_scope is expected


@pytest.mark.parametrize(
    ("cells", "expected"),
    [
        ({"conditions": "Indicated in the list of ingredients\nabove 0,001 %"}, True),
        ({"limit": "0,001 %"}, False),
    ],
)
def test_only_the_labelling_duty_marks_a_fragrance_allergen(sources, cells, expected):
    assert import_entry(sources, **cells).is_fragrance_allergen is expected


def test_data_date_is_read_from_the_title(sources):
    assert import_entry(sources).data_date == "2026-08-28"
