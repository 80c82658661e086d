"""Reads and validates the curated tables."""

import tomllib
from pathlib import Path
from typing import TypeVar

from pydantic import BaseModel, ConfigDict, TypeAdapter, ValidationError

from dewcode.catalogue.errors import CatalogueDataError

Table = TypeVar("Table")
NameTable = dict[str, list[str]]


class CuratedModel(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True, str_min_length=1)


def read_curated_table(path: Path, schema: type[Table]) -> Table:
    try:
        return TypeAdapter(schema).validate_python(tomllib.loads(path.read_text("utf-8")))
    except ValidationError as error:
        raise CatalogueDataError.from_validation_error(path, error) from error
    except (OSError, ValueError) as error:
        raise CatalogueDataError(f"{path.name}: cannot be read: {error}") from error
