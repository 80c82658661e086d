"""Joins the entries of the EU annexes and the TFDA tables to ingredients."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass

from dewcode.catalogue.assembly.ingredients import Ingredient, IngredientIndex
from dewcode.catalogue.entry import Jurisdiction
from dewcode.catalogue.facts import ANNEX_NUMERALS, RegulatoryEntry, RegulatoryTable, SourceFacts


@dataclass(frozen=True, slots=True)
class Listing:
    """For the prohibited table, only a candidate: prohibitions.py decides whether it applies."""

    jurisdiction: Jurisdiction
    entry: RegulatoryEntry
    ingredient: Ingredient


def find_listed_ingredients(
    index: IngredientIndex, entry: RegulatoryEntry, cross_referenced: Sequence[Ingredient] = ()
) -> list[Ingredient]:
    ingredients = [*index.find_ingredients(entry.names), *cross_referenced]
    # All extracts of a plant share a CAS number, so it is a last resort unless a review follows.
    if not ingredients or entry.table is RegulatoryTable.PROHIBITED:
        ingredients += index.find_by_cas_numbers(entry.cas_numbers)
    return list(dict.fromkeys(ingredients))


def format_annex_reference(entry: RegulatoryEntry) -> str:
    return f"{ANNEX_NUMERALS[entry.table]}/{entry.number}"


def join_listings(index: IngredientIndex, facts: SourceFacts) -> list[Listing]:
    entry_counts = Counter(map(format_annex_reference, facts.annex_entries))
    listings = []
    for entry in facts.annex_entries:
        reference = format_annex_reference(entry)
        # Annex III gives some numbers to two unrelated substances.
        is_ambiguous = entry_counts[reference] > 1 and entry.table is RegulatoryTable.RESTRICTED
        cross_referenced = [] if is_ambiguous else index.find_by_annex_reference(reference)
        for ingredient in find_listed_ingredients(index, entry, cross_referenced):
            listings.append(Listing(Jurisdiction.EU, entry, ingredient))
    for entry in facts.tfda_entries:
        for ingredient in find_listed_ingredients(index, entry):
            listings.append(Listing(Jurisdiction.TAIWAN, entry, ingredient))
    return listings
