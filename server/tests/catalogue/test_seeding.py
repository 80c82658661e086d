from dataclasses import replace

import pytest
from sqlalchemy import delete

from dev.databases import create_temporary_database
from dewcode.catalogue.entry import Catalogue
from dewcode.catalogue.errors import CatalogueDataError
from dewcode.catalogue.models import Ingredient
from dewcode.catalogue.seeding import seed_catalogue
from dewcode.scoring.ratings import RiskLevel
from tests.support.application import create_test_app
from tests.support.database import prepare_database
from tests.support.ingredients import create_ingredient
from tests.support.replies import collect_alerts, list_ingredient_ids

SQUALANE = create_ingredient("squalane")
BAKUCHIOL = create_ingredient("bakuchiol")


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

    seed_entries(session_factory, SQUALANE, replace(BAKUCHIOL, risk_level=RiskLevel.HIGH))

    assert user.get_analysis(analysis_id)["score"] == 85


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
