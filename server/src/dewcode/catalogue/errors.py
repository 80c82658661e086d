from pathlib import Path
from typing import Self

from pydantic import ValidationError


class CatalogueDataError(Exception):
    """A source file or a curated table is missing, damaged or inconsistent."""

    @classmethod
    def from_validation_error(cls, path: Path, error: ValidationError) -> Self:
        details = error.errors()[0]
        location = ".".join(map(str, details["loc"])) or "content"
        return cls(f"{path.name}: {location}: {details['msg']}")
