"""The periodic jobs. Each is idempotent, because every API process runs them."""

import logging
from collections.abc import Callable
from datetime import UTC
from functools import partial

from apscheduler.schedulers.background import BackgroundScheduler
from sqlalchemy.exc import SQLAlchemyError

from dewcode.analyses.jobs import delete_expired_photos, fail_timed_out_analyses
from dewcode.api.dependencies import AppContext
from dewcode.database import describe_database_error
from dewcode.idempotency import delete_expired_idempotency_records
from dewcode.linking.jobs import delete_expired_link_records
from dewcode.subscriptions.jobs import refresh_due_subscriptions
from dewcode.subscriptions.models import Store

logger = logging.getLogger(__name__)


def create_scheduler(context: AppContext) -> BackgroundScheduler:
    scheduler = BackgroundScheduler(
        timezone=UTC, job_defaults={"max_instances": 1, "misfire_grace_time": None}
    )
    schedule_job = partial(scheduler.add_job, _run_job, "interval")
    schedule_job([fail_timed_out_analyses, context.session_factory], seconds=5)
    schedule_job([delete_expired_photos, context.session_factory], minutes=1)
    schedule_job([delete_expired_idempotency_records, context.session_factory], hours=1)
    schedule_job([delete_expired_link_records, context.session_factory], minutes=10)
    # One job for each store, so that an outage of one does not delay the other.
    for store in Store:
        schedule_job([refresh_due_subscriptions, context, store], seconds=30)
    return scheduler


def _run_job(job: Callable[..., None], *arguments: object) -> None:
    try:
        job(*arguments)
    except SQLAlchemyError as error:
        logger.error("%s: database error: %s", job.__name__, describe_database_error(error))
