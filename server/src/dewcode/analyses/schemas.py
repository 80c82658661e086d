from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictBool

from dewcode.analyses.models import AnalysisStatus, FailureCode, InputKind, ModelTier
from dewcode.api.schemas import ApiModel, InputText
from dewcode.catalogue.schemas import IngredientSummary
from dewcode.scoring.alerts import Alert
from dewcode.scoring.score import DeductionReason, ScoreBand

MAX_TEXT_LENGTH = 10_000
MAX_PRODUCT_NAME_LENGTH = 80
DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100

ProductName = Annotated[InputText, Field(max_length=MAX_PRODUCT_NAME_LENGTH)]


class TextSubmission(ApiModel):
    text: InputText = Field(min_length=1, max_length=MAX_TEXT_LENGTH)


class AnalysisCreated(ApiModel):
    id: UUID


class AnalysisUpdate(ApiModel):
    """An omitted field stays unchanged. An empty `productName` removes the name."""

    product_name: ProductName | None = None
    favorite: StrictBool | None = None


class Correction(ApiModel):
    ingredient_id: InputText


class HistoryQuery(ApiModel):
    q: ProductName = Field(default="", description="Words that the product name contains.")
    favorite: bool = Field(default=False, description="If true, only favorites are listed.")
    cursor: InputText | None = Field(default=None, description="The last page's `nextCursor`.")
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class PossibleMatchRead(ApiModel):
    """The closest name to an unrecognized entry, and the alerts that it would raise."""

    ingredient: IngredientSummary
    alerts: list[Alert]


class AnalysisIngredientRead(ApiModel):
    position: int
    raw_text: str
    ingredient_id: str | None
    matched: bool
    may_contain: bool
    highlight_red: bool
    alerts: list[Alert]
    ingredient: IngredientSummary | None
    possible_match: PossibleMatchRead | None


class DeductionRead(ApiModel):
    reason: DeductionReason
    ingredient_count: int
    points: int


class AnalysisRead(ApiModel):
    id: UUID
    user_id: UUID
    product_name: str = Field(description="Empty until the user names the product.")
    favorite: bool
    input_kind: InputKind
    model_tier: ModelTier
    status: AnalysisStatus
    stage: int = Field(description="The number of completed stages, from 0 to 4.")
    error_code: FailureCode | None
    created_at: datetime
    finished_at: datetime | None
    score: int | None
    band: ScoreBand | None
    deductions: list[DeductionRead]
    recognized_count: int
    partly_read: bool
    ingredients: list[AnalysisIngredientRead]


class AnalysisPage(ApiModel):
    items: list[AnalysisRead]
    next_cursor: str | None
    hidden_count: int = Field(description="Matching analyses outside the free plan's 30 days.")
