import secrets
import time
from dataclasses import dataclass, field

ACCESS_TOKEN_LIFETIME_SECONDS = 3599


@dataclass
class TokenStore:
    """OAuth state. Each method is one dictionary operation, and therefore thread-safe."""

    # Authorization code to its redirect URI and whether it yields a refresh token.
    codes: dict[str, tuple[str, bool]] = field(default_factory=dict)
    # Refresh token to its issue time, and access token to its expiry time, in epoch seconds.
    refresh_tokens: dict[str, float] = field(default_factory=dict)
    access_tokens: dict[str, float] = field(default_factory=dict)

    def issue_code(self, redirect_uri: str, is_offline: bool) -> str:
        code = f"4/{secrets.token_urlsafe()}"
        self.codes[code] = (redirect_uri, is_offline)
        return code

    def issue_refresh_token(self) -> str:
        token = f"1//{secrets.token_urlsafe()}"
        self.refresh_tokens[token] = time.time()
        return token

    def issue_access_token(self) -> str:
        token = f"ya29.{secrets.token_urlsafe()}"
        self.access_tokens[token] = time.time() + ACCESS_TOKEN_LIFETIME_SECONDS
        return token

    def is_access_token_valid(self, token: str) -> bool:
        return self.access_tokens.get(token, 0) > time.time()
