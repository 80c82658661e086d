"""Uploads that arrive in chunks, which `TestClient` would join before the API sees them."""

import asyncio

import httpx2

from dewcode.analyses.models import Analysis
from dewcode.analyses.uploads import MAX_UPLOAD_BYTES
from dewcode.api.body_limit import LARGE_BODY_BYTES, MAX_LARGE_BODY_COUNT
from tests.faults.final_state import ONE_CHARGED_RESULT, FinalState, read_final_state
from tests.support.database import count_rows
from tests.support.photos import create_blank_photo
from tests.support.replies import read_error

CHUNK_BYTES = 256 * 1024
FORM_START = b'--part\r\nContent-Disposition: form-data; name="photo"; filename="label.jpg"\r\n\r\n'
FORM_END = b"\r\n--part--\r\n"


class StreamedForm:
    """A form with one photo, followed by `padding_bytes` that a JPEG decoder ignores."""

    def __init__(self, padding_bytes=CHUNK_BYTES, stall_seconds=0):
        self.padding_bytes = padding_bytes
        self.stall_seconds = stall_seconds
        self.read_padding_bytes = 0

    async def __aiter__(self):
        yield FORM_START + create_blank_photo()
        while self.read_padding_bytes < self.padding_bytes:
            self.read_padding_bytes += CHUNK_BYTES
            yield bytes(CHUNK_BYTES)
        await asyncio.sleep(self.stall_seconds)
        yield FORM_END


async def post_form(client, form, headers=None):
    transport = httpx2.ASGITransport(client.app)
    async with httpx2.AsyncClient(
        transport=transport, base_url=client.base_url, headers=client.headers
    ) as async_client:
        async_client.headers["Content-Type"] = "multipart/form-data; boundary=part"
        return await async_client.post("/analyses", content=form, headers=headers)


def test_chunked_upload_is_analyzed(user, pipeline):
    asyncio.run(post_form(user, StreamedForm()))

    assert read_final_state(pipeline) == ONE_CHARGED_RESULT


def test_oversized_chunked_upload_is_read_only_up_to_the_limit(user, pipeline):
    form = StreamedForm(2 * MAX_UPLOAD_BYTES)

    response = asyncio.run(post_form(user, form))

    assert read_error(response) == (413, "request_too_large")
    assert form.read_padding_bytes <= MAX_UPLOAD_BYTES + CHUNK_BYTES
    assert read_final_state(pipeline) == FinalState()


def test_upload_with_an_oversized_content_length_is_refused_unread(user):
    form = StreamedForm()

    response = asyncio.run(post_form(user, form, {"Content-Length": str(MAX_UPLOAD_BYTES + 1)}))

    assert (read_error(response), form.read_padding_bytes) == ((413, "request_too_large"), 0)


def test_upload_without_a_token_is_refused_unread(client):
    form = StreamedForm()

    response = asyncio.run(post_form(client, form))

    assert (read_error(response), form.read_padding_bytes) == ((401, "unauthorized"), 0)


def test_upload_of_a_deleted_account_is_refused_unread(user):
    user.delete("/account")
    form = StreamedForm()

    response = asyncio.run(post_form(user, form))

    assert (read_error(response), form.read_padding_bytes) == ((401, "unauthorized"), 0)


def test_stalled_upload_returns_422(user, pipeline, monkeypatch):
    monkeypatch.setattr("dewcode.api.body_limit.CHUNK_TIMEOUT_SECONDS", 0.05)

    response = asyncio.run(post_form(user, StreamedForm(stall_seconds=60)))

    assert read_error(response) == (422, "invalid_request")
    assert read_final_state(pipeline) == FinalState()


def test_large_upload_over_the_concurrency_limit_waits_for_another(premium_user, session_factory):
    stored_counts = []

    async def stream_large_form():
        yield FORM_START + create_blank_photo() + bytes(LARGE_BODY_BYTES)
        stored_counts.append(count_rows(session_factory, Analysis))
        # Lets the other uploads arrive before this one ends.
        await asyncio.sleep(0.2)
        yield FORM_END

    async def post_large_forms():
        forms = [stream_large_form() for _ in range(MAX_LARGE_BODY_COUNT + 1)]
        return await asyncio.gather(*(post_form(premium_user, form) for form in forms))

    responses = asyncio.run(post_large_forms())

    assert {response.status_code for response in responses} == {202}
    assert stored_counts[-1] > 0
