"""The base of the Apple and Google stand-ins, which answer in process and open no socket."""

from urllib.parse import parse_qsl

import jwt

BUNDLE_ID = "app.dewcode"
KEY_ID = "TESTKEY123"


class FakeProvider:
    """Set `failure` to an exception or a response to replace every reply."""

    def __init__(self, client_key, client_algorithm):
        self.client_key = client_key
        self.failure = None
        self.on_request = lambda: None
        self.request_count = 0
        self._client_public_key = jwt.Key.load(client_key.public_key(), client_algorithm)

    def handle_request(self, request):
        self.request_count += 1
        if isinstance(self.failure, Exception):
            raise self.failure
        response = self.failure or self.create_response(request)
        self.on_request()
        return response

    def verify_assertion(self, assertion, **expected_claims):
        """Fail the test unless the server signed `assertion` as the provider requires."""
        claims = jwt.decode(
            assertion,
            self._client_public_key,
            audience=expected_claims["aud"],
            options={"require": ["iat", "exp"]},
        )
        assert jwt.get_unverified_header(assertion)["kid"] == KEY_ID
        assert expected_claims.items() <= claims.items()


def read_form(request):
    return dict(parse_qsl(request.content.decode()))


def read_bearer_token(request):
    return request.headers["Authorization"].removeprefix("Bearer ")


def write_file(path, content):
    path.write_bytes(content)
    return str(path)
