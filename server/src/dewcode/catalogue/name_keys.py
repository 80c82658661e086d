"""The keys by which the names of different sources are joined."""

import re
import unicodedata
from collections.abc import Mapping
from typing import TypeVar

Value = TypeVar("Value")

NON_ALPHANUMERIC_PATTERN = re.compile(r"[\W_]+")
PARENTHESIZED_WORDS_PATTERN = re.compile(r"\s\([A-Za-z' .-]+\)")


def create_name_key(name: str) -> str:
    """Return the letters and digits of `name`, since sources differ in case and punctuation."""
    return NON_ALPHANUMERIC_PATTERN.sub("", unicodedata.normalize("NFKC", name).casefold())


def remove_parenthesized_words(name: str) -> str:
    """Turn the US form "Zea Mays (Corn) Starch" into the EU form "Zea Mays Starch"."""
    return PARENTHESIZED_WORDS_PATTERN.sub("", name)


def find_by_name(values_by_key: Mapping[str, Value], name: str) -> Value | None:
    value = values_by_key.get(create_name_key(name))
    if value is None and "(" in name:
        return values_by_key.get(create_name_key(remove_parenthesized_words(name)))
    return value
