"""Reads and validates the photos of a multipart request."""

from typing import Any

from fastapi import Request
from fastapi.concurrency import run_in_threadpool
from starlette.datastructures import UploadFile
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
    uploads = await _parse_uploads(request)
    if not uploads:
        raise ApiError(ErrorCode.INVALID_REQUEST, "body.photo: a file is required")
    if len(uploads) > MAX_PHOTO_COUNT:
        raise ApiError(
            ErrorCode.TOO_MANY_PHOTOS,
            f"request has {len(uploads)} photos; MAX_PHOTO_COUNT is {MAX_PHOTO_COUNT}",
        )
    return [await run_in_threadpool(_read_valid_photo, upload) for upload in uploads]


async def _parse_uploads(request: Request) -> list[UploadFile]:
    if not request.headers.get("content-type", "").lower().startswith(MEDIA_TYPE):
        raise ApiError(ErrorCode.INVALID_REQUEST, f"Content-Type must be {MEDIA_TYPE}")
    try:
        form = await InMemoryMultiPartParser(request.headers, request.stream()).parse()
    except (MultiPartException, ClientDisconnect):
        raise ApiError(ErrorCode.INVALID_REQUEST, f"body is not valid {MEDIA_TYPE}") from None
    return [part for part in form.getlist("photo") if isinstance(part, UploadFile)]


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
