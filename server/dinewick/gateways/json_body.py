from typing import Any

import httpx


def read_json_body(response: httpx.Response) -> Any:
    """Return the decoded body, or None if it is not JSON, as with a proxy's error page."""
    try:
        return response.json()
    except ValueError:
        return None
