from fastapi import APIRouter

from dewcode.accounts.authentication import CurrentUserId
from dewcode.accounts.schemas import AccountRead
from dewcode.api.dependencies import Context
from dewcode.subscriptions import service
from dewcode.subscriptions.schemas import ReceiptCreate

router = APIRouter(prefix="/subscriptions", tags=["subscriptions"])


@router.post("/receipts")
def submit_receipt(
    context: Context, user_id: CurrentUserId, purchase: ReceiptCreate
) -> AccountRead:
    """Verify a purchase or a restore with its store, and make the caller its only owner."""
    return service.redeem_receipt(context, user_id, purchase.store, purchase.receipt)
