"""Endpoint dependencies that identify the caller."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from dewcode.accounts.tokens import verify_token
from dewcode.accounts.users import get_user
from dewcode.api.dependencies import Context

BearerCredentials = Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())]


async def read_token_user_id(context: Context, credentials: BearerCredentials) -> UUID:
    return verify_token(context.settings, credentials.credentials)


# The id in a valid token, whose account may have been deleted.
TokenUserId = Annotated[UUID, Depends(read_token_user_id)]


def authenticate_user(context: Context, user_id: TokenUserId) -> UUID:
    with context.session_factory.begin() as session:
        return get_user(session, user_id).id


CurrentUserId = Annotated[UUID, Depends(authenticate_user)]
