from dewcode.database import Base
from tests.support.database import count_rows
from tests.support.replies import read_error

CATALOGUE_TABLE_NAMES = {"catalogue_version", "ingredient_families", "ingredients"}


def test_acceptance_11_deleted_users_analysis_returns_404(user):
    analysis_id = user.analyze_text()["id"]

    user.delete("/account")

    assert read_error(user.get(f"/analyses/{analysis_id}")) == (404, "not_found")


def test_deleted_users_token_returns_401(user):
    user.delete("/account")

    assert read_error(user.get("/analyses")) == (401, "unauthorized")


def test_deletion_removes_every_row_of_the_user(
    user, session_factory, mail_server, apple_id, app_store
):
    mail_server.receive_code(user)
    apple_id.authorize_user(user)
    app_store.subscribe_user(user)
    user.analyze_text()
    user.submit_photo()
    user.add_to_blacklist(ingredientId="parfum")
    user.post("/quota/rewards", headers={"Idempotency-Key": "reward-1"})

    user.delete("/account")

    populated_table_names = {
        name for name, table in Base.metadata.tables.items() if count_rows(session_factory, table)
    }
    assert populated_table_names == CATALOGUE_TABLE_NAMES


def test_deletion_keeps_other_users_analyses(user, other_user):
    analysis = other_user.analyze_text()

    user.delete("/account")

    assert other_user.get_analysis(analysis["id"]) == analysis
