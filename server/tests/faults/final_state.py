from collections import Counter
from dataclasses import dataclass, field

from sqlalchemy import select

from dewcode.analyses.models import Analysis, AnalysisPhoto
from dewcode.quota.models import QuotaPeriod
from tests.support.api_user import drain_queue
from tests.support.database import count_rows


@dataclass
class FinalState:
    """What the whole database holds. The defaults mean that nothing was charged or stored."""

    # The number of analyses for each error code or, without one, status.
    outcomes: dict[str, int] = field(default_factory=dict)
    used_unit_count: int = 0
    photo_count: int = 0


def read_final_state(pipeline):
    """Process the queue as a healthy worker would, and return what remains."""
    drain_queue(pipeline)
    with pipeline.session_factory.begin() as session:
        analyses = session.scalars(select(Analysis))
        return FinalState(
            outcomes=Counter(str(analysis.error_code or analysis.status) for analysis in analyses),
            used_unit_count=sum(session.scalars(select(QuotaPeriod.used))),
            photo_count=count_rows(pipeline.session_factory, AnalysisPhoto),
        )


ONE_CHARGED_RESULT = FinalState({"done": 1}, used_unit_count=1)
