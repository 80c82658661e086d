"""Runs every importer and writes the facts file."""

from pathlib import Path

from dewcode.catalogue.facts import SourceFacts, Translation, write_facts
from dewcode.catalogue.importers.cosing_inventory import import_inventory
from dewcode.catalogue.importers.frequency import import_frequencies
from dewcode.catalogue.importers.localized_names import import_chinese_names, import_korean_names
from dewcode.catalogue.importers.report import ImportReport, RowIdentifiers, create_report
from dewcode.catalogue.paths import FACTS_PATH


def identify_translation(translation: Translation) -> RowIdentifiers:
    label = " = ".join([translation.name, *translation.inci_names])
    return RowIdentifiers(label, translation.inci_names)


def import_sources(source_directory: Path, output_path: Path = FACTS_PATH) -> ImportReport:
    """Write `output_path` only after every file of `source_directory` has been read."""
    inventory = import_inventory(source_directory)
    chinese_names = import_chinese_names(source_directory)
    korean_names = import_korean_names(source_directory, inventory)
    facts = SourceFacts(
        inventory=tuple(inventory.values()),
        translations=(*chinese_names, *korean_names),
        frequencies=import_frequencies(source_directory),
    )
    write_facts(facts, output_path)
    return create_report(
        inventory,
        {
            "Chinese names": map(identify_translation, chinese_names),
            "Korean names": map(identify_translation, korean_names),
            "Frequencies": (RowIdentifiers(name, [name]) for name in facts.frequencies),
        },
    )
