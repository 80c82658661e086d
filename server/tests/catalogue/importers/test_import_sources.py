import re

import pytest
import time_machine

from dewcode.catalogue.errors import CatalogueDataError

INVENTORY_FILE = "cosing/inventory_2026-08.json.gz"
CIR_FILE = "cir/CIR_Quick_Reference_Table_2025.xlsx"


def test_a_later_import_writes_the_same_bytes(sources):
    sources.run_import()
    first_content = sources.facts_path.read_bytes()

    with time_machine.travel("2040-01-01"):
        sources.run_import()

    assert sources.facts_path.read_bytes() == first_content


def test_report_lists_unjoined_rows_and_counts(sources):
    sources.write_cir(["Aqua", "S", None], ["Hydrolyzed Zein Hydroquinone", "S", None])

    lines = sources.run_import().format_lines()

    assert [line for line in lines if line.startswith(CIR_FILE)] == [
        f"{CIR_FILE}: not joined: Hydrolyzed Zein Hydroquinone",
        f"{CIR_FILE}: 1 of 2 rows joined",
    ]


@pytest.mark.parametrize(
    ("file_name", "column"),
    [
        ("cosing/annex_II.csv", "CAS Number"),
        ("cosing/annex_V.csv", "Name of Common Ingredients Glossary"),
        ("tfda/tfda_199_restricted.json", "限量標準"),
        ("ingredient_frequency.csv", "product_count"),
    ],
)
def test_renamed_column_raises_with_file_and_column(sources, file_name, column):
    path = sources.directory / file_name
    sources.write_text(file_name, path.read_text("utf-8").replace(column, "Renamed"))

    with pytest.raises(CatalogueDataError, match=f"{path.name}: column '{column}' is missing"):
        sources.run_import()


def test_renamed_inventory_key_raises_with_file_and_key(sources):
    sources.write_inventory(first_item={"n": "AQUA", "f": [0], "c": "", "d": "", "renamed": ""})

    with pytest.raises(CatalogueDataError, match=r"inventory.*column 're' is missing"):
        sources.run_import()


@pytest.mark.parametrize(
    "file_name", [INVENTORY_FILE, CIR_FILE, "cosing/annex_II.csv", "tfda/tfda_203_prohibited.json"]
)
def test_truncated_file_raises_with_its_name(sources, file_name):
    path = sources.directory / file_name
    path.write_bytes(path.read_bytes()[:-6])

    with pytest.raises(CatalogueDataError, match=re.escape(path.name)):
        sources.run_import()


def test_missing_file_raises_with_its_name(sources):
    (sources.directory / "cosing/annex_III.csv").unlink()

    with pytest.raises(CatalogueDataError, match=r"annex_III\.csv: cannot be read"):
        sources.run_import()


def test_unknown_cell_value_raises_with_row_and_column(sources):
    sources.write_cir(["Aqua", "Safe", None])

    with pytest.raises(CatalogueDataError, match="row 2, column 'Finding'"):
        sources.run_import()


def test_file_that_lost_rows_since_the_last_import_raises(sources):
    sources.write_frequencies(["AQUA", "3"], ["GLYCERIN", "2"])
    sources.run_import()
    sources.write_frequencies(["AQUA", "3"])

    with pytest.raises(CatalogueDataError, match=r"ingredient_frequency\.csv: has 1 rows"):
        sources.run_import()


def test_failed_import_leaves_the_facts_file_intact(sources):
    sources.run_import()
    content = sources.facts_path.read_bytes()
    sources.write_frequencies(["AQUA", "many"])

    with pytest.raises(CatalogueDataError):
        sources.run_import()

    assert sources.facts_path.read_bytes() == content
