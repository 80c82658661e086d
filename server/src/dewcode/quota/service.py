"""The monthly allowance of analyses."""

from datetime import UTC, date, datetime, time, timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from dewcode.accounts.models import Plan, User
from dewcode.accounts.users import lock_user
from dewcode.clock import get_current_time
from dewcode.errors import ApiError, ErrorCode
from dewcode.idempotency import run_once
from dewcode.quota.models import QuotaPeriod
from dewcode.quota.schemas import QuotaRead

MONTHLY_LIMITS = {Plan.FREE: 3, Plan.PREMIUM: 30}
MAX_MONTHLY_BONUS = 3
LONGEST_MONTH = timedelta(days=31)


def get_quota(session: Session, user: User) -> QuotaRead:
    return _calculate_quota(user.plan, _get_current_period(session, user))


def consume_quota_unit(session: Session, locked_user: User) -> date:
    """Charge one analysis, and return the start of the period that was charged."""
    period = _get_current_period(session, locked_user)
    quota = _calculate_quota(locked_user.plan, period)
    if quota.remaining == 0:
        raise ApiError(
            ErrorCode.QUOTA_EXCEEDED,
            f"used is {quota.used}; limit is {quota.limit} and bonus is {quota.bonus}",
        )
    period.used += 1
    session.add(period)
    return period.period_start


def refund_quota_unit(session: Session, user_id: UUID, period_start: date) -> None:
    session.get_one(QuotaPeriod, (user_id, period_start)).used -= 1


def grant_reward(session: Session, user_id: UUID, idempotency_key: str | None) -> QuotaRead:
    user = lock_user(session, user_id)
    return run_once(
        session,
        user,
        scope="reward",
        key=idempotency_key,
        reply_type=QuotaRead,
        operation=lambda: _add_bonus_unit(session, user),
    )


def _add_bonus_unit(session: Session, locked_user: User) -> QuotaRead:
    period = _get_current_period(session, locked_user)
    if _calculate_quota(locked_user.plan, period).rewards_remaining == 0:
        raise ApiError(
            ErrorCode.REWARD_LIMIT_REACHED,
            f"rewardsRemaining is 0; MAX_MONTHLY_BONUS is {MAX_MONTHLY_BONUS}",
        )
    period.bonus += 1
    session.add(period)
    return _calculate_quota(locked_user.plan, period)


def _get_current_period(session: Session, user: User) -> QuotaPeriod:
    """Return this month's row, or an unsaved one with nothing used."""
    period_start = get_current_time().date().replace(day=1)
    period = session.get(QuotaPeriod, (user.id, period_start))
    return period or QuotaPeriod(user_id=user.id, period_start=period_start, used=0, bonus=0)


def _calculate_quota(plan: Plan, period: QuotaPeriod) -> QuotaRead:
    limit = MONTHLY_LIMITS[plan]
    balance = limit + period.bonus - period.used
    next_period_start = (period.period_start + LONGEST_MONTH).replace(day=1)
    return QuotaRead(
        limit=limit,
        used=period.used,
        bonus=period.bonus,
        remaining=max(0, balance),
        # After a lapse `used` can exceed the limit, and a bonus would not add an analysis.
        rewards_remaining=max(0, MAX_MONTHLY_BONUS - period.bonus) if balance >= 0 else 0,
        resets_at=datetime.combine(next_period_start, time.min, UTC),
    )
