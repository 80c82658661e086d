"""Reads the published comedogenic ratings."""

from dataclasses import dataclass
from pathlib import Path
from typing import Literal

from dewcode.catalogue.assembly.curated import read_curated_table
from dewcode.catalogue.assembly.ingredients import Ingredient, IngredientIndex
from dewcode.catalogue.errors import CatalogueDataError

COMEDOGENICITY_FILE = "comedogenicity.toml"

GradeTable = dict[Literal["0", "1", "2", "3", "4", "5"], list[str]]


@dataclass(frozen=True, slots=True)
class ComedogenicRating:
    grade: int
    origin: str


def read_comedogenic_ratings(
    index: IngredientIndex, curated_directory: Path
) -> dict[Ingredient, ComedogenicRating]:
    tables = read_curated_table(curated_directory / COMEDOGENICITY_FILE, dict[str, GradeTable])
    ratings = {}
    for origin, names_by_grade in tables.items():
        for grade, names in names_by_grade.items():
            for ingredient in index.select_ingredients(names, COMEDOGENICITY_FILE):
                if ingredient in ratings:
                    raise CatalogueDataError(
                        f"{COMEDOGENICITY_FILE}: {ingredient.inci_name!r} has two grades"
                    )
                ratings[ingredient] = ComedogenicRating(int(grade), origin)
    return ratings
