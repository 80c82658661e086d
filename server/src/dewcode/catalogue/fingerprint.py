"""Detects a changed catalogue without building it."""

import hashlib
from pathlib import Path

from dewcode.catalogue.paths import DATA_DIRECTORY

RULES_DIRECTORY = Path(__file__).parent


def calculate_catalogue_fingerprint() -> str:
    """Hash the data files and the code that turns them into ratings."""
    digest = hashlib.sha256()
    for path in [*sorted(DATA_DIRECTORY.rglob("*.*")), *sorted(RULES_DIRECTORY.rglob("*.py"))]:
        digest.update(path.read_bytes())
    return digest.hexdigest()
