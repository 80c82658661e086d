"""Moves an anonymous account's data into the account that its user signed in to."""

from sqlalchemy import exists, select, update
from sqlalchemy.orm import Session, aliased

from dewcode.accounts.models import SkinProfile, User
from dewcode.analyses.models import Analysis
from dewcode.analyses.results import update_alerts
from dewcode.blacklist.models import BlacklistEntry
from dewcode.idempotency import IdempotencyRecord
from dewcode.quota.models import QuotaPeriod
from dewcode.quota.service import MAX_MONTHLY_BONUS
from dewcode.subscriptions.entitlements import update_plan
from dewcode.subscriptions.models import Subscription


def merge_accounts(session: Session, *, source: User, target: User) -> None:
    """Move the data of `source` to `target`, and delete `source`. Both must be locked."""
    for table in (Analysis, Subscription):
        session.execute(update(table).filter_by(user_id=source.id).values(user_id=target.id))
    # The result may exceed MAX_BLACKLIST_SIZE, because a dropped entry would stop an alert.
    _move_distinct_rows(session, BlacklistEntry, ["ingredient_id", "family_id"], source, target)
    _move_distinct_rows(session, IdempotencyRecord, ["scope", "key"], source, target)
    _add_quota_use(session, source, target)
    _combine_profiles(source.profile, target.profile)
    session.delete(source)
    update_plan(session, target)
    update_alerts(session, target)


def _move_distinct_rows(
    session: Session,
    table: type[BlacklistEntry | IdempotencyRecord],
    key_names: list[str],
    source: User,
    target: User,
) -> None:
    """Move the rows whose values of `key_names` no row of `target` has."""
    target_row = aliased(table)
    is_duplicate = exists().where(
        target_row.user_id == target.id,
        *(getattr(target_row, key).is_not_distinct_from(getattr(table, key)) for key in key_names),
    )
    session.execute(
        update(table).where(table.user_id == source.id, ~is_duplicate).values(user_id=target.id)
    )


def _add_quota_use(session: Session, source: User, target: User) -> None:
    # Past periods move too, because a running analysis is refunded to the one that was charged.
    for period in session.scalars(select(QuotaPeriod).filter_by(user_id=source.id)).all():
        if target_period := session.get(QuotaPeriod, (target.id, period.period_start)):
            target_period.used += period.used
            target_period.bonus = min(target_period.bonus + period.bonus, MAX_MONTHLY_BONUS)
        else:
            period.user_id = target.id


def _combine_profiles(source: SkinProfile, target: SkinProfile) -> None:
    target.pregnant |= source.pregnant
    target.sensitive |= source.sensitive
    target.acne_prone |= source.acne_prone
    target.baby |= source.baby
