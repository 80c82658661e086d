"""Reads source files as rows of text, and reports damage by file and column."""

import csv
import gzip
import io
import json
import re
import zipfile
import zlib
from collections.abc import Iterator, Mapping, Sequence
from contextlib import closing, contextmanager
from dataclasses import dataclass
from pathlib import Path
from xml.etree.ElementTree import ParseError

import openpyxl

from dewcode.catalogue.errors import CatalogueDataError

# openpyxl raises KeyError for an archive that lacks a workbook part.
READ_ERRORS = (
    OSError,
    EOFError,
    KeyError,
    ValueError,
    ParseError,
    csv.Error,
    zipfile.BadZipFile,
    zlib.error,
)


@dataclass(frozen=True)
class TableRow:
    file_name: str
    number: int
    cells: Mapping[str, str]

    def __getitem__(self, column: str) -> str:
        return self.cells[column].strip()

    def get_validated(self, column: str, pattern: str) -> str:
        """Return the cell in `column`, which must match `pattern` as a whole."""
        value = self[column]
        if not re.fullmatch(pattern, value, re.DOTALL):
            raise CatalogueDataError(
                f"{self.file_name}: row {self.number}, column {column!r} "
                f"has the unexpected value {value!r}"
            )
        return value


@contextmanager
def convert_read_errors(path: Path) -> Iterator[None]:
    try:
        yield
    except READ_ERRORS as error:
        raise CatalogueDataError(f"{path.name}: cannot be read: {error}") from error


def read_text(path: Path) -> str:
    with convert_read_errors(path):
        content = path.read_bytes()
        return (gzip.decompress(content) if path.suffix == ".gz" else content).decode("utf-8-sig")


def check_columns(path: Path, header: Sequence[str], columns: Sequence[str]) -> None:
    for column in columns:
        if column not in header:
            raise CatalogueDataError(f"{path.name}: column {column!r} is missing")


def create_rows(
    path: Path, records: Sequence[Sequence[str]], columns: Sequence[str], header_row: int
) -> list[TableRow]:
    header = records[header_row - 1] if len(records) >= header_row else []
    check_columns(path, header, columns)
    rows = []
    for number, record in enumerate(records[header_row:], start=header_row + 1):
        if not any(record):
            continue
        if len(record) != len(header):
            raise CatalogueDataError(
                f"{path.name}: row {number} has {len(record)} cells; "
                f"expected {len(header)}, ending with column {header[-1]!r}"
            )
        rows.append(TableRow(path.name, number, dict(zip(header, record, strict=True))))
    if not rows:
        raise CatalogueDataError(f"{path.name}: column {columns[0]!r} has no rows")
    return rows


def read_csv_rows(path: Path, columns: Sequence[str], *, header_row: int = 1) -> list[TableRow]:
    with convert_read_errors(path):
        records = list(csv.reader(io.StringIO(read_text(path), newline=""), strict=True))
    return create_rows(path, records, columns, header_row)


def read_workbook_rows(
    path: Path, columns: Sequence[str], *, header_row: int = 1
) -> list[TableRow]:
    with convert_read_errors(path), closing(openpyxl.load_workbook(path)) as workbook:
        records = [
            ["" if value is None else str(value) for value in values]
            for values in workbook.worksheets[0].iter_rows(values_only=True)
        ]
    return create_rows(path, records, columns, header_row)


def read_json_rows(path: Path, columns: Sequence[str]) -> list[TableRow]:
    with convert_read_errors(path):
        objects = json.loads(read_text(path))
    if not isinstance(objects, list) or not all(isinstance(item, dict) for item in objects):
        raise CatalogueDataError(f"{path.name}: expected an array of objects")
    for item in objects:
        check_columns(path, list(item), columns)
    records = [[str(item[column] or "") for column in columns] for item in objects]
    return create_rows(path, [columns, *records], columns, header_row=1)
