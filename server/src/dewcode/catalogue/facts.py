"""The schema of the facts file, which the importers write and the assembly reads."""

import gzip
import zlib
from dataclasses import dataclass
from pathlib import Path

from pydantic import TypeAdapter, ValidationError

from dewcode.catalogue.errors import CatalogueDataError


@dataclass(frozen=True, slots=True, kw_only=True)
class InventoryRow:
    """One name of the CosIng inventory, in upper case as published."""

    name: str
    functions: tuple[str, ...] = ()
    cas_numbers: tuple[str, ...] = ()
    # Such as "III/376".
    annex_references: tuple[str, ...] = ()
    former_name: str | None = None
    # International nonproprietary and European Pharmacopoeia names.
    drug_names: tuple[str, ...] = ()
    # The name with its English plant name, such as "Daucus Carota Sativa (Carrot) Seed Oil".
    us_name: str | None = None
    is_volatile_oil: bool = False
    # True for a name that the curated tables add because CosIng lacks it.
    is_added: bool = False


@dataclass(frozen=True, slots=True, kw_only=True)
class Translation:
    inci_names: tuple[str, ...]
    name: str
    synonyms: tuple[str, ...] = ()


@dataclass(frozen=True, slots=True, kw_only=True)
class SourceFacts:
    inventory: tuple[InventoryRow, ...]
    translations: tuple[Translation, ...]
    frequencies: dict[str, int]


FACTS_ADAPTER = TypeAdapter(SourceFacts)


def write_facts(facts: SourceFacts, path: Path) -> None:
    """Replace `path` atomically. Equal `facts` give equal bytes."""
    content = gzip.compress(FACTS_ADAPTER.dump_json(facts, exclude_defaults=True), mtime=0)
    temporary_path = path.with_name(f"{path.name}.tmp")
    temporary_path.write_bytes(content)
    temporary_path.replace(path)


def read_facts(path: Path) -> SourceFacts:
    try:
        return FACTS_ADAPTER.validate_json(gzip.decompress(path.read_bytes()))
    except (OSError, EOFError, zlib.error, ValidationError) as error:
        raise CatalogueDataError(
            f"{path} is missing or damaged; run `dewcode import-sources`"
        ) from error
