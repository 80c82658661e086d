"""The spellings under which an ingredient or a keyword can be printed."""

from typing import NamedTuple

from dewcode.matching.entries import IngredientNames
from dewcode.matching.keywords import KEYWORDS, Role
from dewcode.matching.normalization import build_key, measure_key


class Name(NamedTuple):
    key: str
    text: str
    role: Role
    ingredient_id: str | None = None
    frequency: int = 0
    is_alias: bool = False

    @property
    def is_acronym(self) -> bool:
        return self.text.isascii() and self.text.isalpha() and self.text.isupper()


def create_ingredient_name(ingredient: IngredientNames, text: str) -> Name:
    is_alias = text != ingredient.inci_name
    return Name(
        build_key(text), text, Role.INGREDIENT, ingredient.id, ingredient.frequency, is_alias
    )


def list_ingredient_names(ingredient: IngredientNames) -> list[Name]:
    texts = (ingredient.inci_name, *ingredient.aliases, *ingredient.label_names)
    names = [create_ingredient_name(ingredient, text) for text in texts]
    return [name for name in names if measure_key(name.key) > 1]


def list_keyword_names() -> list[Name]:
    return [Name(build_key(text), text, role) for role, texts in KEYWORDS.items() for text in texts]
