"""The rules that turn the evidence on one ingredient into its catalogue entry."""

from collections.abc import Iterable, Sequence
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
from dewcode.catalogue.assembly.groups import Group
from dewcode.catalogue.assembly.ingredients import Ingredient
from dewcode.catalogue.assembly.prohibitions import ProhibitionReview
from dewcode.catalogue.entry import CatalogueEntry, Jurisdiction, SourceFinding
from dewcode.scoring.ratings import RiskLevel

JURISDICTION_NAMES = {
    Jurisdiction.EU: "the EU",
    Jurisdiction.TAIWAN: "Taiwan",
    Jurisdiction.JAPAN: "Japan",
}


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


def find_first_text(texts: Iterable[str | None]) -> str | None:
    return next(filter(None, texts), None)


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


def has_limited_data(evidence: Evidence) -> bool:
    return not evidence.is_assessed and not any(
        definition.is_well_characterized
        or definition.sensitizer_reason
        or definition.risk_level is RiskLevel.HIGH
        for definition in (group.definition for group in evidence.groups)
    )


def list_citations(evidence: Evidence) -> tuple[str, ...]:
    citations = [review.citation for review in evidence.prohibitions]
    citations += [citation for group in evidence.groups for citation in group.citations]
    return tuple(dict.fromkeys(citations))


def create_entry(ingredient: Ingredient, evidence: Evidence) -> CatalogueEntry:
    rules = [group.definition for group in evidence.groups]
    texts = [evidence.written_card, *rules] if evidence.written_card else rules
    description, comedogenic = evidence.function_description, evidence.comedogenic_rating
    risk_level, risk_reason = rate_risk(evidence)
    limited_data = has_limited_data(evidence)
    sensitizer_reason = find_first_text(rule.sensitizer_reason for rule in rules)
    sensitive_reason = find_first_text(rule.sensitive_reason for rule in rules)
    common_name = find_first_text(text.common_name for text in texts)
    deep_text = find_first_text(text.deep_text for text in texts)
    return CatalogueEntry(
        id=create_ingredient_id(ingredient.inci_name),
        inci_name=ingredient.inci_name,
        common_name=common_name or derive_common_name(ingredient),
        aliases=tuple(ingredient.aliases),
        label_names=tuple(ingredient.label_names),
        frequency=ingredient.frequency,
        function=find_first_text(text.function for text in texts) or description.label,
        family_ids=tuple(group.id for group in evidence.groups if group.definition.family),
        risk_level=risk_level,
        risk_reason=risk_reason,
        limited_data=limited_data,
        prohibited_in=tuple(review.jurisdiction for review in evidence.prohibitions),
        comedogenic=comedogenic.grade if comedogenic else None,
        comedogenic_origin=comedogenic.origin if comedogenic else None,
        sensitizer_reason=sensitizer_reason,
        pregnancy_reason=find_first_text(rule.pregnancy_reason for rule in rules),
        baby_reason=find_first_text(rule.baby_reason for rule in rules),
        sensitive_reason=sensitive_reason or sensitizer_reason,
        findings=evidence.findings,
        citations=list_citations(evidence),
        summary=find_first_text(text.summary for text in texts) or description.summary,
        deep_text=deep_text
        or compose_deep_text(description, evidence.findings, has_limited_data=limited_data),
        pregnancy_advice=find_first_text(text.pregnancy_advice for text in texts),
        sensitive_advice=find_first_text(text.sensitive_advice for text in texts),
    )
