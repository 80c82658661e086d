import pytest

from dewcode.catalogue.name_keys import create_name_key
from tests.catalogue.assembly.small_data import SmallData


@pytest.fixture(scope="session")
def get_entry(catalogue):
    """A function that returns the catalogue entry with the given name."""
    entries_by_key = {
        create_name_key(name): entry
        for entry in catalogue.entries
        for name in (entry.inci_name, *entry.aliases, *entry.label_names)
    }
    return lambda name: entries_by_key[create_name_key(name)]


@pytest.fixture
def small_data(tmp_path):
    return SmallData(tmp_path)
