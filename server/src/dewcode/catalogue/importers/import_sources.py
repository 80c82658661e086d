"""Runs every importer and writes the facts file."""

from pathlib import Path

from dewcode.catalogue.facts import SourceFacts, read_facts, write_facts
from dewcode.catalogue.importers.cir import CIR_DATE, import_cir
from dewcode.catalogue.importers.cosing_annexes import import_annexes
from dewcode.catalogue.importers.cosing_inventory import INVENTORY_DATE, import_inventory
from dewcode.catalogue.importers.frequency import import_frequencies
from dewcode.catalogue.importers.localized_names import import_chinese_names, import_korean_names
from dewcode.catalogue.importers.report import ImportReport, check_row_counts, create_report
from dewcode.catalogue.importers.tfda import import_tfda
from dewcode.catalogue.paths import FACTS_PATH


def import_sources(source_directory: Path, output_path: Path = FACTS_PATH) -> ImportReport:
    """Write `output_path` only after every file of `source_directory` has been read."""
    inventory = import_inventory(source_directory)
    facts = SourceFacts(
        inventory=tuple(inventory.values()),
        inventory_date=INVENTORY_DATE,
        annex_entries=tuple(import_annexes(source_directory, inventory)),
        tfda_entries=tuple(import_tfda(source_directory, inventory)),
        cir_findings=tuple(import_cir(source_directory)),
        cir_date=CIR_DATE,
        chinese_names=tuple(import_chinese_names(source_directory)),
        korean_names=tuple(import_korean_names(source_directory, inventory)),
        frequencies=import_frequencies(source_directory),
    )
    report = create_report(facts)
    if output_path.exists():
        check_row_counts(report, previous_report=create_report(read_facts(output_path)))
    write_facts(facts, output_path)
    return report
