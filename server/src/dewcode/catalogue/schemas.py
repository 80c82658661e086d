from pydantic import Field

from dewcode.api.schemas import ApiModel
from dewcode.catalogue.entry import Jurisdiction, SourceName
from dewcode.scoring.ratings import RiskLevel


class IngredientSummary(ApiModel):
    """An ingredient's names and ratings. Each flag that is set has a one-line reason."""

    id: str
    inci_name: str
    common_name: str | None
    aliases: list[str]
    function: str
    summary: str
    family_ids: list[str]
    risk_level: RiskLevel
    risk_reason: str | None
    limited_data: bool
    prohibited_in: list[Jurisdiction]
    comedogenic: int | None = Field(description="From 0 to 5, or null if not rated.")
    sensitizer: bool
    sensitizer_reason: str | None
    pregnancy_caution: bool
    pregnancy_reason: str | None
    baby_caution: bool
    baby_reason: str | None
    sensitive_caution: bool
    sensitive_reason: str | None
    sources: list[SourceName]


class SourceFindingRead(ApiModel):
    source: SourceName
    finding: str
    reference: str | None
    data_date: str = Field(description="ISO 8601: a year, a month or a day.")


class IngredientRead(IngredientSummary):
    """The Ingredient Card. `deepText` and the advice are null for a free user."""

    comedogenic_origin: str | None
    findings: list[SourceFindingRead]
    citations: list[str]
    deep_text_preview: str
    deep_text: str | None
    pregnancy_advice: str | None
    sensitive_advice: str | None


class IngredientFamilyRead(ApiModel):
    id: str
    name: str
    description: str
    member_count: int
    example_names: list[str]
