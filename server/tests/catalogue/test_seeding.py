from dataclasses import replace
from functools import partial
from unittest.mock import Mock

import pytest
from sqlalchemy import delete

from dev.databases import create_temporary_database
from dewcode.accounts.users import lock_owners
from dewcode.catalogue.entry import Catalogue
from dewcode.catalogue.errors import CatalogueDataError
from dewcode.catalogue.index_cache import CatalogueIndexCache
from dewcode.catalogue.models import Ingredient
from dewcode.catalogue.seeding import seed_catalogue
from dewcode.scoring.ratings import RiskLevel
from tests.support.application import create_test_app
from tests.support.concurrency import run_overlapping
from tests.support.database import prepare_database
from tests.support.ingredients import create_ingredient
from tests.support.replies import collect_alerts, list_ingredient_ids

SQUALANE = create_ingredient("squalane")
BAKUCHIOL = create_ingredient("bakuchiol")
HIGH_RISK_BAKUCHIOL = replace(BAKUCHIOL, risk_level=RiskLevel.HIGH)


def seed_entries(session_factory, *entries):
    return seed_catalogue(session_factory, Catalogue(entries, ()), fingerprint=str(hash(entries)))


@pytest.fixture(scope="module")
def shared_app():
    """An application on its own database, because these tests replace the catalogue."""
    with create_temporary_database() as database_url:
        prepare_database(database_url, Catalogue((), ()))
        yield create_test_app(database_url)


@pytest.fixture(autouse=True)
def reset_catalogue(session_factory):
    with session_factory.begin() as session:
        session.execute(delete(Ingredient))
    seed_entries(session_factory, SQUALANE, BAKUCHIOL)


def test_unchanged_catalogue_writes_no_ingredient(session_factory):
    assert seed_entries(session_factory, SQUALANE, BAKUCHIOL) == 0


def test_changed_risk_level_updates_saved_scores(user, session_factory):
    analysis_id = user.analyze_text("Squalane, Bakuchiol")["id"]

    seed_entries(session_factory, SQUALANE, HIGH_RISK_BAKUCHIOL)

    assert user.get_analysis(analysis_id)["score"] == 85


def test_changed_risk_level_replaces_a_cached_summary(user, session_factory):
    analysis_id = user.analyze_text("Bakuchiol")["id"]

    seed_entries(session_factory, SQUALANE, HIGH_RISK_BAKUCHIOL)

    [entry] = user.get_analysis(analysis_id)["ingredients"]
    assert entry["ingredient"]["riskLevel"] == "high"


def test_new_caution_adds_alerts_to_saved_analyses(user, session_factory):
    user.save_profile(pregnant=True)
    analysis_id = user.analyze_text("Squalane, Bakuchiol")["id"]

    seed_entries(session_factory, SQUALANE, replace(BAKUCHIOL, pregnancy_reason="Not studied"))

    assert collect_alerts(user.get_analysis(analysis_id)) == {"bakuchiol": ["pregnancy"]}


def test_ingredient_dropped_from_the_catalogue_stays_in_saved_analyses(user, session_factory):
    analysis = user.analyze_text("Squalane, Bakuchiol")

    seed_entries(session_factory, SQUALANE)

    assert user.get_analysis(analysis["id"]) == analysis


def test_renaming_a_stored_id_is_refused(session_factory):
    renamed_entry = create_ingredient("sytenol", aliases=("Bakuchiol",))

    with pytest.raises(CatalogueDataError, match="'bakuchiol' would be renamed to 'sytenol'"):
        seed_entries(session_factory, SQUALANE, renamed_entry)


def test_running_worker_matches_a_newly_seeded_ingredient(user, session_factory):
    user.analyze_text("Squalane")

    seed_entries(session_factory, SQUALANE, BAKUCHIOL, create_ingredient("ectoin"))

    assert list_ingredient_ids(user.analyze_text("Squalane, Ectoin")) == ["squalane", "ectoin"]


def test_previous_index_is_served_during_a_rebuild(session_factory):
    build_index = Mock(return_value="previous index")
    cache = CatalogueIndexCache(build_index)
    cache.get_index(session_factory)
    seed_entries(session_factory, SQUALANE)
    served_indexes = []
    build_index.side_effect = lambda _names: served_indexes.append(cache.get_index(session_factory))

    cache.get_index(session_factory)

    assert served_indexes == ["previous index"]


def test_concurrent_runs_write_each_ingredient_once(session_factory):
    seed_ectoin = partial(seed_entries, session_factory, create_ingredient("ectoin"))

    assert run_overlapping(session_factory, seed_ectoin, seed_ectoin) == (1, 0)


def test_correction_during_seeding_gets_the_new_rating(user, session_factory):
    analysis_id = user.analyze_text("Squalane")["id"]
    path = f"/analyses/{analysis_id}/ingredients"

    run_overlapping(
        session_factory,
        partial(user.post, path, json={"ingredientId": "bakuchiol"}),
        partial(seed_entries, session_factory, SQUALANE, HIGH_RISK_BAKUCHIOL),
    )

    assert user.get_analysis(analysis_id)["score"] == 85


def test_analysis_moved_by_a_merge_during_seeding_gets_the_new_rating(
    user, other_user, session_factory, apple_id, monkeypatch
):
    apple_id.link_user(other_user)
    analysis_id = user.analyze_text("Squalane, Bakuchiol")["id"]

    def merge_before_locking(session, owner_id_query):
        apple_id.link_user(user)
        return lock_owners(session, owner_id_query)

    monkeypatch.setattr("dewcode.analyses.results.lock_owners", merge_before_locking)

    seed_entries(session_factory, SQUALANE, HIGH_RISK_BAKUCHIOL)

    assert other_user.get_analysis(analysis_id)["score"] == 85
