"""Imports the five cosmetic ingredient tables of the Taiwan FDA."""

from pathlib import Path

from dewcode.catalogue.facts import ProductScope, RegulatoryEntry, RegulatoryTable
from dewcode.catalogue.importers.cells import (
    Inventory,
    is_mixture,
    parse_cas_numbers,
    parse_limit_percents,
    parse_substance_names,
    split_names,
)
from dewcode.catalogue.importers.tables import read_csv_rows, read_json_rows

# The exports are undated; these are the dates of the copies.
DATA_DATE = "2026-09-12"
COLORANTS_DATA_DATE = "2026-04-26"

TFDA_FILES = {
    RegulatoryTable.PROHIBITED: "tfda/tfda_203_prohibited.json",
    RegulatoryTable.RESTRICTED: "tfda/tfda_199_restricted.json",
    RegulatoryTable.PRESERVATIVES: "tfda/tfda_201_preservatives.json",
    RegulatoryTable.UV_FILTERS: "tfda/tfda_202_uv_filters.json",
    RegulatoryTable.COLORANTS: "tfda/tfda_colorants.csv",
}
PERMISSION_CAS_COLUMNS = {
    RegulatoryTable.RESTRICTED: "CAS_NO.",
    RegulatoryTable.PRESERVATIVES: "CAS_No.",
    RegulatoryTable.UV_FILTERS: "CAS_No.",
}

NUMBER_COLUMN = "編號"
PROHIBITED_SUBSTANCE_COLUMN = "成分名稱"
PROHIBITED_CAS_COLUMN = "CAS_Number"
SUBSTANCE_COLUMN = "成分名"
INCI_COLUMN = "INCI名"
PRODUCT_TYPE_COLUMN = "產品類型／使用範圍"
LIMIT_COLUMN = "限量標準"
COLORANT_NAME_COLUMN = "Color_Index_Number／成分名"
COLORANT_SCOPE_COLUMN = "使用範圍"

HAIR_DYE_TEXT = "染髮"
OTHER_PRODUCTS_TEXT = "其他"
RINSE_OFF_TEXT = "立即沖洗產品"
COLORANT_SCOPES = {
    "1": ProductScope.ALL,
    "2": ProductScope.OTHER,
    "3": ProductScope.OTHER,
    "4": ProductScope.RINSE_OFF,
}
# Footnote marks, "(3)" and "註", are attached to names.
NAME_SEPARATOR_PATTERN = r"/|\sand\s|\(\d\)|註"


def parse_product_scope(product_type: str) -> ProductScope:
    if HAIR_DYE_TEXT in product_type and OTHER_PRODUCTS_TEXT not in product_type:
        return ProductScope.HAIR_DYE
    if product_type == RINSE_OFF_TEXT:
        return ProductScope.RINSE_OFF
    return ProductScope.OTHER if any(map(str.isalnum, product_type)) else ProductScope.ALL


def import_prohibitions(source_directory: Path) -> list[RegulatoryEntry]:
    columns = [NUMBER_COLUMN, PROHIBITED_SUBSTANCE_COLUMN, PROHIBITED_CAS_COLUMN]
    entries = []
    for row in read_json_rows(source_directory / TFDA_FILES[RegulatoryTable.PROHIBITED], columns):
        substance = row.get_validated(PROHIBITED_SUBSTANCE_COLUMN, ".+")
        is_hair_dye_ban = HAIR_DYE_TEXT in substance
        entries.append(
            RegulatoryEntry(
                table=RegulatoryTable.PROHIBITED,
                number=row.get_validated(NUMBER_COLUMN, r"\d+"),
                data_date=DATA_DATE,
                names=parse_substance_names(substance),
                cas_numbers=parse_cas_numbers(row[PROHIBITED_CAS_COLUMN]),
                product_scope=ProductScope.HAIR_DYE if is_hair_dye_ban else ProductScope.ALL,
            )
        )
    return entries


def import_permissions(
    source_directory: Path, table: RegulatoryTable, inventory: Inventory
) -> list[RegulatoryEntry]:
    cas_column = PERMISSION_CAS_COLUMNS[table]
    name_columns = [SUBSTANCE_COLUMN, INCI_COLUMN, cas_column]
    columns = [NUMBER_COLUMN, *name_columns, PRODUCT_TYPE_COLUMN, LIMIT_COLUMN]
    return [
        RegulatoryEntry(
            table=table,
            number=row.get_validated(NUMBER_COLUMN, r"\d+"),
            data_date=DATA_DATE,
            names=split_names(row[INCI_COLUMN], NAME_SEPARATOR_PATTERN, inventory)
            or parse_substance_names(row[SUBSTANCE_COLUMN]),
            cas_numbers=() if is_mixture(row[INCI_COLUMN]) else parse_cas_numbers(row[cas_column]),
            product_scope=parse_product_scope(row[PRODUCT_TYPE_COLUMN]),
            limit_percents=parse_limit_percents(row[LIMIT_COLUMN]),
        )
        for row in read_json_rows(source_directory / TFDA_FILES[table], columns)
    ]


def import_colorants(source_directory: Path, inventory: Inventory) -> list[RegulatoryEntry]:
    columns = [NUMBER_COLUMN, COLORANT_NAME_COLUMN, COLORANT_SCOPE_COLUMN]
    return [
        RegulatoryEntry(
            table=RegulatoryTable.COLORANTS,
            number=row.get_validated(NUMBER_COLUMN, r"\d+"),
            data_date=COLORANTS_DATA_DATE,
            names=split_names(row[COLORANT_NAME_COLUMN], NAME_SEPARATOR_PATTERN, inventory),
            product_scope=COLORANT_SCOPES[row.get_validated(COLORANT_SCOPE_COLUMN, "[1-4]")],
        )
        for row in read_csv_rows(source_directory / TFDA_FILES[RegulatoryTable.COLORANTS], columns)
    ]


def import_tfda(source_directory: Path, inventory: Inventory) -> list[RegulatoryEntry]:
    entries = import_prohibitions(source_directory)
    for table in PERMISSION_CAS_COLUMNS:
        entries += import_permissions(source_directory, table, inventory)
    return entries + import_colorants(source_directory, inventory)
