"""Groups of ingredients that share ratings and text. A family is a group that users can see."""

import re
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum
from pathlib import Path
from typing import Self

from pydantic import model_validator

from dewcode.catalogue.assembly.card_text import CardText
from dewcode.catalogue.assembly.curated import CuratedModel, read_curated_table
from dewcode.catalogue.assembly.ingredients import Ingredient, IngredientIndex
from dewcode.catalogue.assembly.listings import Listing
from dewcode.catalogue.entry import Jurisdiction
from dewcode.catalogue.errors import CatalogueDataError
from dewcode.catalogue.facts import RegulatoryTable, SourceFacts
from dewcode.scoring.ratings import RiskLevel

CITATIONS_FILE = "citations.toml"


class Trait(StrEnum):
    """A membership rule that the source facts decide."""

    CIR_UNSAFE = "cir_unsafe"
    EU_FRAGRANCE_ALLERGEN = "eu_fragrance_allergen"
    EU_UV_FILTER = "eu_uv_filter"
    VOLATILE_OIL = "volatile_oil"


class FamilyText(CuratedModel):
    name: str
    description: str


class GroupDefinition(CardText):
    family: FamilyText | None = None

    trait: Trait | None = None
    names: tuple[str, ...] = ()
    # Searched for in the lower-case inventory names.
    patterns: tuple[re.Pattern[str], ...] = ()
    exclude_patterns: tuple[re.Pattern[str], ...] = ()

    risk_level: RiskLevel = RiskLevel.LOW
    risk_reason: str | None = None
    sensitizer_reason: str | None = None
    pregnancy_reason: str | None = None
    baby_reason: str | None = None
    sensitive_reason: str | None = None
    is_well_characterized: bool = False
    # Keys of CITATIONS_FILE.
    citations: tuple[str, ...] = ()

    @model_validator(mode="after")
    def check_evidence(self) -> Self:
        if (self.risk_level is RiskLevel.LOW) != (self.risk_reason is None):
            raise ValueError("a risk_level above low and a risk_reason require each other")
        flags = [
            self.sensitizer_reason,
            self.pregnancy_reason,
            self.baby_reason,
            self.sensitive_reason,
        ]
        if (self.risk_reason or any(flags)) and not self.citations:
            raise ValueError("a rating requires citations")
        return self


@dataclass(frozen=True)
class Group:
    id: str
    definition: GroupDefinition
    citations: tuple[str, ...]
    members: frozenset[Ingredient]


def find_trait_members(
    index: IngredientIndex, facts: SourceFacts, listings: Sequence[Listing]
) -> dict[Trait, list[Ingredient]]:
    eu_listings = [listing for listing in listings if listing.jurisdiction is Jurisdiction.EU]
    return {
        Trait.CIR_UNSAFE: index.find_ingredients(
            name for item in facts.cir_findings if item.codes == ("U",) for name in item.names
        ),
        Trait.EU_FRAGRANCE_ALLERGEN: [
            listing.ingredient for listing in eu_listings if listing.entry.is_fragrance_allergen
        ],
        Trait.EU_UV_FILTER: [
            listing.ingredient
            for listing in eu_listings
            if listing.entry.table is RegulatoryTable.UV_FILTERS
        ],
        Trait.VOLATILE_OIL: [
            item for item in index.ingredients for row in item.rows if row.is_volatile_oil
        ],
    }


class MemberSelector:
    def __init__(
        self, index: IngredientIndex, trait_members: dict[Trait, list[Ingredient]]
    ) -> None:
        self._index = index
        self._trait_members = trait_members
        self._ingredients_by_name = {
            row.name.lower(): item for item in index.ingredients for row in item.rows
        }

    def select_members(self, definition: GroupDefinition, file_name: str) -> frozenset[Ingredient]:
        members = self._index.select_ingredients(definition.names, file_name)
        if definition.trait:
            members += self._trait_members[definition.trait]
        for pattern in definition.patterns:
            names = list(filter(pattern.search, self._ingredients_by_name))
            if not names:
                raise CatalogueDataError(f"{file_name}: {pattern.pattern!r} matches no ingredient")
            members += [self._ingredients_by_name[name] for name in names]
        return frozenset(member for member in members if not is_excluded(member, definition))


def is_excluded(ingredient: Ingredient, definition: GroupDefinition) -> bool:
    return any(
        pattern.search(row.name.lower())
        for pattern in definition.exclude_patterns
        for row in ingredient.rows
    )


def read_groups(selector: MemberSelector, curated_directory: Path) -> list[Group]:
    citations = read_curated_table(curated_directory / CITATIONS_FILE, dict[str, str])
    groups = []
    for path in sorted(curated_directory.glob("groups/*.toml")):
        for group_id, definition in read_curated_table(path, dict[str, GroupDefinition]).items():
            if unknown_keys := sorted(set(definition.citations) - citations.keys()):
                raise CatalogueDataError(f"{path.name}: {CITATIONS_FILE} lacks {unknown_keys}")
            group_citations = tuple(citations[key] for key in definition.citations)
            members = selector.select_members(definition, path.name)
            groups.append(Group(group_id, definition, group_citations, members))
    return groups


def index_groups_by_member(groups: Sequence[Group]) -> dict[Ingredient, list[Group]]:
    """List each ingredient's groups smallest first, since the more specific group prevails."""
    groups_by_member = defaultdict(list)
    for group in sorted(groups, key=lambda group: len(group.members)):
        for member in group.members:
            groups_by_member[member].append(group)
    return groups_by_member
