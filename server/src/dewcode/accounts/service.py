"""Creates, reads, updates and deletes accounts."""

from uuid import UUID

from sqlalchemy.orm import Session

from dewcode.accounts.models import SkinProfile, User
from dewcode.accounts.schemas import AccountRead, Profile
from dewcode.accounts.users import get_user, lock_user
from dewcode.analyses.results import update_alerts
from dewcode.quota.service import get_quota
from dewcode.subscriptions.entitlements import get_entitlement


def create_anonymous_user(session: Session) -> UUID:
    user = User(profile=SkinProfile())
    session.add(user)
    session.flush()
    return user.id


def get_account(session: Session, user_id: UUID) -> AccountRead:
    user = get_user(session, user_id)
    return AccountRead(
        id=user.id,
        created_at=user.created_at,
        is_anonymous=user.is_anonymous,
        email=user.email,
        is_apple_linked=user.is_apple_linked,
        plan=user.plan,
        premium_expires_at=user.premium_expires_at,
        entitlement=get_entitlement(session, user),
        profile=Profile.model_validate(user.profile),
        quota=get_quota(session, user),
    )


def update_profile(session: Session, user_id: UUID, profile: Profile) -> Profile:
    user = lock_user(session, user_id)
    user.profile.pregnant = profile.pregnant
    user.profile.sensitive = profile.sensitive
    user.profile.acne_prone = profile.acne_prone
    user.profile.baby = profile.baby
    update_alerts(session, user)
    return profile


def delete_account(session: Session, user_id: UUID) -> bytes | None:
    """Delete every row of the user, and return their encrypted Apple token if they had one."""
    user = lock_user(session, user_id)
    session.delete(user)
    return user.encrypted_apple_token
