"""The catalogue as values: what the rating rules produce and what seeding stores."""

from dataclasses import dataclass
from enum import StrEnum

from dewcode.scoring.ratings import RiskLevel


class SourceName(StrEnum):
    CIR = "CIR"
    COSING = "CosIng"
    TFDA = "TFDA"
    MHLW = "MHLW"


class Jurisdiction(StrEnum):
    EU = "eu"
    TAIWAN = "taiwan"
    JAPAN = "japan"


@dataclass(frozen=True, slots=True)
class SourceFinding:
    """What one source says about an ingredient."""

    source: SourceName
    finding: str
    # The entry number or report year, such as "Annex III, entry 376".
    reference: str | None
    # ISO 8601, as precise as the source: "2025", "2026-08" or "2026-08-28".
    data_date: str


@dataclass(frozen=True, slots=True, kw_only=True)
class CatalogueEntry:
    """One ingredient. A flag is set exactly when its one-line reason is not None."""

    id: str
    inci_name: str
    common_name: str | None = None
    # Other names that are worth showing to a user, best known first.
    aliases: tuple[str, ...] = ()
    # Names that are only matched: translations, spelling variants and colorant forms.
    label_names: tuple[str, ...] = ()
    # The number of retail ingredient lists that name the ingredient.
    frequency: int = 0
    function: str
    family_ids: tuple[str, ...] = ()

    risk_level: RiskLevel = RiskLevel.LOW
    risk_reason: str | None = None
    limited_data: bool = False
    prohibited_in: tuple[Jurisdiction, ...] = ()
    comedogenic: int | None = None
    comedogenic_origin: str | None = None
    sensitizer_reason: str | None = None
    pregnancy_reason: str | None = None
    baby_reason: str | None = None
    sensitive_reason: str | None = None

    findings: tuple[SourceFinding, ...] = ()
    # The publications behind the risk level and the flags.
    citations: tuple[str, ...] = ()
    summary: str
    deep_text: str
    pregnancy_advice: str | None = None
    sensitive_advice: str | None = None


@dataclass(frozen=True, slots=True)
class FamilyEntry:
    """A group of ingredients that a user can blacklist as a whole."""

    id: str
    name: str
    description: str


@dataclass(frozen=True, slots=True)
class Catalogue:
    entries: tuple[CatalogueEntry, ...]
    families: tuple[FamilyEntry, ...]
