"""Writes a data directory with three ingredients and empty curated tables."""

from dataclasses import replace

from dewcode.catalogue.assembly.build import build_catalogue
from dewcode.catalogue.entry import Jurisdiction
from dewcode.catalogue.facts import InventoryRow, SourceFacts, write_facts
from dewcode.catalogue.paths import FACTS_FILE_NAME

REQUIRED_TABLES = [
    "additions",
    "aliases",
    "citations",
    "comedogenicity",
    "functions",
    "us_colorants",
    "word_synonyms",
]
EMPTY_REVIEW = 'data_date = "2026"\ncitation = "Regulation"\n[prohibited]\n'
FACTS = SourceFacts(
    inventory=(
        InventoryRow(name="AQUA", functions=("SOLVENT",)),
        InventoryRow(name="WATER"),
        InventoryRow(name="HEXANE", cas_numbers=("110-54-3",)),
    ),
    inventory_date="2026",
    annex_entries=(),
    tfda_entries=(),
    cir_findings=(),
    cir_date="2025",
    chinese_names=(),
    korean_names=(),
    frequencies={"AQUA": 3, "WATER": 2},
)


class SmallData:
    def __init__(self, directory):
        self.directory = directory
        self.write_facts()
        for table_name in REQUIRED_TABLES:
            self.write_table(table_name, "")
        for jurisdiction in Jurisdiction:
            self.write_table(f"prohibitions/{jurisdiction}", EMPTY_REVIEW)

    def write_facts(self, **changes):
        write_facts(replace(FACTS, **changes), self.directory / FACTS_FILE_NAME)

    def write_table(self, table_name, *lines):
        path = self.directory / "curated" / f"{table_name}.toml"
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_text("\n".join(lines), "utf-8")

    def build_entries(self):
        return {entry.id: entry for entry in build_catalogue(self.directory).entries}
