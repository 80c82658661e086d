from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from itertools import count

from sqlalchemy import event, func, select

from dev.processes import wait_until
from tests.support.database import has_blocked_connection


def send_concurrently(requests):
    with ThreadPoolExecutor(len(requests)) as executor:
        return list(executor.map(lambda send_request: send_request(), requests))


@contextmanager
def intercept_commit(session_factory, callback, commit_index=0):
    """Call `callback` just before the writing transaction number `commit_index` commits."""
    commit_indexes = count()

    def handle_commit(session):
        session.flush()
        has_written = session.scalar(select(func.txid_current_if_assigned())) is not None
        if (
            has_written
            and not session.in_nested_transaction()
            and next(commit_indexes) == commit_index
        ):
            callback()

    event.listen(session_factory, "before_commit", handle_commit)
    try:
        yield
    finally:
        event.remove(session_factory, "before_commit", handle_commit)


def run_overlapping(session_factory, first_operation, second_operation):
    """Start the second operation while the first has uncommitted writes; return both results."""
    futures = []

    def start_second_operation():
        futures.append(executor.submit(second_operation))
        wait_until(lambda: futures[0].done() or has_blocked_connection(session_factory))

    with (
        intercept_commit(session_factory, start_second_operation),
        ThreadPoolExecutor() as executor,
    ):
        return first_operation(), futures[0].result()
