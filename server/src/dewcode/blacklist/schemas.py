from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import model_validator

from dewcode.api.schemas import ApiModel, InputText
from dewcode.catalogue.schemas import IngredientFamilyRead, IngredientSummary


class BlacklistEntryCreate(ApiModel):
    """Exactly one of `ingredientId` and `familyId`."""

    ingredient_id: InputText | None = None
    family_id: InputText | None = None

    @model_validator(mode="after")
    def require_one_target(self) -> Self:
        if (self.ingredient_id is None) == (self.family_id is None):
            raise ValueError("exactly one of ingredientId and familyId is required")
        return self


class BlacklistEntryRead(ApiModel):
    id: UUID
    label: str
    ingredient_id: str | None
    ingredient: IngredientSummary | None
    family_id: str | None
    family: IngredientFamilyRead | None
    created_at: datetime
