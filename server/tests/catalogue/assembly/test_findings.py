import pytest

from dewcode.catalogue.entry import SourceFinding, SourceName


def get_finding_texts(entry):
    return {finding.source: finding.finding for finding in entry.findings}


def test_ingredient_has_one_finding_per_source(get_entry):
    text = "Allowed as a preservative, up to 1%"

    assert get_entry("Phenoxyethanol").findings == (
        SourceFinding(
            SourceName.CIR, "Safe as used in cosmetics", "Quick Reference Table", "2025-12"
        ),
        SourceFinding(SourceName.COSING, text, "Annex V, entry 29", "2026-08-28"),
        SourceFinding(SourceName.TFDA, text, "Preservative list, entry 35", "2026-09-12"),
        SourceFinding(SourceName.MHLW, text, "Appendix 3", "2024-07-12"),
    )


@pytest.mark.parametrize(
    ("name", "expected"),
    [("Isopropyl Myristate", ["CIR", "CosIng"]), ("Aqua", ["CosIng"]), ("Adapalene", [])],
)
def test_only_sources_that_list_the_ingredient_are_cited(get_entry, name, expected):
    assert list(get_finding_texts(get_entry(name))) == expected


@pytest.mark.parametrize(
    ("name", "source", "expected"),
    [
        ("Citric Acid", "CosIng", "Listed, with no EU restriction"),
        ("Petrolatum", "CosIng", "Allowed in its refined, purified form"),
        ("CI 14700", "CosIng", "Allowed as a colorant"),
        ("Tromethamine", "CosIng", "Allowed with conditions"),
        ("Hydroquinone", "CosIng", "Prohibited in skincare cosmetics"),
        ("MIT", "CosIng", "Allowed as a preservative in rinse-off products only, up to 0.0015%"),
        ("Arbutin", "TFDA", "Limited to 7%"),
        ("Alcohol Denat.", "CIR", "Safe as used with the usual denaturants"),
        ("Pyrocatechol", "CIR", "Unsafe in leave-on products"),
        ("Carbomer", "CIR", "Safe with conditions, such as a non-irritating formula"),
        ("DMDM Hydantoin", "MHLW", "Allowed in rinse-off products only, up to 0.3%"),
    ],
)
def test_finding_states_the_rule_for_skincare(get_entry, name, source, expected):
    assert get_finding_texts(get_entry(name))[source] == expected


@pytest.mark.parametrize(
    ("source", "min_count"), [("CosIng", 32_000), ("CIR", 5_000), ("TFDA", 700), ("MHLW", 200)]
)
def test_source_is_joined_to_enough_ingredients(catalogue, source, min_count):
    assert sum(source in get_finding_texts(entry) for entry in catalogue.entries) >= min_count
