"""Session tokens. They never expire, because an anonymous user has no other way to sign in."""

from uuid import UUID

import jwt
from pydantic import SecretStr

from dewcode.accounts.schemas import SessionRead
from dewcode.errors import ApiError, ErrorCode
from dewcode.settings import ApiSettings

ALGORITHM = "HS256"


def create_session(settings: ApiSettings, user_id: UUID) -> SessionRead:
    token = jwt.encode({"sub": str(user_id)}, _create_key(settings.session_secret), ALGORITHM)
    return SessionRead(user_id=user_id, token=token)


def verify_token(settings: ApiSettings, token: str) -> UUID:
    """Return the user id of a `token` that the current or a previous secret signed."""
    for secret in settings.accepted_secrets:
        try:
            claims = jwt.decode(token, _create_key(secret), algorithms=[ALGORITHM])
        except jwt.InvalidTokenError:
            continue
        return UUID(claims["sub"])
    raise ApiError(ErrorCode.UNAUTHORIZED, "the bearer token is invalid")


def _create_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.from_secret(secret.get_secret_value(), ALGORITHM)
