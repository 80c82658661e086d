"""Imports Annexes II to VI of Regulation (EC) 1223/2009."""

import re
from pathlib import Path

from dewcode.catalogue.errors import CatalogueDataError
from dewcode.catalogue.facts import ANNEX_NUMERALS, ProductScope, RegulatoryEntry, RegulatoryTable
from dewcode.catalogue.importers.cells import (
    COMMA_PATTERN,
    Inventory,
    collapse_whitespace,
    is_mixture,
    parse_cas_numbers,
    parse_limit_percents,
    parse_substance_names,
    split_names,
)
from dewcode.catalogue.importers.tables import TableRow, read_csv_rows, read_text

ANNEX_FILES = {table: f"cosing/annex_{numeral}.csv" for table, numeral in ANNEX_NUMERALS.items()}
HEADER_ROW = 5
NUMBER_COLUMN = "Reference Number"
SUBSTANCE_COLUMN = "Chemical name / INN"
CAS_COLUMN = "CAS Number"
IDENTIFIED_COLUMN = "Identified INGREDIENTS or substances e.g."
GLOSSARY_COLUMN = "Name of Common Ingredients Glossary"
PRODUCT_TYPE_COLUMN = "Product Type, body parts"
LIMIT_COLUMN = "Maximum concentration in ready for use preparation"
CONDITIONS_COLUMN = "Other"
COLORANT_SUBSTANCE_COLUMN = "Chemical name"
COLORANT_GLOSSARY_COLUMN = f"Colour index Number / {GLOSSARY_COLUMN}"
COMMON_COLUMNS = (NUMBER_COLUMN, CAS_COLUMN, IDENTIFIED_COLUMN)
CONDITION_COLUMNS = (PRODUCT_TYPE_COLUMN, LIMIT_COLUMN, CONDITIONS_COLUMN)

DELETED_ENTRY_TEXT = "Moved or deleted"
# A comma before a locant is inside an inverted chemical name: "Phenol, 2-methoxy-".
GLOSSARY_SEPARATOR_PATTERN = r"(?i)[;/\n]|,(?! ?\d)| and |\(\d+\)"
UPDATE_DATE_PATTERN = re.compile(r"Last update: (\d{2})/(\d{2})/(\d{4})")
HAIR_DYE_PATTERN = re.compile(r"hair (?:and eyelash )?dye", re.IGNORECASE)
RINSE_OFF_PATTERN = re.compile(r"(?:[\d,. %]+|only for )?rinse-off(?: products?)?", re.IGNORECASE)
# Other entries use 0,001 % as a limit, so the labelling duty must be present as well.
ALLERGEN_LABELLING_PATTERN = re.compile(r"list of ingredients.*0[.,]001 ?%")


def read_update_date(path: Path) -> str:
    match = UPDATE_DATE_PATTERN.search(read_text(path))
    if match is None:
        raise CatalogueDataError(f"{path.name}: the title cell 'Last update' is missing")
    return "-".join(reversed(match.groups()))


def parse_entry_number(row: TableRow) -> str:
    return row.get_validated(NUMBER_COLUMN, r"\d+ ?[a-z]?").replace(" ", "")


def parse_product_scope(row: TableRow) -> ProductScope:
    product_type = collapse_whitespace(row[PRODUCT_TYPE_COLUMN])
    # Some rows state the product type in the concentration cell.
    limit = collapse_whitespace(row[LIMIT_COLUMN])
    if HAIR_DYE_PATTERN.search(product_type) and "other" not in product_type.lower():
        return ProductScope.HAIR_DYE
    if RINSE_OFF_PATTERN.fullmatch(product_type or limit):
        return ProductScope.RINSE_OFF
    return ProductScope.OTHER if product_type or "product" in limit else ProductScope.ALL


def parse_ingredient_limits(cell: str) -> tuple[float, ...]:
    """A "content", as in "Maximum secondary amine content: 0.5%", is that of an impurity."""
    return () if "content" in cell else parse_limit_percents(cell)


def import_prohibitions(path: Path, inventory: Inventory) -> list[RegulatoryEntry]:
    rows = read_csv_rows(path, [*COMMON_COLUMNS, SUBSTANCE_COLUMN], header_row=HEADER_ROW)
    data_date = read_update_date(path)
    entries = []
    for row in rows:
        substance = collapse_whitespace(row[SUBSTANCE_COLUMN])
        if substance == DELETED_ENTRY_TEXT:
            continue
        identified_names = split_names(row[IDENTIFIED_COLUMN], COMMA_PATTERN, inventory)
        is_hair_dye_ban = HAIR_DYE_PATTERN.search(substance)
        entries.append(
            RegulatoryEntry(
                table=RegulatoryTable.PROHIBITED,
                number=parse_entry_number(row),
                data_date=data_date,
                names=parse_substance_names(substance) + identified_names,
                cas_numbers=parse_cas_numbers(row[CAS_COLUMN]),
                product_scope=ProductScope.HAIR_DYE if is_hair_dye_ban else ProductScope.ALL,
            )
        )
    return entries


def parse_permitted_names(glossary: str, identified: str, inventory: Inventory) -> tuple[str, ...]:
    if is_mixture(glossary):
        return (collapse_whitespace(glossary),)
    glossary_names = split_names(glossary, GLOSSARY_SEPARATOR_PATTERN, inventory)
    return tuple(dict.fromkeys(glossary_names + split_names(identified, COMMA_PATTERN, inventory)))


def import_permissions(
    path: Path, table: RegulatoryTable, inventory: Inventory
) -> list[RegulatoryEntry]:
    substance_column, glossary_column = SUBSTANCE_COLUMN, GLOSSARY_COLUMN
    if table is RegulatoryTable.COLORANTS:
        substance_column, glossary_column = COLORANT_SUBSTANCE_COLUMN, COLORANT_GLOSSARY_COLUMN
    columns = [*COMMON_COLUMNS, *CONDITION_COLUMNS, substance_column, glossary_column]
    rows = read_csv_rows(path, columns, header_row=HEADER_ROW)
    data_date = read_update_date(path)
    entries = []
    for row in rows:
        if row[substance_column] == DELETED_ENTRY_TEXT:
            continue
        names = parse_permitted_names(row[glossary_column], row[IDENTIFIED_COLUMN], inventory)
        conditions = collapse_whitespace(" ".join(row[column] for column in CONDITION_COLUMNS))
        entries.append(
            RegulatoryEntry(
                table=table,
                number=parse_entry_number(row),
                data_date=data_date,
                names=names or parse_substance_names(row[substance_column]),
                cas_numbers=parse_cas_numbers(row[CAS_COLUMN]),
                product_scope=parse_product_scope(row),
                limit_percents=parse_ingredient_limits(row[LIMIT_COLUMN]),
                is_fragrance_allergen=bool(ALLERGEN_LABELLING_PATTERN.search(conditions)),
            )
        )
    return entries


def import_annexes(source_directory: Path, inventory: Inventory) -> list[RegulatoryEntry]:
    entries = []
    for table, file_name in ANNEX_FILES.items():
        path = source_directory / file_name
        if table is RegulatoryTable.PROHIBITED:
            entries += import_prohibitions(path, inventory)
        else:
            entries += import_permissions(path, table, inventory)
    return entries
