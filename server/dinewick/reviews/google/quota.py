"""The share of Google's per-minute request quota that each kind of work may use.

All processes count in one moving window. A reserve is the fraction of the quota that a kind of
work must leave to more urgent kinds.
"""

import logging

from limits import RateLimitItemPerMinute
from redis import RedisError

from dinewick.core.context import get_settings
from dinewick.core.rate_limits import limiter

logger = logging.getLogger(__name__)

REPLY_RESERVE = 0.0
RUNNING_SYNC_RESERVE = 0.1
NEW_SYNC_RESERVE = 0.25


def acquire_request(reserve: float) -> bool:
    """Count one request, unless it would use the reserve or Redis cannot count it."""
    quota = RateLimitItemPerMinute(get_settings().google.requests_per_minute)
    required_count = int(quota.amount * reserve) + 1
    window = limiter.limiter
    try:
        return window.test(quota, "google", cost=required_count) and window.hit(quota, "google")
    except RedisError as error:
        logger.warning("Could not count a request against Google's quota: %s", error)
        return False
