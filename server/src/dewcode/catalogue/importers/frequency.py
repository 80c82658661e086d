"""Imports the number of retail ingredient lists that name each ingredient."""

from pathlib import Path

from dewcode.catalogue.importers.tables import read_csv_rows

FREQUENCY_FILE = "ingredient_frequency.csv"


def import_frequencies(source_directory: Path) -> dict[str, int]:
    rows = read_csv_rows(source_directory / FREQUENCY_FILE, ["inci_name", "product_count"])
    return {
        row.get_validated("inci_name", ".+"): int(row.get_validated("product_count", "[0-9]+"))
        for row in rows
    }
