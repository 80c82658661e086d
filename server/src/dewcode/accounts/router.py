from http import HTTPStatus

from fastapi import APIRouter, BackgroundTasks, Request

from dewcode.accounts import service
from dewcode.accounts.authentication import CurrentUserId
from dewcode.accounts.schemas import AccountRead, Profile, SessionRead
from dewcode.accounts.tokens import create_session
from dewcode.api.dependencies import Context
from dewcode.linking.apple_service import revoke_authorization

router = APIRouter(tags=["accounts"])


@router.post("/auth/anonymous", status_code=HTTPStatus.CREATED)
def create_anonymous_session(context: Context, request: Request) -> SessionRead:
    context.rate_limiter.count_request(
        scope="signup",
        key=request.client.host if request.client else "",
        hourly_limit=context.settings.signups_per_hour,
    )
    with context.session_factory.begin() as session:
        user_id = service.create_anonymous_user(session)
    return create_session(context.settings, user_id)


@router.get("/account")
def get_account(context: Context, user_id: CurrentUserId) -> AccountRead:
    with context.session_factory.begin() as session:
        return service.get_account(session, user_id)


@router.put("/account/profile")
def update_profile(context: Context, user_id: CurrentUserId, profile: Profile) -> Profile:
    """Save the skin profile and recalculate the alerts of every saved analysis."""
    with context.session_factory.begin() as session:
        return service.update_profile(session, user_id, profile)


@router.delete("/account", status_code=HTTPStatus.NO_CONTENT)
def delete_account(context: Context, user_id: CurrentUserId, tasks: BackgroundTasks) -> None:
    """Delete all of the caller's data. Sign in with Apple is revoked after the reply."""
    with context.session_factory.begin() as session:
        encrypted_apple_token = service.delete_account(session, user_id)
    if encrypted_apple_token:
        tasks.add_task(revoke_authorization, context, encrypted_apple_token)
