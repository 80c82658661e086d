"""Extracts names, CAS numbers and limits from the free-text cells of the sources."""

import re
from collections.abc import Mapping

from dewcode.catalogue.facts import InventoryRow
from dewcode.catalogue.name_keys import find_by_name

Inventory = Mapping[str, InventoryRow]

CAS_NUMBER_PATTERN = re.compile(r"(?<![\d-])\d{2,7}-\d{2}-\d(?![\d-])")
# A comma between digits is part of a chemical name, as in "1,2-Hexanediol".
COMMA_PATTERN = r"(?<!\d),|,(?!\d)"
LEGAL_SUFFIX_PATTERN = re.compile(
    r" ?[(\[](?:INNM?|INCI|ISO|\d+)[)\]]|,? (?:and its|except|if|when|with the exception) .*"
)
PERCENT_PATTERN = re.compile(r"(\d+(?:[.,]\d+)?)\s*[%％]")
MAX_FRAGMENTS_PER_NAME = 8


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def parse_cas_numbers(cell: str) -> tuple[str, ...]:
    return tuple(dict.fromkeys(CAS_NUMBER_PATTERN.findall(cell)))


def split_names(cell: str, separator_pattern: str, inventory: Inventory) -> tuple[str, ...]:
    """Split `cell`, keeping together the fragments of a name that contains a separator."""
    fragments = [collapse_whitespace(part) for part in re.split(separator_pattern, cell)]
    fragments = [fragment for fragment in fragments if any(map(str.isalnum, fragment))]
    names = []
    while fragments:
        name, fragment_count = find_leading_name(fragments, inventory)
        names.append(name)
        del fragments[:fragment_count]
    return tuple(dict.fromkeys(names))


def find_leading_name(fragments: list[str], inventory: Inventory) -> tuple[str, int]:
    """Return the longest inventory name that `fragments` start with, and its fragment count."""
    for count in range(min(len(fragments), MAX_FRAGMENTS_PER_NAME), 1, -1):
        if row := find_by_name(inventory, " ".join(fragments[:count])):
            return row.name, count
    return fragments[0], 1


def parse_substance_names(cell: str) -> tuple[str, ...]:
    """Return the names in a legal description, such as "Lidocaine (INN) and its salts".

    Brackets are not separators: "(2-Isopropylpent-4-enoyl)urea" does not name urea.
    """
    parts = re.split(r";| / ", collapse_whitespace(cell))
    names = (LEGAL_SUFFIX_PATTERN.sub("", part).strip() for part in parts)
    return tuple(dict.fromkeys(name for name in names if any(map(str.isalnum, name))))


def parse_limit_percents(cell: str) -> tuple[float, ...]:
    numbers = PERCENT_PATTERN.findall(cell)
    return tuple(dict.fromkeys(float(number.replace(",", ".")) for number in numbers))


def is_mixture(name_cell: str) -> bool:
    """The entry of a mixture, as "Citric acid (and) Silver citrate", covers neither part alone."""
    return "(and)" in name_cell.lower()
