from datetime import datetime
from uuid import UUID

from pydantic import Field, StrictBool

from dewcode.accounts.models import Plan
from dewcode.api.schemas import ApiModel
from dewcode.quota.schemas import QuotaRead
from dewcode.subscriptions.schemas import EntitlementRead


class SessionRead(ApiModel):
    user_id: UUID
    token: str


class Profile(ApiModel):
    pregnant: StrictBool
    sensitive: StrictBool
    acne_prone: StrictBool
    baby: StrictBool


class AccountRead(ApiModel):
    id: UUID
    created_at: datetime
    is_anonymous: bool
    email: str | None
    is_apple_linked: bool
    plan: Plan
    premium_expires_at: datetime | None
    entitlement: EntitlementRead | None = Field(
        description="Null if the user owns no subscription; inactive after a lapse."
    )
    profile: Profile
    quota: QuotaRead
