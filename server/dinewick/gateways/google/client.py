from collections.abc import Callable, Iterator
from functools import partial
from urllib.parse import quote, urlencode

from dinewick.gateways.google import parsing
from dinewick.gateways.google.parsing import JsonObject
from dinewick.gateways.google.resources import (
    GoogleReply,
    GoogleReview,
    Listing,
    ReviewPage,
    Tokens,
)
from dinewick.gateways.google.transport import Result, Transport
from dinewick.gateways.google.urls import GoogleUrls

OAUTH_SCOPE = "https://www.googleapis.com/auth/business.manage"
# The maximum page size of each API.
ACCOUNT_PAGE_SIZE = 20
LOCATION_PAGE_SIZE = 100
REVIEW_PAGE_SIZE = 50


class GoogleClient:
    """Thread-safe client. It stores no token: the caller persists and refreshes them.

    Every request method raises a subclass of `GoogleError`. A 5xx or a timeout is retried, so a
    call to an unresponsive server takes about twice the timeout: `list_timeout_seconds` for each
    page of a list, and `timeout_seconds` otherwise.
    """

    def __init__(
        self,
        client_id: str,
        client_secret: str,
        urls: GoogleUrls,
        *,
        timeout_seconds: float = 3.25,
        list_timeout_seconds: float = 10,
    ) -> None:
        self._client_id = client_id
        self._client_secret = client_secret
        self._urls = urls
        self._timeout_seconds = timeout_seconds
        self._list_timeout_seconds = list_timeout_seconds
        self._transport = Transport()

    def build_authorization_url(self, redirect_uri: str, state: str) -> str:
        query = {
            "client_id": self._client_id,
            "redirect_uri": redirect_uri,
            "response_type": "code",
            "scope": OAUTH_SCOPE,
            "state": state,
            # Google issues a refresh token only for offline access granted on the consent page.
            "access_type": "offline",
            "prompt": "consent",
        }
        return f"{self._urls.authorization}?{urlencode(query)}"

    def exchange_code(self, code: str, redirect_uri: str) -> Tokens:
        """Raises `GrantRevokedError` if `code` is expired or already used."""
        grant = {"grant_type": "authorization_code", "code": code, "redirect_uri": redirect_uri}
        return self._request_tokens(grant, parsing.parse_tokens)

    def refresh_tokens(self, refresh_token: str) -> Tokens:
        """The result repeats `refresh_token` unless Google returned another."""
        return self._request_tokens(
            {"grant_type": "refresh_token", "refresh_token": refresh_token},
            lambda body: parsing.parse_tokens({"refresh_token": refresh_token, **body}),
        )

    def list_listings(self, access_token: str) -> list[Listing]:
        """Return the listings of every account. One that several accounts share appears once."""
        listings_by_location_id: dict[str, Listing] = {}
        for account_name in self._list_account_names(access_token):
            for listing in self._list_account_listings(access_token, account_name):
                location_id = listing.resource_name.rpartition("/")[2]
                listings_by_location_id.setdefault(location_id, listing)
        return list(listings_by_location_id.values())

    def list_reviews(
        self, access_token: str, listing_name: str, page_token: str | None = None
    ) -> ReviewPage:
        """Return one page, most recently updated first. Later pages can omit reviews."""
        return self._get_page(
            access_token,
            f"{self._urls.reviews}/{listing_name}/reviews",
            {"pageSize": REVIEW_PAGE_SIZE, "orderBy": "updateTime desc"},
            page_token,
            parsing.parse_review_page,
        )

    def get_review(self, access_token: str, listing_name: str, review_id: str) -> GoogleReview:
        return self._transport.send_request(
            "GET",
            self._build_review_url(listing_name, review_id),
            parsing.parse_review,
            self._timeout_seconds,
            headers=build_headers(access_token),
        )

    def put_reply(
        self, access_token: str, listing_name: str, review_id: str, text: str
    ) -> GoogleReply:
        """Create or replace the reply. `text` is limited to 4,096 UTF-8 bytes."""
        return self._transport.send_request(
            "PUT",
            f"{self._build_review_url(listing_name, review_id)}/reply",
            parsing.parse_reply,
            self._timeout_seconds,
            headers=build_headers(access_token),
            json={"comment": text},
        )

    def _build_review_url(self, listing_name: str, review_id: str) -> str:
        return f"{self._urls.reviews}/{listing_name}/reviews/{quote(review_id, safe='')}"

    def _request_tokens(
        self, grant: dict[str, str], parse: Callable[[JsonObject], Tokens]
    ) -> Tokens:
        form = {**grant, "client_id": self._client_id, "client_secret": self._client_secret}
        return self._transport.send_request(
            "POST", self._urls.token, parse, self._timeout_seconds, data=form
        )

    def _list_account_names(self, access_token: str) -> Iterator[str]:
        return self._iterate_items(
            access_token,
            f"{self._urls.accounts}/accounts",
            {"pageSize": ACCOUNT_PAGE_SIZE},
            "accounts",
            lambda account: str(account["name"]),
        )

    def _list_account_listings(self, access_token: str, account_name: str) -> Iterator[Listing]:
        return self._iterate_items(
            access_token,
            f"{self._urls.business_information}/{account_name}/locations",
            {"pageSize": LOCATION_PAGE_SIZE, "readMask": "name,title,storefrontAddress,metadata"},
            "locations",
            partial(parsing.parse_listing, account_name),
        )

    def _iterate_items(
        self,
        access_token: str,
        url: str,
        query: JsonObject,
        items_key: str,
        parse_item: Callable[[JsonObject], Result],
    ) -> Iterator[Result]:
        def parse_page(body: JsonObject) -> tuple[list[Result], str | None]:
            return [parse_item(item) for item in body.get(items_key, [])], body.get("nextPageToken")

        page_token = None
        while True:
            items, page_token = self._get_page(access_token, url, query, page_token, parse_page)
            yield from items
            if not page_token:
                return

    def _get_page(
        self,
        access_token: str,
        url: str,
        query: JsonObject,
        page_token: str | None,
        parse: Callable[[JsonObject], Result],
    ) -> Result:
        return self._transport.send_request(
            "GET",
            url,
            parse,
            self._list_timeout_seconds,
            headers=build_headers(access_token),
            params={**query, "pageToken": page_token} if page_token else query,
        )


def build_headers(access_token: str) -> dict[str, str]:
    return {"Authorization": f"Bearer {access_token}"}
