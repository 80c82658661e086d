"""Chooses the one finding that each source has for an ingredient."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from pathlib import Path

from dewcode.catalogue.assembly.curated import CuratedModel, NameTable, read_curated_table
from dewcode.catalogue.assembly.finding_text import (
    SOURCE_NAMES,
    describe_cir_finding,
    describe_entries,
    format_entry_reference,
)
from dewcode.catalogue.assembly.ingredients import Ingredient, IngredientIndex
from dewcode.catalogue.assembly.listings import Listing
from dewcode.catalogue.assembly.prohibitions import ProhibitionReview, is_prohibition_candidate
from dewcode.catalogue.entry import Jurisdiction, SourceFinding, SourceName
from dewcode.catalogue.facts import ProductScope, RegulatoryEntry, RegulatoryTable, SourceFacts

CIR_REFERENCE = "Quick Reference Table"
INVENTORY_FINDING = "Listed, with no EU restriction"
SOURCE_ORDER = tuple(SourceName)

IngredientFinding = tuple[Ingredient, SourceFinding]


class FindingsFile(CuratedModel):
    source: SourceName
    data_date: str
    references: dict[str, NameTable]


@dataclass(frozen=True)
class FindingIndex:
    findings: dict[Ingredient, dict[SourceName, SourceFinding]]
    # The ingredients that a source reviewed or regulates, as opposed to merely naming them.
    assessed_ingredients: frozenset[Ingredient]

    def list_findings(self, ingredient: Ingredient) -> tuple[SourceFinding, ...]:
        findings = self.findings.get(ingredient, {})
        return tuple(findings[source] for source in SOURCE_ORDER if source in findings)


def select_relevant_entries(entries: Sequence[RegulatoryEntry]) -> list[RegulatoryEntry]:
    """Return one entry per table. Hair-dye rules matter only if there are no others."""
    skin_entries = [entry for entry in entries if entry.product_scope is not ProductScope.HAIR_DYE]
    entries_by_table: dict[RegulatoryTable, RegulatoryEntry] = {}
    # An entry precedes its variants, such as "27" and the nano form "27a".
    for entry in sorted(skin_entries or entries, key=lambda entry: not entry.number.isdigit()):
        entries_by_table.setdefault(entry.table, entry)
    return [entries_by_table[table] for table in RegulatoryTable if table in entries_by_table]


def list_regulatory_findings(listings: Sequence[Listing]) -> Iterator[IngredientFinding]:
    grouped_entries: dict[tuple[Ingredient, Jurisdiction], list[RegulatoryEntry]] = defaultdict(
        list
    )
    for listing in listings:
        if not is_prohibition_candidate(listing):
            grouped_entries[listing.ingredient, listing.jurisdiction].append(listing.entry)
    for (ingredient, jurisdiction), all_entries in grouped_entries.items():
        entries = select_relevant_entries(all_entries)
        reference = "; ".join(
            format_entry_reference(jurisdiction, entry.table, entry.number) for entry in entries
        )
        data_date = min(entry.data_date for entry in entries)
        text = describe_entries(entries)
        yield ingredient, SourceFinding(SOURCE_NAMES[jurisdiction], text, reference, data_date)


def list_cir_findings(index: IngredientIndex, facts: SourceFacts) -> Iterator[IngredientFinding]:
    for finding in facts.cir_findings:
        text = describe_cir_finding(finding)
        for ingredient in index.find_ingredients(finding.names)[:1]:
            yield ingredient, SourceFinding(SourceName.CIR, text, CIR_REFERENCE, facts.cir_date)


def read_curated_findings(
    index: IngredientIndex, curated_directory: Path
) -> Iterator[IngredientFinding]:
    for path in sorted(curated_directory.glob("findings/*.toml")):
        table = read_curated_table(path, FindingsFile)
        for reference, names_by_text in table.references.items():
            for text, names in names_by_text.items():
                for ingredient in index.select_ingredients(names, path.name):
                    yield ingredient, SourceFinding(table.source, text, reference, table.data_date)


def collect_findings(
    index: IngredientIndex,
    facts: SourceFacts,
    listings: Sequence[Listing],
    reviews: Sequence[ProhibitionReview],
    curated_directory: Path,
) -> FindingIndex:
    listed = SourceFinding(SourceName.COSING, INVENTORY_FINDING, None, facts.inventory_date)
    mentions = [
        *((ingredient, listed) for ingredient in index.ingredients if ingredient.is_in_inventory),
        *(item for review in reviews for item in review.exceptions.items()),
    ]
    assessments = [
        *list_cir_findings(index, facts),
        *list_regulatory_findings(listings),
        *read_curated_findings(index, curated_directory),
        *(item for review in reviews for item in review.prohibited.items()),
    ]
    findings: dict[Ingredient, dict[SourceName, SourceFinding]] = defaultdict(dict)
    # A later finding replaces an earlier one of the same source.
    for ingredient, finding in mentions + assessments:
        findings[ingredient][finding.source] = finding
    return FindingIndex(findings, frozenset(ingredient for ingredient, _ in assessments))
