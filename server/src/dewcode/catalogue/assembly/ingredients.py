"""The ingredients under assembly, indexed by name."""

import fnmatch
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, field
from functools import cached_property

from dewcode.catalogue.assembly.curated import NameTable
from dewcode.catalogue.errors import CatalogueDataError
from dewcode.catalogue.facts import InventoryRow
from dewcode.catalogue.name_keys import create_name_key, find_by_name

WILDCARD = "*"


@dataclass(eq=False, slots=True)
class Ingredient:
    """One substance, with the inventory rows of all its names."""

    inci_name: str
    rows: list[InventoryRow]
    english_name: str | None = None
    aliases: list[str] = field(default_factory=list)
    label_names: list[str] = field(default_factory=list)
    frequency: int = 0

    @property
    def is_in_inventory(self) -> bool:
        return not all(row.is_added for row in self.rows)


class IngredientIndex:
    """Maps every name to exactly one ingredient."""

    def __init__(self, ingredients_by_key: dict[str, Ingredient]) -> None:
        self.ingredients = list(ingredients_by_key.values())
        self._inci_names = [ingredient.inci_name for ingredient in self.ingredients]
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

    def select_ingredients(self, names: Iterable[str], file_name: str) -> list[Ingredient]:
        """Resolve curated `names`. One that contains WILDCARD is a glob over INCI names."""
        selected = []
        for name in names:
            matches = fnmatch.filter(self._inci_names, name) if WILDCARD in name else [name]
            if not matches:
                raise CatalogueDataError(f"{file_name}: {name!r} matches no ingredient")
            selected += [self.get_ingredient_or_raise(match, file_name) for match in matches]
        return selected

    def find_by_cas_numbers(self, cas_numbers: Iterable[str]) -> list[Ingredient]:
        return [item for number in cas_numbers for item in self._ingredients_by_code[number]]

    def find_by_annex_reference(self, reference: str) -> list[Ingredient]:
        return self._ingredients_by_code[reference]

    @cached_property
    def _ingredients_by_code(self) -> defaultdict[str, list[Ingredient]]:
        ingredients_by_code = defaultdict(list)
        for ingredient in self.ingredients:
            for row in ingredient.rows:
                for code in row.cas_numbers + row.annex_references:
                    ingredients_by_code[code].append(ingredient)
        return ingredients_by_code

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
