"""Turns inventory rows into ingredients, one per substance, and indexes them by name."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from pathlib import Path

from dewcode.catalogue.assembly.curated import NameTable, read_curated_table
from dewcode.catalogue.assembly.display_names import format_display_name
from dewcode.catalogue.assembly.name_variants import list_colorant_forms
from dewcode.catalogue.errors import CatalogueDataError
from dewcode.catalogue.facts import InventoryRow, SourceFacts
from dewcode.catalogue.name_keys import create_name_key, find_by_name

ADDITIONS_FILE = "additions.toml"
ALIASES_FILE = "aliases.toml"
COLORANTS_FILE = "us_colorants.toml"


@dataclass(eq=False, slots=True)
class Ingredient:
    """One substance, with the inventory rows of all its names."""

    inci_name: str
    rows: list[InventoryRow]
    english_name: str | None = None
    aliases: list[str] = field(default_factory=list)
    label_names: list[str] = field(default_factory=list)
    frequency: int = 0


class IngredientIndex:
    """Maps every name to exactly one ingredient."""

    def __init__(self, ingredients_by_key: dict[str, Ingredient]) -> None:
        self.ingredients = list(ingredients_by_key.values())
        self._ingredients_by_key = ingredients_by_key

    def find_ingredient(self, name: str) -> Ingredient | None:
        return find_by_name(self._ingredients_by_key, name)

    def find_ingredients(self, names: Iterable[str]) -> list[Ingredient]:
        return list(dict.fromkeys(filter(None, map(self.find_ingredient, names))))

    def get_ingredient_or_raise(self, name: str, file_name: str) -> Ingredient:
        ingredient = self.find_ingredient(name)
        if ingredient is None:
            raise CatalogueDataError(f"{file_name}: {name!r} matches no ingredient")
        return ingredient

    def add_name(self, ingredient: Ingredient, name: str, *, is_alias: bool = False) -> Ingredient:
        """Give `name` to `ingredient` unless it is in use, and return the name's owner."""
        key = create_name_key(name)
        if key not in self._ingredients_by_key:
            self._ingredients_by_key[key] = ingredient
            (ingredient.aliases if is_alias else ingredient.label_names).append(name)
        return self._ingredients_by_key[key]

    def add_curated_names(self, table: NameTable, file_name: str, *, is_alias: bool) -> None:
        for inci_name, names in table.items():
            ingredient = self.get_ingredient_or_raise(inci_name, file_name)
            for name in names:
                owner = self.add_name(ingredient, name, is_alias=is_alias)
                if owner is not ingredient:
                    raise CatalogueDataError(
                        f"{file_name}: {name!r} of {inci_name!r} is a name of {owner.inci_name!r}"
                    )


def create_ingredient_index(facts: SourceFacts, curated_directory: Path) -> IngredientIndex:
    """An inventory row whose name is another name of an ingredient is merged into it."""
    additions = read_curated_table(curated_directory / ADDITIONS_FILE, NameTable)
    aliases = read_curated_table(curated_directory / ALIASES_FILE, NameTable)
    colorants = read_curated_table(curated_directory / COLORANTS_FILE, NameTable)
    colorant_aliases = {
        name: [list_colorant_forms(us_name)[0] for us_name in us_names]
        for name, us_names in colorants.items()
    }
    colorant_forms = {
        name: [form for us_name in us_names for form in list_colorant_forms(us_name)]
        for name, us_names in colorants.items()
    }
    former_names = {
        row.name: [format_display_name(row.former_name)]
        for row in facts.inventory
        if row.former_name and row.former_name != row.name
    }
    merged_keys = {
        create_name_key(name)
        for table in (aliases, colorant_forms, former_names)
        for names in table.values()
        for name in names
    }
    added_rows = [
        InventoryRow(name=name.upper(), functions=tuple(functions), is_added=True)
        for name, functions in additions.items()
    ]
    rows = {create_name_key(row.name): row for row in (*added_rows, *facts.inventory)}

    index = IngredientIndex(
        {
            key: Ingredient(format_display_name(row.name), [row])
            for key, row in rows.items()
            if key not in merged_keys
        }
    )
    index.add_curated_names(aliases, ALIASES_FILE, is_alias=True)
    index.add_curated_names(colorant_aliases, COLORANTS_FILE, is_alias=True)
    index.add_curated_names(colorant_forms, COLORANTS_FILE, is_alias=False)
    for name, (former_name,) in former_names.items():
        index.add_name(
            index.get_ingredient_or_raise(name, ALIASES_FILE), former_name, is_alias=True
        )
    for key, row in rows.items():
        if key in merged_keys:
            index.get_ingredient_or_raise(row.name, ALIASES_FILE).rows.append(row)
    for name, product_count in facts.frequencies.items():
        if ingredient := index.find_ingredient(name):
            ingredient.frequency += product_count
    return index
