from datetime import datetime

from pydantic import Field

from dewcode.api.schemas import ApiModel


class QuotaRead(ApiModel):
    limit: int
    used: int
    bonus: int
    remaining: int
    rewards_remaining: int = Field(description="How many more ads would each add an analysis.")
    resets_at: datetime
