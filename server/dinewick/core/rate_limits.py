from flask import Flask
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from dinewick.core.redis import REDIS_TIMEOUTS
from dinewick.core.settings import Settings

limiter = Limiter(
    get_remote_address,
    strategy="moving-window",
    in_memory_fallback_enabled=True,
    # The fallback covers neither `deduct_when` nor requests that fail at the same moment.
    swallow_errors=True,
)


def init_rate_limits(app: Flask, settings: Settings) -> None:
    app.config["RATELIMIT_STORAGE_URI"] = settings.redis_url
    app.config["RATELIMIT_STORAGE_OPTIONS"] = {
        **REDIS_TIMEOUTS,
        "key_prefix": f"{settings.redis_key_prefix}:limits",
    }
    limiter.init_app(app)
