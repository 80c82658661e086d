"""Imports the CosIng ingredient inventory."""

import re
from dataclasses import replace
from pathlib import Path

from pydantic import BaseModel, Field, NonNegativeInt, ValidationError

from dewcode.catalogue.errors import CatalogueDataError
from dewcode.catalogue.facts import InventoryRow
from dewcode.catalogue.importers.cells import Inventory, collapse_whitespace, parse_cas_numbers
from dewcode.catalogue.importers.tables import read_csv_rows, read_text
from dewcode.catalogue.name_keys import create_name_key, remove_parenthesized_words

INVENTORY_DATE = "2026-08-20"
INVENTORY_FILE = "cosing/inventory_2026-08.json.gz"
DRUG_NAMES_FILE = "cosing/inventory_export_2023.csv.gz"
DRUG_NAME_COLUMNS = ("INN name", "Ph. Eur. Name")

NAMING_BODY_PATTERN = re.compile(r"[(\[][A-Z:]{3,}[)\]}]")
FORMER_NAME_PATTERN = re.compile(r"(.+?) ?\(FORMERLY (.+)\)")
ANNEX_REFERENCE_PATTERN = re.compile(r"\b(II|III|IV|V|VI) ?/ ?(\d+[a-z]?)\b")
VOLATILE_OIL_PATTERN = re.compile(r"\b(?:is|are) (?:the|an?) (?:volatile|essential) oil", re.I)


class InventoryItem(BaseModel):
    name: str = Field(alias="n", min_length=1)
    function_indexes: list[NonNegativeInt] = Field(alias="f", default=[])
    cas: str = Field(alias="c", default="")
    description: str = Field(alias="d", default="")
    restriction: str = Field(alias="re", default="")


class InventoryFile(BaseModel):
    functions: list[str]
    items: dict[str, InventoryItem]


def read_inventory_file(path: Path) -> InventoryFile:
    try:
        inventory_file = InventoryFile.model_validate_json(read_text(path))
    except ValidationError as error:
        raise CatalogueDataError.from_validation_error(path, error) from error
    items = inventory_file.items.values()
    # An item omits its empty keys, so a renamed key shows only as a key that no item has.
    for field_name, field in InventoryItem.model_fields.items():
        if not any(field_name in item.model_fields_set for item in items):
            raise CatalogueDataError(f"{path.name}: column {field.alias!r} is missing")
    function_count = len(inventory_file.functions)
    if any(index >= function_count for item in items for index in item.function_indexes):
        raise CatalogueDataError(f"{path.name}: column 'f' has an index outside 'functions'")
    return inventory_file


def read_drug_names(path: Path) -> dict[str, tuple[str, ...]]:
    """Return the INN and pharmacopoeia names by the key of the INCI name."""
    drug_names = {}
    for row in read_csv_rows(path, ["INCI name", *DRUG_NAME_COLUMNS]):
        text = ";".join(row[column] for column in DRUG_NAME_COLUMNS)
        names = re.split(r";| / ", NAMING_BODY_PATTERN.sub("", text))
        drug_names[create_name_key(row["INCI name"])] = tuple(
            collapse_whitespace(name) for name in names if create_name_key(name)
        )
    return drug_names


def parse_us_name(name: str, description: str) -> str | None:
    """Return the subject of `description` if it is `name` with an English plant name added."""
    subject = collapse_whitespace(description).partition(" is ")[0]
    eu_form = remove_parenthesized_words(subject)
    is_us_name = eu_form != subject and create_name_key(eu_form) == create_name_key(name)
    return subject if is_us_name else None


def create_inventory_row(item: InventoryItem, functions: list[str]) -> InventoryRow:
    name, former_name = collapse_whitespace(item.name), None
    if match := FORMER_NAME_PATTERN.fullmatch(name):
        name, former_name = match.groups()
    return InventoryRow(
        name=name,
        functions=tuple(dict.fromkeys(functions[index] for index in item.function_indexes)),
        cas_numbers=parse_cas_numbers(item.cas),
        annex_references=tuple(map("/".join, ANNEX_REFERENCE_PATTERN.findall(item.restriction))),
        former_name=former_name,
        us_name=parse_us_name(name, item.description),
        is_volatile_oil=bool(VOLATILE_OIL_PATTERN.search(collapse_whitespace(item.description))),
    )


def combine_duplicate_rows(first: InventoryRow, second: InventoryRow) -> InventoryRow:
    return replace(
        first,
        functions=tuple(dict.fromkeys(first.functions + second.functions)),
        cas_numbers=tuple(dict.fromkeys(first.cas_numbers + second.cas_numbers)),
        annex_references=tuple(dict.fromkeys(first.annex_references + second.annex_references)),
        former_name=first.former_name or second.former_name,
        us_name=first.us_name or second.us_name,
        is_volatile_oil=first.is_volatile_oil or second.is_volatile_oil,
    )


def import_inventory(source_directory: Path) -> Inventory:
    """Return one row per name key. CosIng lists some names under several reference numbers."""
    inventory_file = read_inventory_file(source_directory / INVENTORY_FILE)
    drug_names = read_drug_names(source_directory / DRUG_NAMES_FILE)
    inventory: dict[str, InventoryRow] = {}
    for item in inventory_file.items.values():
        row = create_inventory_row(item, inventory_file.functions)
        key = create_name_key(row.name)
        if key in inventory:
            inventory[key] = combine_duplicate_rows(inventory[key], row)
        else:
            inventory[key] = replace(row, drug_names=drug_names.get(key, ()))
    return inventory
