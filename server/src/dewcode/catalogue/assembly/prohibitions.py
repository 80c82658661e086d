"""Applies the curated review of each jurisdiction's prohibited list."""

from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path

from dewcode.catalogue.assembly.curated import CuratedModel, NameTable, read_curated_table
from dewcode.catalogue.assembly.finding_text import SOURCE_NAMES, format_entry_reference
from dewcode.catalogue.assembly.ingredients import Ingredient, IngredientIndex
from dewcode.catalogue.assembly.listings import Listing
from dewcode.catalogue.entry import Jurisdiction, SourceFinding
from dewcode.catalogue.errors import CatalogueDataError
from dewcode.catalogue.facts import ProductScope, RegulatoryTable

PROHIBITED_FINDING = "Prohibited in skincare cosmetics"


class ProhibitionException(CuratedModel):
    finding: str | None = None
    entries: list[str]


class ReviewFile(CuratedModel):
    data_date: str
    citation: str
    prohibited: NameTable
    exceptions: tuple[ProhibitionException, ...] = ()


@dataclass(frozen=True)
class ProhibitionReview:
    jurisdiction: Jurisdiction
    citation: str
    prohibited: dict[Ingredient, SourceFinding]
    exceptions: dict[Ingredient, SourceFinding]


def is_prohibition_candidate(listing: Listing) -> bool:
    is_hair_dye_ban = listing.entry.product_scope is ProductScope.HAIR_DYE
    return listing.entry.table is RegulatoryTable.PROHIBITED and not is_hair_dye_ban


def review_prohibitions(
    index: IngredientIndex,
    listings: Sequence[Listing],
    jurisdiction: Jurisdiction,
    curated_directory: Path,
) -> ProhibitionReview:
    """Raise on an unreviewed candidate, so that a source update cannot add a ban unnoticed."""
    path = curated_directory / "prohibitions" / f"{jurisdiction}.toml"
    review = read_curated_table(path, ReviewFile)

    def create_finding(text: str, number: str) -> SourceFinding:
        reference = format_entry_reference(jurisdiction, RegulatoryTable.PROHIBITED, number)
        return SourceFinding(SOURCE_NAMES[jurisdiction], text, reference, review.data_date)

    prohibited = {
        ingredient: create_finding(PROHIBITED_FINDING, number)
        for number, names in review.prohibited.items()
        for ingredient in index.select_ingredients(names, path.name)
    }
    exception_texts = {
        number: exception.finding for exception in review.exceptions for number in exception.entries
    }
    exceptions = {}
    unreviewed = []
    for listing in filter(is_prohibition_candidate, listings):
        if listing.jurisdiction is not jurisdiction or listing.ingredient in prohibited:
            continue
        number = listing.entry.number
        if number not in exception_texts:
            unreviewed.append(f"{listing.ingredient.inci_name} (entry {number})")
        elif text := exception_texts[number]:
            exceptions[listing.ingredient] = create_finding(text, number)
    if unreviewed:
        raise CatalogueDataError(f"{path.name}: unreviewed prohibitions: {'; '.join(unreviewed)}")
    return ProhibitionReview(jurisdiction, review.citation, prohibited, exceptions)
