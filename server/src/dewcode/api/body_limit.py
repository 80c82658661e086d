"""Limits request bodies as they arrive. FastAPI's own limit replies without an error code."""

import asyncio
from contextlib import AsyncExitStack
from dataclasses import dataclass, field
from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_JSON_BODY_BYTES = 256 * 1024
# Bodies are held in memory, so large ones queue unread. The app's photos are smaller than this.
LARGE_BODY_BYTES = 3 * 1024 * 1024
MAX_LARGE_BODY_COUNT = 4
CHUNK_TIMEOUT_SECONDS = 30


@dataclass(frozen=True)
class BodyLimitMiddleware:
    app: ASGIApp
    max_bytes_by_path: dict[str, int]
    large_body_semaphore: asyncio.Semaphore = field(
        default_factory=lambda: asyncio.Semaphore(MAX_LARGE_BODY_COUNT)
    )

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        max_bytes = self.max_bytes_by_path.get(scope["path"], MAX_JSON_BODY_BYTES)
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0
        holds_semaphore = False

        async def receive_within_limit() -> Message:
            nonlocal received_bytes, holds_semaphore
            message = await _receive_chunk(receive)
            received_bytes += len(message.get("body", b""))
            body_bytes = max(declared_bytes, received_bytes)
            if body_bytes > max_bytes:
                detail = f"request body exceeds {max_bytes} bytes"
                raise HTTPException(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, detail)
            if body_bytes > LARGE_BODY_BYTES and not holds_semaphore:
                await exit_stack.enter_async_context(self.large_body_semaphore)
                holds_semaphore = True
            return message

        async with AsyncExitStack() as exit_stack:
            await self.app(scope, receive_within_limit, send)


async def _receive_chunk(receive: Receive) -> Message:
    try:
        async with asyncio.timeout(CHUNK_TIMEOUT_SECONDS):
            return await receive()
    except TimeoutError:
        detail = f"no part of the request body arrived for {CHUNK_TIMEOUT_SECONDS} seconds"
        raise HTTPException(HTTPStatus.UNPROCESSABLE_ENTITY, detail) from None
