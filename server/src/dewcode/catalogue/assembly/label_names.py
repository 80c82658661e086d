"""Adds the names that are matched on labels but not displayed."""

from collections.abc import Iterable
from pathlib import Path

from dewcode.catalogue.assembly.curated import NameTable, read_curated_table
from dewcode.catalogue.assembly.ingredients import Ingredient, IngredientIndex
from dewcode.catalogue.facts import SourceFacts

LABEL_NAME_FILES = "names_*.toml"

NameClaim = tuple[Ingredient, str]


def add_to_most_frequent(index: IngredientIndex, claims: Iterable[NameClaim]) -> None:
    for ingredient, name in sorted(claims, key=lambda claim: -claim[0].frequency):
        index.add_name(ingredient, name)


def add_translations(index: IngredientIndex, facts: SourceFacts) -> None:
    joined = [
        (ingredient, translation)
        for translation in facts.translations
        for ingredient in index.find_ingredients(translation.inci_names)
    ]
    add_to_most_frequent(index, ((ingredient, item.name) for ingredient, item in joined))
    add_to_most_frequent(
        index, ((ingredient, name) for ingredient, item in joined for name in item.synonyms)
    )


def add_label_names(index: IngredientIndex, facts: SourceFacts, curated_directory: Path) -> None:
    """Add names in order of trust, since a name stays with its first owner."""
    for path in sorted(curated_directory.glob(LABEL_NAME_FILES)):
        index.add_curated_names(read_curated_table(path, NameTable), path.name, is_alias=False)
    add_translations(index, facts)
