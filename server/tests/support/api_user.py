from fastapi.testclient import TestClient
from sqlalchemy import update

from dewcode.accounts.models import User
from tests.support.photos import create_blank_photo
from tests.support.replies import read_json

DEFAULT_LIST = "Aqua, Glycerin"


def drain_queue(pipeline):
    while job := pipeline.claim_job():
        pipeline.run_job(job)


class ApiUser(TestClient):
    """A client that is signed in to a new anonymous account."""

    def __init__(self, app, pipeline):
        super().__init__(app)
        self._pipeline = pipeline
        session = read_json(self.post("/auth/anonymous"))
        self.id = session["userId"]
        self.headers["Authorization"] = f"Bearer {session['token']}"

    def get_account(self):
        return read_json(self.get("/account"))

    def get_quota(self):
        return self.get_account()["quota"]

    def set_plan(self, plan):
        with self._pipeline.session_factory.begin() as session:
            session.execute(update(User).filter_by(id=self.id).values(plan=plan))

    def save_profile(self, **flags):
        profile = {"pregnant": False, "sensitive": False, "acneProne": False, "baby": False}
        return read_json(self.put("/account/profile", json=profile | flags))

    def add_to_blacklist(self, **target):
        return read_json(self.post("/blacklist", json=target))

    def post_photos(self, photos, headers=None):
        files = [("photo", ("label.jpg", photo, "image/jpeg")) for photo in photos]
        return self.post("/analyses", files=files, headers=headers)

    def post_text(self, text=DEFAULT_LIST, headers=None):
        return self.post("/analyses/text", json={"text": text}, headers=headers)

    def submit_photo(self):
        """Queue a photo analysis and return its id."""
        return read_json(self.post_photos([create_blank_photo()]))["id"]

    def submit_text(self, text=DEFAULT_LIST):
        """Queue a text analysis and return its id."""
        return read_json(self.post_text(text))["id"]

    def get_analysis(self, analysis_id):
        return read_json(self.get(f"/analyses/{analysis_id}"))

    def run_analysis(self, analysis_id):
        """Process the queue as a worker would, and return the analysis."""
        drain_queue(self._pipeline)
        return self.get_analysis(analysis_id)

    def analyze_text(self, text=DEFAULT_LIST):
        return self.run_analysis(self.submit_text(text))

    def update_analysis(self, analysis_id, **changes):
        return self.patch(f"/analyses/{analysis_id}", json=changes)

    def list_analyses(self, **query):
        return read_json(self.get("/analyses", params=query))
