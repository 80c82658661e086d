"""Hourly rate limits."""

import logging
import math
import time

from limits import RateLimitItemPerHour
from limits.errors import ConfigurationError as StorageConfigurationError
from limits.errors import StorageError
from limits.storage import MemoryStorage, storage_from_string
from limits.strategies import FixedWindowRateLimiter

from dewcode.errors import ApiError, ConfigurationError, ErrorCode

logger = logging.getLogger(__name__)

STORAGE_TIMEOUT_SECONDS = 0.5


class RateLimiter:
    """Counts in `storage_url`, or in this process while that storage is unreachable."""

    def __init__(self, storage_url: str) -> None:
        try:
            storage = storage_from_string(
                storage_url,
                wrap_exceptions=True,
                socket_timeout=STORAGE_TIMEOUT_SECONDS,
                socket_connect_timeout=STORAGE_TIMEOUT_SECONDS,
            )
        except (StorageConfigurationError, ValueError):
            raise ConfigurationError(
                "RATE_LIMIT_STORAGE_URL: expected memory:// or redis://host:port"
            ) from None
        self._strategy = FixedWindowRateLimiter(storage)
        self._fallback_strategy = FixedWindowRateLimiter(MemoryStorage())

    def check_storage(self) -> None:
        if not self._strategy.storage.check():
            raise ConfigurationError("RATE_LIMIT_STORAGE_URL: the storage does not answer")

    def count_request(self, *, scope: str, key: str, hourly_limit: int) -> None:
        """Count one request by `key`, and raise `rate_limited` if it exceeds `hourly_limit`."""
        try:
            _enforce_limit(self._strategy, scope, key, hourly_limit)
        except StorageError as error:
            cause = type(error.storage_error).__name__
            logger.warning("RATE_LIMIT_STORAGE_URL raised %s; counting in this process", cause)
            _enforce_limit(self._fallback_strategy, scope, key, hourly_limit)


def _enforce_limit(
    strategy: FixedWindowRateLimiter, scope: str, key: str, hourly_limit: int
) -> None:
    limit = RateLimitItemPerHour(hourly_limit)
    if strategy.hit(limit, scope, key):
        return
    reset_time = strategy.get_window_stats(limit, scope, key).reset_time
    raise ApiError(
        ErrorCode.RATE_LIMITED,
        f"{scope} requests exceed the limit of {hourly_limit} an hour",
        headers={"Retry-After": str(math.ceil(reset_time - time.time()))},
    )
