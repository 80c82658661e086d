from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dewcode.catalogue.models import Ingredient, IngredientFamily
from dewcode.clock import get_current_time
from dewcode.database import Base


class BlacklistEntry(Base):
    """One ingredient, or one whole family, that a user avoids."""

    __tablename__ = "blacklist_entries"
    __table_args__ = (
        UniqueConstraint("user_id", "ingredient_id"),
        UniqueConstraint("user_id", "family_id"),
        CheckConstraint("num_nonnulls(ingredient_id, family_id) = 1", name="one_target"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    ingredient_id: Mapped[str | None] = mapped_column(ForeignKey(Ingredient.id))
    family_id: Mapped[str | None] = mapped_column(ForeignKey(IngredientFamily.id))
    label: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    ingredient: Mapped[Ingredient | None] = relationship()
    family: Mapped[IngredientFamily | None] = relationship()
