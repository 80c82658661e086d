"""Each row stands for a kind of fault that users of other ingredient checkers reported."""

import json
from pathlib import Path

import pytest

CASES_PATH = Path(__file__).with_name("ingredient_lists.jsonl")
CASES = [json.loads(line) for line in CASES_PATH.read_text(encoding="utf-8").splitlines()]


@pytest.fixture(scope="module")
def ids_by_name(catalogue):
    return {
        name: entry.id
        for entry in catalogue.entries
        for name in (entry.inci_name, *entry.aliases, *entry.label_names)
    }


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["case"])
def test_list_gives_exactly_the_expected_ingredients(match_text, ids_by_name, case):
    assert match_text(case["input"]) == [ids_by_name[name] for name in case["expected"]]
