"""Combines the source facts and the curated tables into the catalogue."""

from pathlib import Path

from dewcode.catalogue.assembly.display_names import create_ingredient_id
from dewcode.catalogue.assembly.ingredients import create_ingredient_index
from dewcode.catalogue.assembly.label_names import add_label_names
from dewcode.catalogue.entry import Catalogue, CatalogueEntry
from dewcode.catalogue.facts import read_facts
from dewcode.catalogue.paths import DATA_DIRECTORY, FACTS_FILE_NAME


def build_catalogue(data_directory: Path = DATA_DIRECTORY) -> Catalogue:
    facts = read_facts(data_directory / FACTS_FILE_NAME)
    curated_directory = data_directory / "curated"
    index = create_ingredient_index(facts, curated_directory)
    add_label_names(index, facts, curated_directory)
    entries = tuple(
        CatalogueEntry(
            id=create_ingredient_id(ingredient.inci_name),
            inci_name=ingredient.inci_name,
            aliases=tuple(ingredient.aliases),
            label_names=tuple(ingredient.label_names),
            frequency=ingredient.frequency,
            function=next(iter(ingredient.rows[0].functions), "Not reported").capitalize(),
            summary="Listed in the EU ingredient inventory.",
            deep_text="Listed in the EU ingredient inventory.",
        )
        for ingredient in index.ingredients
    )
    return Catalogue(entries=entries, families=())
