"""Reads and validates the photos of a multipart request."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from typing import Any

from fastapi import Request
from starlette.datastructures import FormData, UploadFile
from starlette.formparsers import MultiPartException, MultiPartParser
from starlette.requests import ClientDisconnect

from dewcode.errors import ApiError, ErrorCode
from dewcode.recognition.photo import (
    MAX_PHOTO_BYTES,
    InvalidPhotoError,
    PhotoTooLargeError,
    validate_photo,
)

MAX_PHOTO_COUNT = 3
MULTIPART_OVERHEAD_BYTES = 16 * 1024
MAX_UPLOAD_BYTES = MAX_PHOTO_COUNT * MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES
MEDIA_TYPE = "multipart/form-data"

# Decoding a photo can take 100 MB, so it does not run on the 40 threads that endpoints share.
DECODING_THREAD_COUNT = 2
decoding_executor = ThreadPoolExecutor(DECODING_THREAD_COUNT)

PHOTO_FIELD_SCHEMA = {
    "type": "array",
    "items": {"type": "string", "format": "binary"},
    "minItems": 1,
    "maxItems": MAX_PHOTO_COUNT,
    "description": "JPEG, PNG or WebP photos of one product, each up to 10 MB and 25 megapixels.",
}
FORM_SCHEMA = {"type": "object", "required": ["photo"], "properties": {"photo": PHOTO_FIELD_SCHEMA}}
OPENAPI_REQUEST_BODY: dict[str, Any] = {
    "requestBody": {"required": True, "content": {MEDIA_TYPE: {"schema": FORM_SCHEMA}}}
}


class InMemoryMultiPartParser(MultiPartParser):
    spool_max_size = MAX_UPLOAD_BYTES


async def read_photos(request: Request) -> list[bytes]:
    """FastAPI's `File()` would parse the form before authentication, and spool it to disk."""
    form = await _parse_form(request)
    try:
        return await _read_valid_photos(form)
    finally:
        await form.close()


async def _parse_form(request: Request) -> FormData:
    if not request.headers.get("content-type", "").lower().startswith(MEDIA_TYPE):
        raise ApiError(ErrorCode.INVALID_REQUEST, f"Content-Type must be {MEDIA_TYPE}")
    try:
        return await InMemoryMultiPartParser(request.headers, request.stream()).parse()
    except (MultiPartException, ClientDisconnect):
        raise ApiError(ErrorCode.INVALID_REQUEST, f"body is not valid {MEDIA_TYPE}") from None


async def _read_valid_photos(form: FormData) -> list[bytes]:
    uploads = [part for part in form.getlist("photo") if isinstance(part, UploadFile)]
    if not uploads:
        raise ApiError(ErrorCode.INVALID_REQUEST, "body.photo: a file is required")
    if len(uploads) > MAX_PHOTO_COUNT:
        raise ApiError(
            ErrorCode.TOO_MANY_PHOTOS,
            f"request has {len(uploads)} photos; MAX_PHOTO_COUNT is {MAX_PHOTO_COUNT}",
        )
    loop = asyncio.get_running_loop()
    return [
        await loop.run_in_executor(decoding_executor, _read_valid_photo, upload)
        for upload in uploads
    ]


def _read_valid_photo(upload: UploadFile) -> bytes:
    with upload.file:
        photo_bytes = upload.file.read()
    try:
        validate_photo(photo_bytes)
    except PhotoTooLargeError as error:
        raise ApiError(ErrorCode.PHOTO_TOO_LARGE, str(error)) from None
    except InvalidPhotoError as error:
        raise ApiError(ErrorCode.INVALID_PHOTO, str(error)) from None
    return photo_bytes
