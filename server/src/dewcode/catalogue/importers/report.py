"""What an import joined to the CosIng inventory, and what it could not."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from dewcode.catalogue.importers.cells import Inventory
from dewcode.catalogue.name_keys import find_by_name


@dataclass(frozen=True)
class RowIdentifiers:
    label: str
    names: Sequence[str]
    cas_numbers: Sequence[str] = ()


@dataclass(frozen=True)
class SourceReport:
    source_name: str
    row_count: int
    unjoined_rows: tuple[str, ...]

    @property
    def joined_count(self) -> int:
        return self.row_count - len(self.unjoined_rows)


@dataclass(frozen=True)
class ImportReport:
    inventory_count: int
    sources: tuple[SourceReport, ...]

    def format_lines(self) -> list[str]:
        """Return the unjoined rows, then the counts, which thus stay visible in a terminal."""
        unjoined_lines = [
            f"Not joined, {source.source_name}: {label}"
            for source in self.sources
            for label in source.unjoined_rows
        ]
        count_lines = [
            f"{source.source_name}: {source.joined_count} of {source.row_count} rows joined"
            for source in self.sources
        ]
        return [*unjoined_lines, f"CosIng inventory: {self.inventory_count} names", *count_lines]


def create_report(
    inventory: Inventory, rows_by_source: dict[str, Iterable[RowIdentifiers]]
) -> ImportReport:
    cas_numbers = {number for row in inventory.values() for number in row.cas_numbers}
    sources = []
    for source_name, identifiers in rows_by_source.items():
        rows = list(identifiers)
        unjoined_rows = tuple(
            row.label
            for row in rows
            if cas_numbers.isdisjoint(row.cas_numbers)
            and not any(find_by_name(inventory, name) for name in row.names)
        )
        sources.append(SourceReport(source_name, len(rows), unjoined_rows))
    return ImportReport(len(inventory), tuple(sources))
