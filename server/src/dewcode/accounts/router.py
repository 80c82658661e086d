from http import HTTPStatus

from fastapi import APIRouter, Request

from dewcode.accounts import service
from dewcode.accounts.authentication import CurrentUserId
from dewcode.accounts.schemas import AccountRead, Profile, SessionRead
from dewcode.accounts.tokens import create_token
from dewcode.api.dependencies import Context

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
    return SessionRead(user_id=user_id, token=create_token(context.settings, user_id))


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
def delete_account(context: Context, user_id: CurrentUserId) -> None:
    with context.session_factory.begin() as session:
        service.delete_account(session, user_id)
