import textwrap
from typing import Any

from sqlalchemy import Computed
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from dewcode.database import Base
from dewcode.scoring.ratings import RiskLevel

# Columns that only the Ingredient Card reads; lists of analyses do not load them.
CARD_COLUMN_GROUP = "card"
DEEP_TEXT_PREVIEW_LENGTH = 60


def _compute_flag(reason_column: str) -> Computed:
    return Computed(f"{reason_column} IS NOT NULL", persisted=True)


class Ingredient(Base):
    """A stored `CatalogueEntry`."""

    __tablename__ = "ingredients"

    id: Mapped[str] = mapped_column(primary_key=True)
    inci_name: Mapped[str]
    common_name: Mapped[str | None]
    aliases: Mapped[list[str]]
    label_names: Mapped[list[str]] = mapped_column(deferred=True)
    frequency: Mapped[int]
    function: Mapped[str]
    family_ids: Mapped[list[str]]

    risk_level: Mapped[RiskLevel]
    risk_reason: Mapped[str | None]
    limited_data: Mapped[bool]
    prohibited_in: Mapped[list[str]]
    comedogenic: Mapped[int | None]
    comedogenic_origin: Mapped[str | None] = mapped_column(deferred_group=CARD_COLUMN_GROUP)
    sensitizer_reason: Mapped[str | None]
    pregnancy_reason: Mapped[str | None]
    baby_reason: Mapped[str | None]
    sensitive_reason: Mapped[str | None]
    sensitizer: Mapped[bool] = mapped_column(_compute_flag("sensitizer_reason"))
    pregnancy_caution: Mapped[bool] = mapped_column(_compute_flag("pregnancy_reason"))
    baby_caution: Mapped[bool] = mapped_column(_compute_flag("baby_reason"))
    sensitive_caution: Mapped[bool] = mapped_column(_compute_flag("sensitive_reason"))

    sources: Mapped[list[str]]
    findings: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, deferred_group=CARD_COLUMN_GROUP)
    citations: Mapped[list[str]] = mapped_column(deferred_group=CARD_COLUMN_GROUP)
    summary: Mapped[str]
    deep_text: Mapped[str] = mapped_column(deferred_group=CARD_COLUMN_GROUP)
    pregnancy_advice: Mapped[str | None] = mapped_column(deferred_group=CARD_COLUMN_GROUP)
    sensitive_advice: Mapped[str | None] = mapped_column(deferred_group=CARD_COLUMN_GROUP)

    checksum: Mapped[str] = mapped_column(deferred=True)
    # True from a change of ratings until the saved analyses have been recalculated.
    has_stale_results: Mapped[bool] = mapped_column(default=False, deferred=True)

    @property
    def deep_text_preview(self) -> str:
        return textwrap.shorten(self.deep_text, DEEP_TEXT_PREVIEW_LENGTH, placeholder="…")


class IngredientFamily(Base):
    __tablename__ = "ingredient_families"

    id: Mapped[str] = mapped_column(primary_key=True)
    position: Mapped[int]
    name: Mapped[str]
    description: Mapped[str]
    member_count: Mapped[int]
    example_names: Mapped[list[str]]


class CatalogueVersion(Base):
    """One row: the fingerprint of the files that the stored catalogue was built from."""

    __tablename__ = "catalogue_version"

    fingerprint: Mapped[str] = mapped_column(primary_key=True)
