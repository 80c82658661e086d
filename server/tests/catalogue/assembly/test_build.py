import pytest

from dewcode.catalogue.errors import CatalogueDataError
from dewcode.catalogue.facts import InventoryRow, ProductScope, RegulatoryEntry, RegulatoryTable
from dewcode.catalogue.paths import FACTS_FILE_NAME
from dewcode.scoring.ratings import RiskLevel

CARD_FIELDS = 'function = "Solvent"\nsummary = "Card summary"\ndeep_text = "Card text"'


def create_hexane_ban(product_scope=ProductScope.ALL):
    return RegulatoryEntry(
        table=RegulatoryTable.PROHIBITED,
        number="999",
        data_date="2026",
        cas_numbers=("110-54-3",),
        product_scope=product_scope,
    )


def test_alias_with_its_own_row_is_merged_with_its_frequency(small_data):
    small_data.write_table("aliases", 'Aqua = ["Water"]')

    entries = small_data.build_entries()

    assert {entry.id: entry.frequency for entry in entries.values()} == {"aqua": 5, "hexane": 0}


@pytest.mark.parametrize(
    ("table_name", "content"),
    [
        ("aliases", 'Unknown = ["Other"]'),
        ("names_ja", 'Unknown = ["水"]'),
        ("cards/solvents", f"[Unknown]\n{CARD_FIELDS}"),
        ("groups/solvents", '[solvents]\nnames = ["Unknown"]'),
        ("groups/solvents", '[solvents]\nnames = ["Unknown*"]'),
        ("groups/solvents", '[solvents]\npatterns = ["Unknown"]'),
        ("comedogenicity", '[Study]\n3 = ["Unknown"]'),
    ],
)
def test_curated_name_without_ingredient_raises(small_data, table_name, content):
    small_data.write_table(table_name, content)

    with pytest.raises(CatalogueDataError, match=r"\.toml: 'Unknown\*?' matches no ingredient"):
        small_data.build_entries()


@pytest.mark.parametrize(
    ("table_name", "content", "message"),
    [
        ("names_ja", 'Aqua = ["水"]\nHexane = ["水"]', "is a name of 'Aqua'"),
        ("cards/solvents", f"[Aqua]\n{CARD_FIELDS}\n[AQUA]\n{CARD_FIELDS}", "second card"),
        ("cards/solvents", f'[Aqua]\n{CARD_FIELDS}\nsumary = "Typo"', "Aqua.sumary"),
        ("comedogenicity", '[Study]\n0 = ["Aqua"]\n1 = ["Aqua"]', "two grades"),
        ("comedogenicity", '[Study]\n6 = ["Aqua"]', "Study.6"),
        ("groups/solvents", '[solvents]\nbaby_reason = "Irritates"', "requires citations"),
        ("groups/solvents", '[solvents]\nrisk_level = "high"', "risk_reason"),
        ("groups/solvents", '[solvents]\ncitations = ["study"]', "citations.toml lacks"),
        ("aliases", "Aqua = [", "aliases.toml: cannot be read"),
    ],
)
def test_invalid_curated_table_raises_with_the_cause(small_data, table_name, content, message):
    small_data.write_table(table_name, content)

    with pytest.raises(CatalogueDataError, match=message):
        small_data.build_entries()


def test_damaged_facts_file_raises_with_the_import_command(small_data):
    (small_data.directory / FACTS_FILE_NAME).write_bytes(b"damaged")

    with pytest.raises(CatalogueDataError, match="dewcode import-sources"):
        small_data.build_entries()


def test_unreviewed_prohibition_raises(small_data):
    small_data.write_facts(annex_entries=(create_hexane_ban(),))

    with pytest.raises(CatalogueDataError, match=r"eu\.toml: unreviewed.*Hexane \(entry 999\)"):
        small_data.build_entries()


def test_hair_dye_ban_leaves_the_risk_low(small_data):
    small_data.write_facts(annex_entries=(create_hexane_ban(ProductScope.HAIR_DYE),))

    assert small_data.build_entries()["hexane"].risk_level is RiskLevel.LOW


def test_smaller_group_supplies_the_text(small_data):
    small_data.write_table(
        "groups/solvents",
        '[solvents]\nnames = ["Aqua", "Hexane"]\nsummary = "General"',
        '[water]\nnames = ["Aqua"]\nsummary = "Specific"',
    )

    assert small_data.build_entries()["aqua"].summary == "Specific"


def test_highest_risk_level_applies_even_from_the_larger_group(small_data):
    rating = 'risk_reason = "Reason"\ncitations = ["study"]'
    small_data.write_table("citations", 'study = "A study"')
    small_data.write_table(
        "groups/solvents",
        f'[solvents]\nnames = ["Aqua", "Hexane"]\nrisk_level = "high"\n{rating}',
        f'[hexane]\nnames = ["Hexane"]\nrisk_level = "moderate"\n{rating}',
    )

    assert small_data.build_entries()["hexane"].risk_level is RiskLevel.HIGH


def test_card_overrides_group_text_field_by_field(small_data):
    small_data.write_table("cards/solvents", "[aqua]", CARD_FIELDS)
    small_data.write_table(
        "groups/solvents", '[water]\nnames = ["Aqua"]\nsummary = "Group"\ncommon_name = "Group"'
    )

    entry = small_data.build_entries()["aqua"]

    assert (entry.summary, entry.common_name) == ("Card summary", "Group")


def test_summary_without_a_card_is_composed_from_the_function(small_data):
    small_data.write_table("functions", 'SOLVENT = { label = "Solvent", purpose = "dissolve" }')

    assert small_data.build_entries()["aqua"].summary == "An ingredient used to dissolve."


@pytest.mark.parametrize(("seed_oil_count", "expected"), [(2, ("Rosa Alba Oil",)), (8, ())])
def test_short_botanical_name_needs_a_dominant_ingredient(small_data, seed_oil_count, expected):
    frequencies = {"ROSA ALBA FLOWER OIL": 9, "ROSA ALBA SEED OIL": seed_oil_count}
    inventory = tuple(InventoryRow(name=name) for name in frequencies)
    small_data.write_facts(inventory=inventory, frequencies=frequencies)

    assert small_data.build_entries()["rosa-alba-flower-oil"].label_names == expected
