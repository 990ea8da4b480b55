"""Settings from environment variables. `.env.example` describes each one."""

from dataclasses import dataclass
from pathlib import Path
from typing import Literal

from environs import Env
from marshmallow.validate import URL, Length, OneOf

MIN_SECRET_LENGTH = 32
NOT_EMPTY = Length(min=1, error="Must not be empty.")
HTTP_URL = URL(
    schemes={"http", "https"}, require_tld=False, error="Must be a URL such as https://example.com."
)


@dataclass(frozen=True, kw_only=True, repr=False)
class MailSettings:
    host: str
    port: int
    security: str
    username: str | None
    password: str | None
    sender_address: str


@dataclass(frozen=True, kw_only=True, repr=False)
class GoogleSettings:
    client_id: str
    client_secret: str
    base_url: str | None
    requests_per_minute: int
    poll_interval_seconds: int


@dataclass(frozen=True, kw_only=True, repr=False)
class ApnsSettings:
    key_file: Path
    key_id: str
    team_id: str
    bundle_id: str
    is_sandbox: bool


@dataclass(frozen=True, kw_only=True, repr=False)
class Settings:
    database_url: str
    redis_url: str
    redis_key_prefix: str
    secret_key: str
    encryption_key: str
    public_base_url: str
    trusted_proxy_count: int
    vapid_private_key: str | None
    upload_directory: Path
    mail: MailSettings
    google: GoogleSettings
    apns: ApnsSettings | None
    fcm_key_file: Path | None
    async_mode: Literal["threading", "gevent"] = "threading"


def load_settings() -> Settings:
    """Read the environment. Raises one error that names every missing or invalid variable."""
    env = Env(eager=False)
    settings = Settings(
        database_url=normalize_database_url(env.str("DATABASE_URL", validate=NOT_EMPTY) or ""),
        redis_url=env.str("REDIS_URL", validate=NOT_EMPTY),
        redis_key_prefix=env.str("REDIS_KEY_PREFIX", "dinewick"),
        secret_key=env.str("SECRET_KEY", validate=Length(min=MIN_SECRET_LENGTH)),
        encryption_key=env.str("ENCRYPTION_KEY", validate=Length(min=MIN_SECRET_LENGTH)),
        public_base_url=(env.str("PUBLIC_BASE_URL", validate=HTTP_URL) or "").rstrip("/"),
        trusted_proxy_count=env.int("TRUSTED_PROXY_COUNT", 0),
        vapid_private_key=env.str("VAPID_PRIVATE_KEY", None),
        upload_directory=Path(env.str("UPLOAD_DIRECTORY", validate=NOT_EMPTY) or "").resolve(),
        mail=MailSettings(
            host=env.str("MAIL_HOST", validate=NOT_EMPTY),
            port=env.int("MAIL_PORT", 587),
            security=env.str(
                "MAIL_SECURITY", "starttls", validate=OneOf(["starttls", "tls", "none"])
            ),
            username=env.str("MAIL_USERNAME", None),
            password=env.str("MAIL_PASSWORD", None),
            sender_address=env.str("MAIL_SENDER_ADDRESS", validate=NOT_EMPTY),
        ),
        google=GoogleSettings(
            client_id=env.str("GOOGLE_CLIENT_ID", validate=NOT_EMPTY),
            client_secret=env.str("GOOGLE_CLIENT_SECRET", validate=NOT_EMPTY),
            base_url=env.str("GOOGLE_BASE_URL", None),
            requests_per_minute=env.int("GOOGLE_REQUESTS_PER_MINUTE", 300),
            poll_interval_seconds=env.int("GOOGLE_POLL_INTERVAL_SECONDS", 60),
        ),
        apns=_load_apns_settings(env) if env.str("APNS_KEY_FILE", "") else None,
        fcm_key_file=env.path("FCM_KEY_FILE") if env.str("FCM_KEY_FILE", "") else None,
    )
    env.seal()
    return settings


def _load_apns_settings(env: Env) -> ApnsSettings:
    return ApnsSettings(
        key_file=env.path("APNS_KEY_FILE"),
        key_id=env.str("APNS_KEY_ID", validate=NOT_EMPTY),
        team_id=env.str("APNS_TEAM_ID", validate=NOT_EMPTY),
        bundle_id=env.str("APNS_BUNDLE_ID", "com.dinewick.app"),
        is_sandbox=env.bool("APNS_SANDBOX", False),
    )


def normalize_database_url(url: str) -> str:
    """Accept the `postgres://` scheme, which hosting providers use and SQLAlchemy does not."""
    return url.replace("postgres://", "postgresql://", 1)
