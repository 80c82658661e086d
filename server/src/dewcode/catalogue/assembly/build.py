"""Combines the source facts and the curated tables into the catalogue."""

from pathlib import Path

from dewcode.catalogue.assembly.card_text import FunctionDescriber, read_written_cards
from dewcode.catalogue.assembly.comedogenicity import read_comedogenic_ratings
from dewcode.catalogue.assembly.entries import Evidence, create_entry
from dewcode.catalogue.assembly.findings import collect_findings
from dewcode.catalogue.assembly.groups import (
    MemberSelector,
    find_trait_members,
    index_groups_by_member,
    read_groups,
)
from dewcode.catalogue.assembly.label_names import add_label_names
from dewcode.catalogue.assembly.listings import join_listings
from dewcode.catalogue.assembly.merging import create_ingredient_index
from dewcode.catalogue.assembly.prohibitions import review_prohibitions
from dewcode.catalogue.entry import Catalogue, FamilyEntry, Jurisdiction
from dewcode.catalogue.facts import read_facts
from dewcode.catalogue.paths import DATA_DIRECTORY, FACTS_FILE_NAME


def build_catalogue(data_directory: Path = DATA_DIRECTORY) -> Catalogue:
    facts = read_facts(data_directory / FACTS_FILE_NAME)
    curated_directory = data_directory / "curated"
    index = create_ingredient_index(facts, curated_directory)

    listings = join_listings(index, facts)
    reviews = [
        review_prohibitions(index, listings, jurisdiction, curated_directory)
        for jurisdiction in Jurisdiction
    ]
    finding_index = collect_findings(index, facts, listings, reviews, curated_directory)
    selector = MemberSelector(index, find_trait_members(index, facts, listings))
    groups = read_groups(selector, curated_directory)
    groups_by_member = index_groups_by_member(groups)
    comedogenic_ratings = read_comedogenic_ratings(index, curated_directory)
    written_cards = read_written_cards(index, curated_directory)
    function_describer = FunctionDescriber(curated_directory)
    # Last, so that no finding or rating is joined through a derived name.
    add_label_names(index, facts, curated_directory)

    entries = []
    for ingredient in index.ingredients:
        evidence = Evidence(
            groups=groups_by_member.get(ingredient, ()),
            prohibitions=[review for review in reviews if ingredient in review.prohibited],
            findings=finding_index.list_findings(ingredient),
            is_assessed=ingredient in finding_index.assessed_ingredients,
            comedogenic_rating=comedogenic_ratings.get(ingredient),
            function_description=function_describer.describe_functions(ingredient),
            written_card=written_cards.get(ingredient),
        )
        entries.append(create_entry(ingredient, evidence))
    families = [
        FamilyEntry(group.id, family.name, family.description)
        for group in sorted(groups, key=lambda group: group.id)
        if (family := group.definition.family)
    ]
    return Catalogue(entries=tuple(entries), families=tuple(families))
