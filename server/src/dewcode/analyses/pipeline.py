"""Runs an analysis through its four stages. Slow work happens outside any transaction."""

import logging
import re
import traceback
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from dataclasses import asdict, dataclass
from uuid import UUID

from sqlalchemy.orm import Session

from dewcode.accounts.users import get_user
from dewcode.analyses import lifecycle
from dewcode.analyses.models import (
    MAX_INGREDIENT_COUNT,
    Analysis,
    AnalysisIngredient,
    FailureCode,
    InputKind,
    ModelTier,
)
from dewcode.analyses.results import update_alerts, update_score
from dewcode.catalogue.index_cache import CatalogueIndexCache
from dewcode.database import SessionFactory
from dewcode.matching.entries import LabelEntry
from dewcode.matching.matcher import IngredientMatcher
from dewcode.recognition.reader import LabelReader

logger = logging.getLogger(__name__)

# PostgreSQL rejects NUL and lone surrogates.
UNSTORABLE_CHARACTER = re.compile(r"[\x00\ud800-\udfff]")


@dataclass(frozen=True)
class AnalysisJob:
    analysis_id: UUID
    model_tier: ModelTier
    typed_text: str | None
    photos: list[bytes]


class StageError(Exception):
    def __init__(self, error_code: FailureCode) -> None:
        super().__init__(error_code)
        self.error_code = error_code


class AnalysisEndedError(Exception):
    """The analysis was cancelled, timed out or deleted while a stage ran."""


@dataclass(frozen=True)
class AnalysisPipeline:
    session_factory: SessionFactory
    reader: LabelReader
    matcher_cache: CatalogueIndexCache[IngredientMatcher]

    def claim_job(self) -> AnalysisJob | None:
        with self.session_factory.begin() as session:
            analysis = lifecycle.claim_next_analysis(session)
            if analysis is None:
                return None
            is_typed = analysis.input_kind is InputKind.TEXT
            return AnalysisJob(
                analysis_id=analysis.id,
                model_tier=analysis.model_tier,
                typed_text=analysis.transcripts[0] if is_typed else None,
                photos=[photo.content for photo in analysis.photos],
            )

    def run_job(self, job: AnalysisJob) -> None:
        try:
            with suppress(AnalysisEndedError):
                transcripts = self.run_reading_stage(job)
                self.run_matching_stage(job, transcripts)
                self.run_scoring_stage(job)
                self.run_alerting_stage(job)
        except StageError as error:
            self._fail_job(job, error.error_code)
        except Exception as error:
            # The exception's message is left out, because it may quote label text.
            stack = "".join(traceback.format_tb(error.__traceback__))
            logger.error("analysis %s raised %s\n%s", job.analysis_id, type(error).__name__, stack)
            self._fail_job(job, FailureCode.INTERNAL_ERROR)

    def run_reading_stage(self, job: AnalysisJob) -> list[str]:
        transcripts = self._read_photos(job) if job.typed_text is None else [job.typed_text]
        with self._commit_stage(job) as (session, analysis):
            analysis.transcripts = transcripts
            lifecycle.delete_photos(session, analysis)
        return transcripts

    def run_matching_stage(self, job: AnalysisJob, transcripts: list[str]) -> None:
        entries = self._match_entries(job, transcripts)
        if not entries:
            raise StageError(FailureCode.NO_INGREDIENTS)
        if len(entries) > MAX_INGREDIENT_COUNT:
            raise StageError(FailureCode.TOO_MANY_INGREDIENTS)
        with self._commit_stage(job) as (_session, analysis):
            for entry in entries:
                analysis.append_entry(AnalysisIngredient(**asdict(entry)))

    def run_scoring_stage(self, job: AnalysisJob) -> None:
        with self._commit_stage(job) as (_session, analysis):
            update_score(analysis)

    def run_alerting_stage(self, job: AnalysisJob) -> None:
        with self._commit_stage(job) as (session, analysis):
            update_alerts(session, get_user(session, analysis.user_id), analysis.id)

    def _read_photos(self, job: AnalysisJob) -> list[str]:
        if not job.photos:
            # A database crash empties the UNLOGGED photo table.
            raise StageError(FailureCode.PHOTO_MISSING)
        use_extra_passes = job.model_tier is ModelTier.PRIORITY
        return [
            UNSTORABLE_CHARACTER.sub("", transcript)
            for photo in job.photos
            for transcript in self.reader.read_transcripts(photo, use_extra_passes=use_extra_passes)
        ]

    def _match_entries(self, job: AnalysisJob, transcripts: list[str]) -> list[LabelEntry]:
        matcher = self.matcher_cache.get_index(self.session_factory)
        if job.typed_text is None:
            return matcher.match_transcripts(transcripts)
        return matcher.match_typed_text(job.typed_text)

    @contextmanager
    def _commit_stage(self, job: AnalysisJob) -> Iterator[tuple[Session, Analysis]]:
        """Commit a stage's output and advance the status, only if the analysis still runs."""
        with self.session_factory.begin() as session:
            analysis = lifecycle.lock_running_analysis(session, job.analysis_id)
            if analysis is None:
                raise AnalysisEndedError
            yield session, analysis
            lifecycle.complete_stage(analysis)

    def _fail_job(self, job: AnalysisJob, error_code: FailureCode) -> None:
        with self.session_factory.begin() as session:
            if analysis := lifecycle.lock_running_analysis(session, job.analysis_id):
                lifecycle.fail_analysis(session, analysis, error_code)
