"""The schema of the facts file, which the importers write and the assembly reads."""

import gzip
import zlib
from dataclasses import dataclass
from enum import StrEnum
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


class RegulatoryTable(StrEnum):
    UV_FILTERS = "uv_filters"
    COLORANTS = "colorants"
    RESTRICTED = "restricted"
    PRESERVATIVES = "preservatives"
    PROHIBITED = "prohibited"


ANNEX_NUMERALS = {
    RegulatoryTable.PROHIBITED: "II",
    RegulatoryTable.RESTRICTED: "III",
    RegulatoryTable.COLORANTS: "IV",
    RegulatoryTable.PRESERVATIVES: "V",
    RegulatoryTable.UV_FILTERS: "VI",
}


class ProductScope(StrEnum):
    ALL = "all"
    RINSE_OFF = "rinse_off"
    HAIR_DYE = "hair_dye"
    OTHER = "other"


@dataclass(frozen=True, slots=True, kw_only=True)
class RegulatoryEntry:
    """One row of an EU annex or a TFDA table."""

    table: RegulatoryTable
    number: str
    data_date: str
    names: tuple[str, ...] = ()
    cas_numbers: tuple[str, ...] = ()
    product_scope: ProductScope = ProductScope.ALL
    # The distinct maximum concentrations of the row's product types.
    limit_percents: tuple[float, ...] = ()
    is_fragrance_allergen: bool = False


@dataclass(frozen=True, slots=True, kw_only=True)
class CirFinding:
    # CIR's name, then the INCI name if it differs.
    names: tuple[str, ...]
    # S, SQ, I, Z, UNS or U; several if the finding differs by use.
    codes: tuple[str, ...]
    # "non-irritating", "non-sensitizing" or both.
    formula_conditions: tuple[str, ...] = ()


@dataclass(frozen=True, slots=True, kw_only=True)
class Translation:
    inci_names: tuple[str, ...]
    name: str
    synonyms: tuple[str, ...] = ()


@dataclass(frozen=True, slots=True, kw_only=True)
class SourceFacts:
    inventory: tuple[InventoryRow, ...]
    inventory_date: str
    annex_entries: tuple[RegulatoryEntry, ...]
    tfda_entries: tuple[RegulatoryEntry, ...]
    cir_findings: tuple[CirFinding, ...]
    cir_date: str
    chinese_names: tuple[Translation, ...]
    korean_names: tuple[Translation, ...]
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
            f"{path} is missing or damaged; delete it and run `dewcode import-sources`"
        ) from error
