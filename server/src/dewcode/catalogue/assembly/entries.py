"""The rules that turn the evidence on one ingredient into its catalogue entry."""

from collections.abc import Sequence
from dataclasses import dataclass

from dewcode.catalogue.assembly.card_text import (
    CardText,
    FunctionDescription,
    compose_deep_text,
    derive_common_name,
    join_phrases,
)
from dewcode.catalogue.assembly.comedogenicity import ComedogenicRating
from dewcode.catalogue.assembly.display_names import create_ingredient_id
from dewcode.catalogue.assembly.groups import Group, GroupDefinition
from dewcode.catalogue.assembly.ingredients import Ingredient
from dewcode.catalogue.assembly.prohibitions import ProhibitionReview
from dewcode.catalogue.entry import CatalogueEntry, Jurisdiction, SourceFinding
from dewcode.scoring.ratings import RiskLevel

JURISDICTION_NAMES = {
    Jurisdiction.EU: "the EU",
    Jurisdiction.TAIWAN: "Taiwan",
    Jurisdiction.JAPAN: "Japan",
}
EMPTY_DEFINITION = GroupDefinition()


@dataclass(slots=True, kw_only=True)
class Evidence:
    # Most specific first.
    groups: Sequence[Group]
    prohibitions: Sequence[ProhibitionReview]
    findings: tuple[SourceFinding, ...]
    is_assessed: bool
    comedogenic_rating: ComedogenicRating | None
    function_description: FunctionDescription
    written_card: CardText | None


def combine_texts(evidence: Evidence) -> GroupDefinition:
    """Take each field from the written card, or else from the most specific group that has it."""
    layers = [evidence.written_card, *(group.definition for group in evidence.groups)]
    combined = EMPTY_DEFINITION
    for layer in filter(None, reversed(layers)):
        combined = combined.model_copy(update=layer.model_dump(exclude_unset=True))
    return combined


def rate_risk(evidence: Evidence) -> tuple[RiskLevel, str | None]:
    """Return the highest level that applies, with its reason."""
    if evidence.prohibitions:
        names = [JURISDICTION_NAMES[review.jurisdiction] for review in evidence.prohibitions]
        return RiskLevel.HIGH, f"Prohibited in skincare in {join_phrases(names)}"
    for level in (RiskLevel.HIGH, RiskLevel.MODERATE):
        for group in evidence.groups:
            if group.definition.risk_level is level:
                return level, group.definition.risk_reason
    return RiskLevel.LOW, None


def list_citations(evidence: Evidence) -> tuple[str, ...]:
    citations = [review.citation for review in evidence.prohibitions]
    citations += [citation for group in evidence.groups for citation in group.citations]
    return tuple(dict.fromkeys(citations))


def create_entry(ingredient: Ingredient, evidence: Evidence) -> CatalogueEntry:
    texts = combine_texts(evidence)
    description, comedogenic = evidence.function_description, evidence.comedogenic_rating
    risk_level, risk_reason = rate_risk(evidence)
    has_known_effect = risk_level is RiskLevel.HIGH or texts.sensitizer_reason is not None
    limited_data = not (evidence.is_assessed or has_known_effect or texts.is_well_characterized)
    return CatalogueEntry(
        id=create_ingredient_id(ingredient.inci_name),
        inci_name=ingredient.inci_name,
        common_name=texts.common_name or derive_common_name(ingredient),
        aliases=tuple(ingredient.aliases),
        label_names=tuple(ingredient.label_names),
        frequency=ingredient.frequency,
        function=texts.function or description.label,
        family_ids=tuple(group.id for group in evidence.groups if group.definition.family),
        risk_level=risk_level,
        risk_reason=risk_reason,
        limited_data=limited_data,
        prohibited_in=tuple(review.jurisdiction for review in evidence.prohibitions),
        comedogenic=comedogenic.grade if comedogenic else None,
        comedogenic_origin=comedogenic.origin if comedogenic else None,
        sensitizer_reason=texts.sensitizer_reason,
        pregnancy_reason=texts.pregnancy_reason,
        baby_reason=texts.baby_reason,
        sensitive_reason=texts.sensitive_reason or texts.sensitizer_reason,
        findings=evidence.findings,
        citations=list_citations(evidence),
        summary=texts.summary or description.summary,
        deep_text=texts.deep_text
        or compose_deep_text(description, evidence.findings, has_limited_data=limited_data),
        pregnancy_advice=texts.pregnancy_advice,
        sensitive_advice=texts.sensitive_advice,
    )
