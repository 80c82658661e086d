"""Scheduled clean-up of analyses that no worker finished."""

from datetime import timedelta

from psycopg.errors import LockNotAvailable
from sqlalchemy import delete, select, text
from sqlalchemy.exc import OperationalError

from dewcode.analyses.lifecycle import fail_analysis, lock_running_analysis
from dewcode.analyses.models import Analysis, AnalysisPhoto, FailureCode
from dewcode.clock import get_current_time
from dewcode.database import SessionFactory

STAGE_TIMEOUT = timedelta(seconds=120)
MAX_PHOTO_AGE = timedelta(minutes=10)
VACUUM_LOCK_TIMEOUT_MS = 200


def fail_timed_out_analyses(session_factory: SessionFactory) -> None:
    cutoff_time = get_current_time() - STAGE_TIMEOUT
    with session_factory.begin() as session:
        analysis_ids = session.scalars(
            select(Analysis.id).where(
                Analysis.finished_at.is_(None), Analysis.progressed_at < cutoff_time
            )
        ).all()
    for analysis_id in analysis_ids:
        with session_factory.begin() as session:
            analysis = lock_running_analysis(session, analysis_id)
            # A stage may have completed since the query above.
            if analysis and analysis.progressed_at < cutoff_time:
                fail_analysis(session, analysis, FailureCode.TIMEOUT)


def delete_expired_photos(session_factory: SessionFactory) -> None:
    is_expired = AnalysisPhoto.created_at < get_current_time() - MAX_PHOTO_AGE
    with session_factory.begin() as session:
        session.execute(delete(AnalysisPhoto).where(is_expired))
    _vacuum_photo_table(session_factory)


def _vacuum_photo_table(session_factory: SessionFactory) -> None:
    """Rewrite the table, because the bytes of deleted rows otherwise stay in its data file."""
    with session_factory() as session:
        connection = session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
        connection.execute(text(f"SET lock_timeout = {VACUUM_LOCK_TIMEOUT_MS}"))
        try:
            connection.execute(text(f"VACUUM FULL {AnalysisPhoto.__tablename__}"))
        except OperationalError as error:
            # Uploads take precedence; the next run vacuums instead.
            if not isinstance(error.orig, LockNotAvailable):
                raise
        finally:
            connection.execute(text("RESET lock_timeout"))
