"""What an import joined to the CosIng inventory, and what it could not."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass

from dewcode.catalogue.errors import CatalogueDataError
from dewcode.catalogue.facts import RegulatoryEntry, SourceFacts, Translation
from dewcode.catalogue.importers.cir import FINDINGS_FILE
from dewcode.catalogue.importers.cosing_annexes import ANNEX_FILES
from dewcode.catalogue.importers.cosing_inventory import INVENTORY_FILE
from dewcode.catalogue.importers.frequency import FREQUENCY_FILE
from dewcode.catalogue.importers.localized_names import CHINESE_FILE, KOREAN_FILE
from dewcode.catalogue.importers.tfda import TFDA_FILES
from dewcode.catalogue.name_keys import create_name_key, find_by_name

MAX_ROW_LOSS_PERCENT = 5


@dataclass(frozen=True)
class RowIdentifiers:
    label: str
    names: Sequence[str]
    cas_numbers: Sequence[str] = ()


@dataclass(frozen=True)
class FileReport:
    row_count: int
    unjoined_rows: tuple[str, ...]

    @property
    def joined_count(self) -> int:
        return self.row_count - len(self.unjoined_rows)


@dataclass(frozen=True)
class ImportReport:
    files: dict[str, FileReport]

    def format_lines(self) -> list[str]:
        """Return the unjoined rows, then the counts, which thus stay visible in a terminal."""
        unjoined_lines = [
            f"{file_name}: not joined: {label}"
            for file_name, report in self.files.items()
            for label in report.unjoined_rows
        ]
        count_lines = [
            f"{file_name}: {report.joined_count} of {report.row_count} rows joined"
            for file_name, report in self.files.items()
        ]
        return unjoined_lines + count_lines


def identify_entry(entry: RegulatoryEntry) -> RowIdentifiers:
    label = " ".join([f"entry {entry.number}", *entry.names[:1]])
    return RowIdentifiers(label, entry.names, entry.cas_numbers)


def identify_translation(translation: Translation) -> RowIdentifiers:
    label = " = ".join([translation.name, *translation.inci_names])
    return RowIdentifiers(label, translation.inci_names)


def group_rows_by_file(facts: SourceFacts) -> dict[str, list[RowIdentifiers]]:
    rows: dict[str, list[RowIdentifiers]] = defaultdict(list)
    rows[INVENTORY_FILE] = [RowIdentifiers(row.name, [row.name]) for row in facts.inventory]
    for entry in facts.annex_entries:
        rows[ANNEX_FILES[entry.table]].append(identify_entry(entry))
    for entry in facts.tfda_entries:
        rows[TFDA_FILES[entry.table]].append(identify_entry(entry))
    rows[FINDINGS_FILE] = [RowIdentifiers(item.names[0], item.names) for item in facts.cir_findings]
    rows[CHINESE_FILE] = list(map(identify_translation, facts.chinese_names))
    rows[KOREAN_FILE] = list(map(identify_translation, facts.korean_names))
    rows[FREQUENCY_FILE] = [RowIdentifiers(name, [name]) for name in facts.frequencies]
    return rows


def create_report(facts: SourceFacts) -> ImportReport:
    inventory = {
        create_name_key(name): row
        for row in facts.inventory
        for name in filter(None, [row.name, row.former_name])
    }
    cas_numbers = {number for row in facts.inventory for number in row.cas_numbers}
    files = {}
    for file_name, rows in group_rows_by_file(facts).items():
        unjoined_rows = tuple(
            row.label
            for row in rows
            if cas_numbers.isdisjoint(row.cas_numbers)
            and not any(find_by_name(inventory, name) for name in row.names)
        )
        files[file_name] = FileReport(len(rows), unjoined_rows)
    return ImportReport(files)


def check_row_counts(report: ImportReport, *, previous_report: ImportReport) -> None:
    """Reject a file that was cut off between two rows, which no parser can notice."""
    for file_name in report.files.keys() & previous_report.files.keys():
        row_count = report.files[file_name].row_count
        previous_count = previous_report.files[file_name].row_count
        if (previous_count - row_count) * 100 > previous_count * MAX_ROW_LOSS_PERCENT:
            raise CatalogueDataError(
                f"{file_name}: has {row_count} rows; the existing facts file has {previous_count}. "
                "Delete the facts file to accept the shorter source."
            )
