"""Hourly rate limits."""

import math
import time

from limits import RateLimitItemPerHour
from limits.errors import ConfigurationError as StorageConfigurationError
from limits.storage import storage_from_string
from limits.strategies import FixedWindowRateLimiter

from dewcode.errors import ApiError, ConfigurationError, ErrorCode


class RateLimiter:
    def __init__(self, storage_url: str) -> None:
        try:
            self._strategy = FixedWindowRateLimiter(storage_from_string(storage_url))
        except StorageConfigurationError:
            raise ConfigurationError(
                "RATE_LIMIT_STORAGE_URL: expected memory:// or redis://host:port"
            ) from None

    def count_request(self, *, scope: str, key: str, hourly_limit: int) -> None:
        """Count one request by `key`, and raise `rate_limited` if it exceeds `hourly_limit`."""
        limit = RateLimitItemPerHour(hourly_limit)
        if self._strategy.hit(limit, scope, key):
            return
        reset_time = self._strategy.get_window_stats(limit, scope, key).reset_time
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"{scope} requests exceed the limit of {hourly_limit} an hour",
            headers={"Retry-After": str(math.ceil(reset_time - time.time()))},
        )
