from dataclasses import dataclass
from typing import Self


@dataclass(frozen=True)
class GoogleUrls:
    """Endpoints and API roots. The defaults are production."""

    authorization: str = "https://accounts.google.com/o/oauth2/v2/auth"
    token: str = "https://oauth2.googleapis.com/token"
    accounts: str = "https://mybusinessaccountmanagement.googleapis.com/v1"
    business_information: str = "https://mybusinessbusinessinformation.googleapis.com/v1"
    reviews: str = "https://mybusiness.googleapis.com/v4"

    @classmethod
    def from_base_url(cls, base_url: str) -> Self:
        """Return the production paths on the single host `base_url`."""
        root = base_url.rstrip("/")
        return cls(
            authorization=f"{root}/o/oauth2/v2/auth",
            token=f"{root}/token",
            accounts=f"{root}/v1",
            business_information=f"{root}/v1",
            reviews=f"{root}/v4",
        )
