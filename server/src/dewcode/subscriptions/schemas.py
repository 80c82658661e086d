from datetime import datetime

from pydantic import Field

from dewcode.api.schemas import ApiModel, InputText
from dewcode.subscriptions.models import PlanId, Store

MAX_RECEIPT_LENGTH = 32_000


class ReceiptCreate(ApiModel):
    store: Store
    receipt: InputText = Field(
        max_length=MAX_RECEIPT_LENGTH,
        description="Apple's signed transaction (JWS), or Google Play's purchase token.",
    )


class EntitlementRead(ApiModel):
    active: bool
    product_id: str
    plan_id: PlanId
    store: Store
    is_trial: bool
    will_renew: bool
    expires_at: datetime
