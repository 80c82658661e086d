"""Adds the names that are matched on labels but not displayed."""

import re
from collections import defaultdict
from collections.abc import Iterable, Iterator
from pathlib import Path

from dewcode.catalogue.assembly.curated import NameTable, read_curated_table
from dewcode.catalogue.assembly.display_names import format_display_name
from dewcode.catalogue.assembly.ingredients import Ingredient, IngredientIndex
from dewcode.catalogue.assembly.name_variants import derive_english_name, remove_plant_parts
from dewcode.catalogue.facts import SourceFacts
from dewcode.catalogue.name_keys import create_name_key

LABEL_NAME_FILES = "names_*.toml"
# A shared name denotes the ingredient that is at least this many times as frequent as all others.
MIN_DOMINANCE_RATIO = 3
# Rejects fragments, and inverted names such as "alum, ammonium".
DRUG_NAME_PATTERN = re.compile(r"[^,]{4,}")
# INN cells that name a class or a plant, or a second substance.
AMBIGUOUS_DRUG_NAMES = frozenset({"amaranth", "anethum graveolens", "starch", "propolis gallas"})
# Korean labels still print the former INCI terms Pareth and Isoparaffin.
FORMER_KOREAN_TERMS = {"알케스": "파레스", "아이소알케인": "아이소파라핀"}

CandidateName = tuple[Ingredient, str]


def add_to_most_frequent(index: IngredientIndex, candidates: Iterable[CandidateName]) -> None:
    for ingredient, name in sorted(candidates, key=lambda candidate: -candidate[0].frequency):
        index.add_name(ingredient, name)


def add_unambiguous_names(index: IngredientIndex, candidates: Iterable[CandidateName]) -> None:
    names_by_key: dict[str, dict[Ingredient, str]] = defaultdict(dict)
    for ingredient, name in candidates:
        names_by_key[create_name_key(name)][ingredient] = name
    for names in names_by_key.values():
        first, *others = sorted(names, key=lambda ingredient: -ingredient.frequency)
        other_frequency = sum(max(other.frequency, 1) for other in others)
        if first.frequency >= other_frequency * MIN_DOMINANCE_RATIO:
            index.add_name(first, names[first])


def list_drug_names(index: IngredientIndex) -> Iterator[CandidateName]:
    for ingredient in index.ingredients:
        for row in ingredient.rows:
            for name in row.drug_names:
                if DRUG_NAME_PATTERN.fullmatch(name) and name not in AMBIGUOUS_DRUG_NAMES:
                    yield ingredient, format_display_name(name)


def list_us_names(facts: SourceFacts) -> list[str]:
    names = [
        *(row.us_name for row in facts.inventory if row.us_name),
        *(name for finding in facts.cir_findings for name in finding.names),
        *(name for translation in facts.korean_names for name in translation.inci_names),
    ]
    return list(dict.fromkeys(name for name in names if "(" in name))


def add_botanical_names(index: IngredientIndex, facts: SourceFacts) -> None:
    """Add "Zea Mays (Corn) Germ Oil", "Corn Germ Oil", and the forms without a plant part."""
    english_names = []
    for us_name in list_us_names(facts):
        english_name = derive_english_name(us_name)
        if english_name and (ingredient := index.find_ingredient(us_name)):
            index.add_name(ingredient, us_name)
            ingredient.english_name = ingredient.english_name or english_name
            english_names.append((ingredient, english_name))
    add_unambiguous_names(index, english_names)
    full_names = [*((item, item.inci_name) for item in index.ingredients), *english_names]
    add_unambiguous_names(
        index, ((item, remove_plant_parts(name)) for item, name in full_names if item.frequency)
    )


def list_essential_oil_names(index: IngredientIndex) -> Iterator[CandidateName]:
    for ingredient in index.ingredients:
        if ingredient.frequency and any(row.is_volatile_oil for row in ingredient.rows):
            for name in (ingredient.inci_name, *ingredient.aliases, *ingredient.label_names):
                if name.endswith(" Oil") and "Essential" not in name:
                    yield ingredient, f"{name.removesuffix(' Oil')} Essential Oil"


def add_translations(index: IngredientIndex, facts: SourceFacts) -> None:
    names, synonyms = [], []
    for translation in facts.chinese_names + facts.korean_names:
        for ingredient in index.find_ingredients(translation.inci_names):
            names.append((ingredient, translation.name))
            synonyms += [(ingredient, synonym) for synonym in translation.synonyms]
    synonyms += [
        (ingredient, name.replace(term, former_term))
        for term, former_term in FORMER_KOREAN_TERMS.items()
        for ingredient, name in names
        if term in name
    ]
    add_to_most_frequent(index, names)
    add_to_most_frequent(index, synonyms)


def add_label_names(index: IngredientIndex, facts: SourceFacts, curated_directory: Path) -> None:
    """Add names in order of trust, since a name stays with its first owner."""
    for path in sorted(curated_directory.glob(LABEL_NAME_FILES)):
        index.add_curated_names(read_curated_table(path, NameTable), path.name, is_alias=False)
    add_unambiguous_names(index, list_drug_names(index))
    add_botanical_names(index, facts)
    add_unambiguous_names(index, list_essential_oil_names(index))
    add_translations(index, facts)
