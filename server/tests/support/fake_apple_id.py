import secrets
import time

import jwt
from httpx2 import Response
from jwt.algorithms import RSAAlgorithm

from tests.support.certificates import encode_private_key, generate_ec_key, get_rsa_key
from tests.support.fake_provider import BUNDLE_ID, KEY_ID, FakeProvider, read_form, write_file
from tests.support.replies import read_json

ISSUER = "https://appleid.apple.com"
TEAM_ID = "TESTTEAM12"
DEFAULT_SUBJECT = "001234.apple-user"


class FakeAppleId(FakeProvider):
    """Sign in with Apple: the prompt on the phone and the REST API."""

    hosts = ("appleid.apple.com",)

    def __init__(self, directory):
        super().__init__(generate_ec_key(), "ES256")
        self.signing_key_id = "apple-key-1"
        self.refresh_tokens = []
        self.revoked_tokens = []
        self._subjects_by_code = {}
        key_file = write_file(directory / "sign-in.p8", encode_private_key(self.client_key))
        self.environment = {
            "APPLE_SIGN_IN_TEAM_ID": TEAM_ID,
            "APPLE_SIGN_IN_KEY_ID": KEY_ID,
            "APPLE_SIGN_IN_KEY_FILE": key_file,
        }

    def authorize_user(self, user, subject=DEFAULT_SUBJECT, **token_options):
        """Return the body that the app posts after `user` accepts Apple's prompt."""
        nonce = read_json(user.post("/auth/link/apple/nonce"))["nonce"]
        code = secrets.token_hex()
        self._subjects_by_code[code] = subject
        token = self._sign_identity_token(subject, **{"nonce": nonce} | token_options)
        return {"identityToken": token, "authorizationCode": code}

    def link_user(self, user, subject=DEFAULT_SUBJECT, **token_options):
        credential = self.authorize_user(user, subject, **token_options)
        return user.post("/auth/link/apple", json=credential)

    def create_response(self, request):
        if request.url.path == "/auth/keys":
            jwk = RSAAlgorithm.to_jwk(get_rsa_key(self.signing_key_id).public_key(), as_dict=True)
            return Response(
                200, json={"keys": [jwk | {"kid": self.signing_key_id, "alg": "RS256"}]}
            )
        form = read_form(request)
        assert form["client_id"] == BUNDLE_ID
        self.verify_assertion(form["client_secret"], iss=TEAM_ID, sub=BUNDLE_ID, aud=ISSUER)
        handlers = {"/auth/token": self._exchange_code, "/auth/revoke": self._revoke_token}
        return handlers[request.url.path](form)

    def _exchange_code(self, form):
        assert form["grant_type"] == "authorization_code"
        subject = self._subjects_by_code.pop(form["code"], None)
        if subject is None:
            return Response(400, json={"error": "invalid_grant"})
        self.refresh_tokens.append(secrets.token_hex())
        id_token = self._sign_identity_token(subject)
        return Response(200, json={"refresh_token": self.refresh_tokens[-1], "id_token": id_token})

    def _revoke_token(self, form):
        self.revoked_tokens.append(form["token"])
        return Response(200)

    def _sign_identity_token(self, subject, key=None, **overrides):
        """Return a token without the claims that `overrides` sets to None."""
        claims = {"iss": ISSUER, "aud": BUNDLE_ID, "sub": subject, "exp": time.time() + 3600}
        return jwt.encode(
            {name: value for name, value in (claims | overrides).items() if value is not None},
            key or jwt.Key.load(get_rsa_key(self.signing_key_id), "RS256"),
            headers={"kid": self.signing_key_id},
        )
