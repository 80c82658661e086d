"""The errors that the server reports to clients and to operators."""

from enum import StrEnum, auto
from http import HTTPStatus


class ErrorCode(StrEnum):
    UNAUTHORIZED = auto()
    QUOTA_EXCEEDED = auto()
    REWARD_LIMIT_REACHED = auto()
    FAVORITE_LIMIT_REACHED = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    ANALYSIS_NOT_CANCELLABLE = auto()
    ANALYSIS_NOT_DONE = auto()
    LAST_INGREDIENT = auto()
    ALREADY_LINKED = auto()
    REQUEST_TOO_LARGE = auto()
    PHOTO_TOO_LARGE = auto()
    INVALID_REQUEST = auto()
    INVALID_PHOTO = auto()
    TOO_MANY_PHOTOS = auto()
    TOO_MANY_INGREDIENTS = auto()
    BLACKLIST_FULL = auto()
    INVALID_EMAIL = auto()
    INVALID_CODE = auto()
    CODE_EXPIRED = auto()
    INVALID_APPLE_TOKEN = auto()
    INVALID_RECEIPT = auto()
    SUBSCRIPTION_EXPIRED = auto()
    TOO_MANY_ATTEMPTS = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    DATABASE_UNAVAILABLE = auto()
    MAIL_UNAVAILABLE = auto()
    APPLE_UNAVAILABLE = auto()
    STORE_UNAVAILABLE = auto()


ERROR_STATUSES = {
    ErrorCode.UNAUTHORIZED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.QUOTA_EXCEEDED: HTTPStatus.FORBIDDEN,
    ErrorCode.REWARD_LIMIT_REACHED: HTTPStatus.FORBIDDEN,
    ErrorCode.FAVORITE_LIMIT_REACHED: HTTPStatus.FORBIDDEN,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.METHOD_NOT_ALLOWED: HTTPStatus.METHOD_NOT_ALLOWED,
    ErrorCode.ANALYSIS_NOT_CANCELLABLE: HTTPStatus.CONFLICT,
    ErrorCode.ANALYSIS_NOT_DONE: HTTPStatus.CONFLICT,
    ErrorCode.LAST_INGREDIENT: HTTPStatus.CONFLICT,
    ErrorCode.ALREADY_LINKED: HTTPStatus.CONFLICT,
    ErrorCode.REQUEST_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.PHOTO_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.INVALID_REQUEST: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.INVALID_PHOTO: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.TOO_MANY_PHOTOS: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.TOO_MANY_INGREDIENTS: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.BLACKLIST_FULL: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.INVALID_EMAIL: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.INVALID_CODE: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.CODE_EXPIRED: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.INVALID_APPLE_TOKEN: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.INVALID_RECEIPT: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.SUBSCRIPTION_EXPIRED: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.TOO_MANY_ATTEMPTS: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.RATE_LIMITED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.INTERNAL_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
    ErrorCode.DATABASE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.MAIL_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.APPLE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.STORE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
}


class ApiError(Exception):
    """A refusal that reaches the client as `{code, detail}`."""

    def __init__(self, code: ErrorCode, detail: str, headers: dict[str, str] | None = None) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail
        self.headers = headers


class ConfigurationError(Exception):
    """A fault that stops start-up. Its message is one line that names the setting."""
