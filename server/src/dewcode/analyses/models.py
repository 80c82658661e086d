from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dewcode.catalogue.models import Ingredient
from dewcode.clock import get_current_time
from dewcode.database import Base

MAX_INGREDIENT_COUNT = 300


class AnalysisStatus(StrEnum):
    QUEUED = auto()
    READING = auto()
    MATCHING = auto()
    SCORING = auto()
    ALERTING = auto()
    DONE = auto()
    FAILED = auto()
    CANCELLED = auto()


class FailureCode(StrEnum):
    NO_INGREDIENTS = auto()
    TOO_MANY_INGREDIENTS = auto()
    TIMEOUT = auto()
    PHOTO_MISSING = auto()
    INTERNAL_ERROR = auto()


class ModelTier(StrEnum):
    STANDARD = auto()
    PRIORITY = auto()


class InputKind(StrEnum):
    PHOTO = auto()
    TEXT = auto()


class AnalysisIngredient(Base):
    """One entry of an analysis's ingredient list."""

    __tablename__ = "analysis_ingredients"

    analysis_id: Mapped[UUID] = mapped_column(
        ForeignKey("analyses.id", ondelete="CASCADE"), primary_key=True
    )
    position: Mapped[int] = mapped_column(primary_key=True)
    raw_text: Mapped[str]
    may_contain: Mapped[bool] = mapped_column(default=False)
    ingredient_id: Mapped[str | None] = mapped_column(ForeignKey(Ingredient.id))
    # The name that an unrecognized entry resembles.
    closest_ingredient_id: Mapped[str | None] = mapped_column(ForeignKey(Ingredient.id))
    # The alerts of `ingredient`, or else those that `closest_ingredient` would raise.
    alerts: Mapped[list[str]] = mapped_column(JSONB, default=list)

    ingredient: Mapped[Ingredient | None] = relationship(
        foreign_keys=ingredient_id, lazy="selectin"
    )
    closest_ingredient: Mapped[Ingredient | None] = relationship(
        foreign_keys=closest_ingredient_id, lazy="selectin"
    )


class AnalysisPhoto(Base):
    """The table is UNLOGGED, so that no photo reaches the write-ahead log or a replica."""

    __tablename__ = "analysis_photos"
    __table_args__ = ({"prefixes": ["UNLOGGED"]},)

    analysis_id: Mapped[UUID] = mapped_column(
        ForeignKey("analyses.id", ondelete="CASCADE"), primary_key=True
    )
    position: Mapped[int] = mapped_column(primary_key=True)
    content: Mapped[bytes]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class Analysis(Base):
    __tablename__ = "analyses"
    __table_args__ = (
        Index("ix_analyses_history", "user_id", "created_at", "id"),
        Index("ix_analyses_running", "progressed_at", postgresql_where=text("finished_at IS NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    product_name: Mapped[str] = mapped_column(default="")
    # `product_name` without case, accents or apostrophes.
    search_name: Mapped[str] = mapped_column(default="")
    favorite: Mapped[bool] = mapped_column(default=False)
    input_kind: Mapped[InputKind]
    model_tier: Mapped[ModelTier]
    # The quota period that was charged, and that a refund goes to.
    quota_period_start: Mapped[date]

    status: Mapped[AnalysisStatus] = mapped_column(default=AnalysisStatus.QUEUED)
    # The number of completed stages.
    stage: Mapped[int] = mapped_column(default=0)
    error_code: Mapped[FailureCode | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # The time of submission or of the last completed stage; the timeout counts from it.
    progressed_at: Mapped[datetime] = mapped_column(default=get_current_time)
    finished_at: Mapped[datetime | None]

    photos: Mapped[list[AnalysisPhoto]] = relationship(
        order_by=AnalysisPhoto.position, cascade="all, delete-orphan", passive_deletes=True
    )
    transcripts: Mapped[list[str]] = mapped_column(default=list, deferred=True)
    score: Mapped[int | None]
    next_position: Mapped[int] = mapped_column(default=0)
    entries: Mapped[list[AnalysisIngredient]] = relationship(
        order_by=AnalysisIngredient.position, cascade="all, delete-orphan", passive_deletes=True
    )

    @property
    def is_running(self) -> bool:
        return self.finished_at is None

    @property
    def matched_ingredients(self) -> list[Ingredient]:
        return [entry.ingredient for entry in self.entries if entry.ingredient]

    def append_entry(self, entry: AnalysisIngredient) -> None:
        """Give `entry` a position that no other entry of this analysis has ever had."""
        entry.position = self.next_position
        self.next_position += 1
        self.entries.append(entry)
