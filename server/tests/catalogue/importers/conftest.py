import pytest

from tests.catalogue.importers.source_files import SourceFiles


@pytest.fixture
def sources(tmp_path):
    return SourceFiles(tmp_path)
