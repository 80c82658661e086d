def read_json(response):
    assert response.is_success, response.text
    return response.json()


def read_error(response):
    """Return the status and the error code of `response`."""
    return response.status_code, response.json().get("code")


def list_ingredient_ids(analysis):
    return [entry["ingredientId"] for entry in analysis["ingredients"]]


def collect_alerts(analysis):
    """Return the alerts of `analysis` by ingredient id, for the entries that have any."""
    return {
        entry["ingredientId"]: entry["alerts"]
        for entry in analysis["ingredients"]
        if entry["alerts"]
    }
