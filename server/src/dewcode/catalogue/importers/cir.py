"""Imports the findings of the Cosmetic Ingredient Review's Quick Reference Table."""

from pathlib import Path

from dewcode.catalogue.facts import CirFinding
from dewcode.catalogue.importers.cells import collapse_whitespace
from dewcode.catalogue.importers.tables import read_csv_rows, read_workbook_rows
from dewcode.catalogue.name_keys import create_name_key

CIR_DATE = "2025-12"
FINDINGS_FILE = "cir/CIR_Quick_Reference_Table_2025.xlsx"
INDEX_FILE = "cir/cir-reports.csv.gz"
INDEX_HEADER_ROW = 2
INDEX_NAME_COLUMN = "Ingredient Name as Used:"
INDEX_INCI_COLUMN = "INCI Name:"

CODE_PATTERN = "(?:S|SQ|I|Z|UNS|U)"
CODES_PATTERN = f"{CODE_PATTERN}(?:;{CODE_PATTERN})*"
FORMULA_CONDITIONS = ("non-irritating", "non-sensitizing")
# The workbook was extracted from a PDF, which left this page footer in some names.
PAGE_FOOTER = " Previous citations are"


def read_inci_names(path: Path) -> dict[str, str]:
    """Return the INCI names by the key of the name that CIR uses."""
    rows = read_csv_rows(path, [INDEX_NAME_COLUMN, INDEX_INCI_COLUMN], header_row=INDEX_HEADER_ROW)
    return {
        create_name_key(row[INDEX_NAME_COLUMN]): row[INDEX_INCI_COLUMN].partition(" (Formerly")[0]
        for row in rows
        if row[INDEX_INCI_COLUMN]
    }


def import_cir(source_directory: Path) -> list[CirFinding]:
    inci_names = read_inci_names(source_directory / INDEX_FILE)
    columns = ["Ingredient", "Finding", "Conclusion"]
    findings: dict[str, CirFinding] = {}
    for row in read_workbook_rows(source_directory / FINDINGS_FILE, columns):
        name = collapse_whitespace(row["Ingredient"]).removesuffix(PAGE_FOOTER)
        codes = tuple(row.get_validated("Finding", CODES_PATTERN).split(";"))
        key = create_name_key(name)
        # Of two reviews of one ingredient, the later is the one with conclusion text.
        if not key or (key in findings and not row["Conclusion"]):
            continue
        inci_name = inci_names.get(key, name)
        conclusion_key = create_name_key(row["Conclusion"])
        findings[key] = CirFinding(
            names=(inci_name,) if create_name_key(inci_name) == key else (name, inci_name),
            codes=codes,
            formula_conditions=tuple(
                condition
                for condition in FORMULA_CONDITIONS
                if create_name_key(condition) in conclusion_key
            ),
        )
    return list(findings.values())
