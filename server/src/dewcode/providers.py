"""What the clients of the mail server, Apple and Google share."""

import logging
from collections.abc import Container, Mapping
from dataclasses import dataclass
from datetime import timedelta
from typing import TypeVar

import httpx2
import jwt
from pydantic import BaseModel, ValidationError

from dewcode.clock import get_current_time
from dewcode.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

# The app waits 15 seconds for a reply, and one request can call a provider more than once.
PROVIDER_TIMEOUT_SECONDS = 5
ASSERTION_LIFETIME = timedelta(minutes=5)

ReplyT = TypeVar("ReplyT", bound=BaseModel)


def report_outage(outage_code: ErrorCode, cause: str) -> ApiError:
    """Log `cause`, which must hold no address or token, and return the error to raise."""
    logger.warning("%s: %s", outage_code, cause)
    return ApiError(outage_code, cause)


@dataclass(frozen=True)
class SigningKey:
    """The private key that identifies this server to a provider."""

    issuer: str
    key_id: str
    private_key: jwt.Key

    def sign_assertion(self, **claims: str) -> str:
        issued_at = get_current_time()
        payload = {"iss": self.issuer, "iat": issued_at, "exp": issued_at + ASSERTION_LIFETIME}
        return jwt.encode(payload | claims, self.private_key, headers={"kid": self.key_id})


@dataclass(frozen=True)
class ProviderApi:
    """An HTTP API whose network errors and unexpected replies all raise `outage_code`."""

    http_client: httpx2.Client
    outage_code: ErrorCode

    def send_request(
        self,
        method: str,
        url: str,
        *,
        bearer_token: str | None = None,
        form: Mapping[str, str] | None = None,
        handled_statuses: Container[int] = (),
    ) -> httpx2.Response:
        """Return a response that is successful or has one of `handled_statuses`."""
        headers = {"Authorization": f"Bearer {bearer_token}"} if bearer_token else {}
        try:
            response = self.http_client.request(
                method, url, headers=headers, data=form, timeout=PROVIDER_TIMEOUT_SECONDS
            )
        except httpx2.RequestError as error:
            cause = f"request to {error.request.url.host} raised {type(error).__name__}"
            raise report_outage(self.outage_code, cause) from None
        if response.is_success or response.status_code in handled_statuses:
            return response
        cause = f"{response.url.host} replied with status {response.status_code}"
        raise report_outage(self.outage_code, cause)

    def parse_reply(self, response: httpx2.Response, reply_type: type[ReplyT]) -> ReplyT:
        try:
            return reply_type.model_validate_json(response.content)
        except ValidationError:
            cause = f"the reply of {response.url.host} is not a valid {reply_type.__name__}"
            raise report_outage(self.outage_code, cause) from None
