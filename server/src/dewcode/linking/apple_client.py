"""The Sign in with Apple REST API."""

from dataclasses import dataclass
from datetime import timedelta
from http import HTTPStatus
from typing import Any

import httpx2
import jwt
from pydantic import BaseModel

from dewcode.clock import get_current_time
from dewcode.errors import ApiError, ErrorCode
from dewcode.providers import ProviderApi, SigningKey, report_outage

APPLE_ID_URL = "https://appleid.apple.com"
PUBLIC_KEY_CACHE_LIFETIME = timedelta(hours=1)
CLOCK_SKEW_TOLERANCE = timedelta(seconds=30)


@dataclass(frozen=True)
class AppleIdentity:
    subject: str
    nonce: str | None


class KeySetReply(BaseModel):
    keys: list[dict[str, Any]]


class TokenReply(BaseModel):
    id_token: str
    refresh_token: str


class TokenErrorReply(BaseModel):
    error: str


class AppleSignInClient:
    """Each method raises `invalid_apple_token` or `apple_unavailable` when it fails."""

    def __init__(self, http_client: httpx2.Client, bundle_id: str, signing_key: SigningKey) -> None:
        self._api = ProviderApi(http_client, ErrorCode.APPLE_UNAVAILABLE)
        self._bundle_id = bundle_id
        self._signing_key = signing_key
        self._public_keys: dict[str | None, jwt.PyJWK] = {}
        self._public_keys_expire_at = get_current_time()

    def verify_identity_token(self, identity_token: str) -> AppleIdentity:
        try:
            claims = jwt.decode(
                identity_token,
                self._get_public_key(jwt.get_unverified_header(identity_token).get("kid")),
                algorithms=["RS256"],
                issuer=APPLE_ID_URL,
                audience=self._bundle_id,
                leeway=CLOCK_SKEW_TOLERANCE,
                options={"require": ["exp", "sub"]},
            )
        except jwt.InvalidTokenError as error:
            detail = f"identityToken is invalid: {type(error).__name__}"
            raise ApiError(ErrorCode.INVALID_APPLE_TOKEN, detail) from None
        return AppleIdentity(claims["sub"], claims.get("nonce"))

    def exchange_authorization_code(self, authorization_code: str, subject: str) -> str:
        """Return the refresh token of `subject`, which account deletion must revoke."""
        form = {"grant_type": "authorization_code", "code": authorization_code}
        response = self._api.send_request(
            "POST",
            f"{APPLE_ID_URL}/auth/token",
            form=form | self._create_client_credentials(),
            handled_statuses=[HTTPStatus.BAD_REQUEST],
        )
        if not response.is_success:
            reason = self._api.parse_reply(response, TokenErrorReply).error
            if reason == "invalid_grant":
                raise ApiError(ErrorCode.INVALID_APPLE_TOKEN, "Apple refused authorizationCode")
            raise report_outage(ErrorCode.APPLE_UNAVAILABLE, f"code exchange failed: {reason}")
        reply = self._api.parse_reply(response, TokenReply)
        if self.verify_identity_token(reply.id_token).subject != subject:
            raise ApiError(
                ErrorCode.INVALID_APPLE_TOKEN, "authorizationCode belongs to another Apple ID"
            )
        return reply.refresh_token

    def revoke_refresh_token(self, refresh_token: str) -> None:
        form = {"token": refresh_token, "token_type_hint": "refresh_token"}
        self._api.send_request(
            "POST", f"{APPLE_ID_URL}/auth/revoke", form=form | self._create_client_credentials()
        )

    def _create_client_credentials(self) -> dict[str, str]:
        client_secret = self._signing_key.sign_assertion(sub=self._bundle_id, aud=APPLE_ID_URL)
        return {"client_id": self._bundle_id, "client_secret": client_secret}

    def _get_public_key(self, key_id: str | None) -> jwt.PyJWK:
        if key_id not in self._public_keys or self._public_keys_expire_at <= get_current_time():
            self._public_keys = self._fetch_public_keys()
            self._public_keys_expire_at = get_current_time() + PUBLIC_KEY_CACHE_LIFETIME
        if public_key := self._public_keys.get(key_id):
            return public_key
        raise ApiError(ErrorCode.INVALID_APPLE_TOKEN, "identityToken has an unknown kid")

    def _fetch_public_keys(self) -> dict[str | None, jwt.PyJWK]:
        response = self._api.send_request("GET", f"{APPLE_ID_URL}/auth/keys")
        try:
            key_set = jwt.PyJWKSet(self._api.parse_reply(response, KeySetReply).keys)
        except jwt.PyJWKSetError:
            raise report_outage(ErrorCode.APPLE_UNAVAILABLE, "JWKS has no usable key") from None
        return {key.key_id: key for key in key_set.keys}
