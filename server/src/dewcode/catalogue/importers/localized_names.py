"""Imports the Chinese (IECIC) and Korean (MFDS) label names."""

import re
import unicodedata
from pathlib import Path

from dewcode.catalogue.facts import Translation
from dewcode.catalogue.importers.cells import (
    COMMA_PATTERN,
    Inventory,
    collapse_whitespace,
    split_names,
)
from dewcode.catalogue.importers.tables import read_csv_rows, read_workbook_rows

CHINESE_FILE = "localized-names/zh_iecic_list1_2025-06.xlsx"
CHINESE_HEADER_ROW = 4
CHINESE_NUMBER_COLUMN = "序号"
CHINESE_NAME_COLUMN = "中文名称"
CHINESE_INCI_COLUMN = "INCI名称/英文名称"
KOREAN_FILE = "localized-names/ko_mfds_ingredient_names_2026-11.csv.gz"

EMBEDDED_LATIN_PATTERN = re.compile(r" ?\([A-Za-z][A-Za-z .'×-]{4,}\) ?")


def import_chinese_names(source_directory: Path) -> list[Translation]:
    columns = [CHINESE_NUMBER_COLUMN, CHINESE_NAME_COLUMN, CHINESE_INCI_COLUMN]
    path = source_directory / CHINESE_FILE
    translations = []
    inci_names: tuple[str, ...] = ()
    for row in read_workbook_rows(path, columns, header_row=CHINESE_HEADER_ROW):
        own_names = tuple(filter(None, [collapse_whitespace(row[CHINESE_INCI_COLUMN])]))
        # An unnumbered row is a second name for the row above.
        inci_names = own_names if row[CHINESE_NUMBER_COLUMN] else own_names + inci_names
        name = unicodedata.normalize("NFKC", row[CHINESE_NAME_COLUMN]).replace("*", "")
        name = collapse_whitespace(name)
        short_name = EMBEDDED_LATIN_PATTERN.sub("", name)
        if name:
            synonyms = (short_name,) if short_name != name else ()
            translations.append(Translation(inci_names=inci_names, name=name, synonyms=synonyms))
    return translations


def import_korean_names(source_directory: Path, inventory: Inventory) -> list[Translation]:
    return [
        Translation(
            inci_names=split_names(row["inci"], COMMA_PATTERN, inventory),
            name=collapse_whitespace(row.get_validated("kr_name", ".+")),
            synonyms=split_names(row["synonyms"], COMMA_PATTERN, inventory),
        )
        for row in read_csv_rows(source_directory / KOREAN_FILE, ["kr_name", "inci", "synonyms"])
    ]
