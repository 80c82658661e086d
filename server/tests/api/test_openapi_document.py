import json
from pathlib import Path

from dewcode.main import define_api

DOCUMENT_PATH = Path(__file__).parents[2] / "openapi.json"


def test_committed_document_is_current():
    committed_document = json.loads(DOCUMENT_PATH.read_text())

    assert committed_document == define_api().openapi(), "run `npm run generate:api`"
