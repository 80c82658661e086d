"""The text of a card: written where it exists, otherwise composed from the ingredient's facts."""

from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path

from dewcode.catalogue.assembly.curated import CuratedModel, read_curated_table
from dewcode.catalogue.assembly.ingredients import Ingredient, IngredientIndex
from dewcode.catalogue.entry import SourceFinding, SourceName
from dewcode.catalogue.errors import CatalogueDataError

FUNCTIONS_FILE = "functions.toml"
UNKNOWN_FUNCTION_LABEL = "Function not reported"
UNKNOWN_FUNCTION_TEXT = "Our sources name this ingredient without saying what it does."
LIMITED_DATA_TEXT = (
    "None of our sources has a safety review or a limit for it. "
    "That is common, and shows neither that it is harmful nor that it is harmless."
)
SOURCE_INTRODUCTIONS = {
    SourceName.CIR: "The US Cosmetic Ingredient Review's finding",
    SourceName.COSING: "In the EU",
    SourceName.TFDA: "In Taiwan",
    SourceName.MHLW: "In Japan",
}


class CardText(CuratedModel):
    common_name: str | None = None
    function: str | None = None
    summary: str | None = None
    deep_text: str | None = None
    pregnancy_advice: str | None = None
    sensitive_advice: str | None = None


class WrittenCard(CardText):
    function: str
    summary: str
    deep_text: str


class FunctionText(CuratedModel):
    label: str
    purpose: str


@dataclass(frozen=True, slots=True)
class FunctionDescription:
    label: str
    summary: str
    details: str


def read_written_cards(
    index: IngredientIndex, curated_directory: Path
) -> dict[Ingredient, WrittenCard]:
    cards = {}
    for path in sorted(curated_directory.glob("cards/*.toml")):
        for name, card in read_curated_table(path, dict[str, WrittenCard]).items():
            ingredient = index.get_ingredient_or_raise(name, path.name)
            if ingredient in cards:
                raise CatalogueDataError(
                    f"{path.name}: {name!r} is a second card for {ingredient.inci_name!r}"
                )
            cards[ingredient] = card
    return cards


def join_phrases(phrases: Sequence[str]) -> str:
    *leading_phrases, last_phrase = phrases
    return f"{', '.join(leading_phrases)} and {last_phrase}" if leading_phrases else last_phrase


def compose_function_description(texts: Sequence[FunctionText]) -> FunctionDescription:
    if not texts:
        return FunctionDescription(
            UNKNOWN_FUNCTION_LABEL, UNKNOWN_FUNCTION_TEXT, UNKNOWN_FUNCTION_TEXT
        )
    purposes = list(dict.fromkeys(f"to {text.purpose}" for text in texts))
    introduction = "Its reported uses are" if len(purposes) > 1 else "Its one reported use is"
    return FunctionDescription(
        label=texts[0].label,
        summary=f"An ingredient used {purposes[0]}.",
        details=f"{introduction} {join_phrases(purposes)}.",
    )


class FunctionDescriber:
    def __init__(self, curated_directory: Path) -> None:
        path = curated_directory / FUNCTIONS_FILE
        self._texts = read_curated_table(path, dict[str, FunctionText])
        self._descriptions: dict[tuple[str, ...], FunctionDescription] = {}

    def describe_functions(self, ingredient: Ingredient) -> FunctionDescription:
        # Merged rows are left out: the row of a colorant's other name is for its use as a hair dye.
        functions = ingredient.rows[0].functions
        if functions not in self._descriptions:
            texts = [text for function, text in self._texts.items() if function in functions]
            self._descriptions[functions] = compose_function_description(texts)
        return self._descriptions[functions]


def compose_deep_text(
    description: FunctionDescription, findings: Sequence[SourceFinding], *, has_limited_data: bool
) -> str:
    sentences = [
        f"{SOURCE_INTRODUCTIONS[item.source]}: {item.finding[0].lower()}{item.finding[1:]}."
        for item in findings
    ]
    if has_limited_data:
        sentences.append(LIMITED_DATA_TEXT)
    return " ".join([description.details, *sentences])


def derive_common_name(ingredient: Ingredient) -> str | None:
    if ingredient.english_name:
        return ingredient.english_name.capitalize()
    return next((name for name in ingredient.aliases if not name.startswith("CI ")), None)
