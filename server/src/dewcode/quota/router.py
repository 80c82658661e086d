from fastapi import APIRouter

from dewcode.accounts.authentication import CurrentUserId
from dewcode.api.dependencies import Context, IdempotencyKey
from dewcode.quota import service
from dewcode.quota.schemas import QuotaRead

router = APIRouter(tags=["quota"])


@router.post("/quota/rewards")
def grant_reward(
    context: Context, user_id: CurrentUserId, idempotency_key: IdempotencyKey = None
) -> QuotaRead:
    """Add one bonus analysis for a watched ad."""
    with context.session_factory.begin() as session:
        return service.grant_reward(session, user_id, idempotency_key)
