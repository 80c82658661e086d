from collections import Counter

import pytest

from dewcode.catalogue.assembly.display_names import (
    MAX_ID_LENGTH,
    create_ingredient_id,
    format_display_name,
)
from dewcode.catalogue.name_keys import create_name_key


@pytest.mark.parametrize(
    "expected",
    [
        "PEG-100 Stearate",
        "Disodium EDTA",
        "Ceramide NP",
        "Pyridoxine HCl",
        "p-Anisic Acid",
        "3-O-Ethyl Ascorbic Acid",
        "o-Cymen-5-ol",
        "sh-Oligopeptide-1",
        "TEA-Lauryl Sulfate",
        "Black Tea Ferment",
        "PVM/MA Copolymer",
        "Acrylates/C10-30 Alkyl Acrylate Crosspolymer",
        "Fuller's Earth",
    ],
)
def test_display_name_has_the_usual_case(expected):
    assert format_display_name(expected.upper()) == expected


def test_id_of_a_long_name_is_truncated():
    assert len(create_ingredient_id("Flower/" * 100)) <= MAX_ID_LENGTH


@pytest.mark.parametrize(
    ("name", "expected_id"),
    [
        ("Water", "aqua"),
        ("Fragrance", "parfum"),
        ("Huile Minérale", "paraffinum-liquidum"),
        ("CI 77891", "titanium-dioxide"),
        ("Shea Butter", "butyrospermum-parkii-butter"),
        ("Vitamin C", "ascorbic-acid"),
        ("MIT", "methylisothiazolinone"),
        ("Oxybenzone", "benzophenone-3"),
        ("Polidocanol", "laureth-9"),
        ("FD&C Yellow No. 5", "ci-19140"),
        ("Yellow 5 Lake", "ci-19140"),
        ("Violet 2", "ci-60725"),
        ("Ext. Violet 2", "ci-60730"),
        ("C12-14 Pareth-12", "c12-14-alketh-12"),
        ("Citrus Medica Limonum Peel Oil", "citrus-limon-peel-oil"),
        ("Olea Europaea Oil", "olea-europaea-fruit-oil"),
        ("Apricot Kernel Oil", "prunus-armeniaca-kernel-oil"),
        ("香精", "parfum"),
        ("积雪草提取物", "centella-asiatica-extract"),
        ("정제수", "aqua"),
        ("황색4호", "ci-19140"),
        ("C12-14파레스-12", "c12-14-alketh-12"),
    ],
)
def test_other_name_resolves_to_its_ingredient(get_entry, name, expected_id):
    assert get_entry(name).id == expected_id


def test_no_name_belongs_to_two_ingredients(catalogue):
    key_counts = Counter(
        create_name_key(name)
        for entry in catalogue.entries
        for name in (entry.inci_name, *entry.aliases, *entry.label_names)
    )

    assert [key for key, count in key_counts.items() if count > 1] == []


def test_ids_are_unique(catalogue):
    assert len({entry.id for entry in catalogue.entries}) == len(catalogue.entries)
