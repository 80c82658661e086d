"""The worker process: claims queued analyses and runs them, one at a time."""

import logging
import signal
import threading

from sqlalchemy.exc import SQLAlchemyError

from dewcode.analyses.pipeline import AnalysisPipeline
from dewcode.catalogue.index_cache import CatalogueIndexCache
from dewcode.database import describe_database_error
from dewcode.errors import ConfigurationError
from dewcode.matching.matcher import IngredientMatcher
from dewcode.recognition.reader import ModelNotFoundError, load_label_reader
from dewcode.settings import WorkerSettings
from dewcode.startup import open_seeded_database

logger = logging.getLogger(__name__)

POLL_INTERVAL_SECONDS = 0.05
RECONNECT_INTERVAL_SECONDS = 1


def run_worker(settings: WorkerSettings) -> None:
    """Process analyses until SIGINT or SIGTERM, finishing the current one first."""
    pipeline = create_pipeline(settings)
    stop_event = threading.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda _number, _frame: stop_event.set())
    logger.info("worker started")
    process_queue(pipeline, stop_event)


def create_pipeline(settings: WorkerSettings) -> AnalysisPipeline:
    session_factory = open_seeded_database(settings.database_url)
    try:
        reader = load_label_reader(settings.ocr_model_directory, settings.ocr_thread_count)
    except ModelNotFoundError as error:
        raise ConfigurationError(str(error)) from None
    matcher_cache = CatalogueIndexCache(IngredientMatcher)
    matcher_cache.get_index(session_factory)
    return AnalysisPipeline(session_factory, reader, matcher_cache)


def process_queue(pipeline: AnalysisPipeline, stop_event: threading.Event) -> None:
    while not stop_event.is_set():
        try:
            if job := pipeline.claim_job():
                pipeline.run_job(job)
            else:
                stop_event.wait(POLL_INTERVAL_SECONDS)
        except SQLAlchemyError as error:
            # The timeout job refunds an analysis that could not be marked as failed.
            logger.error("database error: %s", describe_database_error(error))
            stop_event.wait(RECONNECT_INTERVAL_SECONDS)
