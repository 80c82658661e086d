import pytest

from dewcode.catalogue.facts import ProductScope, RegulatoryTable


def import_first_entry(sources, table):
    return next(entry for entry in sources.import_facts().tfda_entries if entry.table is table)


def import_entry(sources, table=RegulatoryTable.PRESERVATIVES, **cells):
    sources.write_tfda(table, cells)
    return import_first_entry(sources, table)


def test_footnote_marks_are_removed_from_names(sources):
    entry = import_entry(sources, inci="Salicylic acid(3) /\r\nSodium salicylate 註")

    assert entry.names == ("Salicylic acid", "Sodium salicylate")


def test_slash_inside_an_inventory_name_does_not_split_it(sources):
    sources.write_inventory({"n": "TOSYLAMIDE/FORMALDEHYDE RESIN"})

    entry = import_entry(sources, inci="Tosylamide/Formaldehyde resin")

    assert entry.names == ("TOSYLAMIDE/FORMALDEHYDE RESIN",)


@pytest.mark.parametrize("empty_value", [None, " ", "-", "\u02d7"])
def test_substance_name_replaces_an_empty_inci_name(sources, empty_value):
    entry = import_entry(sources, substance="Homosulfamine", inci=empty_value)

    assert entry.names == ("Homosulfamine",)


def test_mixture_has_no_cas_numbers_of_its_parts(sources):
    entry = import_entry(sources, inci="Citric acid (and) Silver citrate", cas="77-92-9/126-45-4")

    assert entry.cas_numbers == ()


def test_hair_dye_ban_is_read_from_the_name_cell(sources):
    entry = import_entry(
        sources, RegulatoryTable.PROHIBITED, substance="Acid Red 73，不得使用於染髮用途化粧品"
    )

    assert entry.product_scope is ProductScope.HAIR_DYE


def test_colorant_class_4_means_rinse_off(sources):
    sources.write_tfda_colorants(["1", "CI 10006", "4"])

    entry = import_first_entry(sources, RegulatoryTable.COLORANTS)

    assert entry.product_scope is ProductScope.RINSE_OFF
