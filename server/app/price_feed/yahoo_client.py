"""A client of Yahoo! Shopping's itemSearch v3.

A request's URL holds the client id, and a response may echo it. So no error here quotes a URL, a
body or the HTTP library's own exception.
"""

import logging
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from http import HTTPStatus
from typing import Any

import httpx2
from pydantic import ValidationError
from tenacity import (
    RetryCallState,
    Retrying,
    retry_if_exception_type,
    stop_after_attempt,
    wait_exponential,
)

from app.catalog.errors import CatalogError
from app.catalog.fields import ApiModel
from app.config import YahooSettings
from app.price_feed.listings import Listing

# The API allows 30 requests a minute.
REQUEST_INTERVAL_SECONDS = 2.2
REQUEST_TIMEOUT_SECONDS = 15
# 10, 20 and 40 seconds, which together outlast the minute over which the API counts requests.
MAX_ATTEMPT_COUNT = 4
BACKOFF = wait_exponential(multiplier=10)
MAX_RETRY_AFTER_SECONDS = 300
PAGE_SIZE = 50
MAX_PAGE_COUNT = 4

logger = logging.getLogger(__name__)


class SearchError(Exception):
    """A failure of one search, after which others may succeed."""


class TransientSearchError(SearchError):
    def __init__(self, message: str, retry_after_seconds: int = 0) -> None:
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds


class SearchPage(ApiModel):
    hits: list[Any]
    total_results_available: int = 0


class YahooClient:
    def __init__(self, http_client: httpx2.Client, settings: YahooSettings) -> None:
        self._http_client = http_client
        self._settings = settings
        self._next_request_time = 0.0
        self._retrying = Retrying(
            retry=retry_if_exception_type(TransientSearchError),
            stop=stop_after_attempt(MAX_ATTEMPT_COUNT),
            wait=get_retry_delay,
            before_sleep=log_retry,
            reraise=True,
        )

    def iterate_listing_pages(self, jan_code: str) -> Iterator[list[Listing]]:
        """Yield pages of listings, cheapest first. Each page costs a request."""
        for offset in range(0, MAX_PAGE_COUNT * PAGE_SIZE, PAGE_SIZE):
            page = self._retrying(self._request_page, jan_code, offset)
            yield list(iterate_complete_listings(page.hits))
            if len(page.hits) < PAGE_SIZE or offset + PAGE_SIZE >= page.total_results_available:
                return

    def _request_page(self, jan_code: str, offset: int) -> SearchPage:
        parameters: dict[str, str | int] = {
            "appid": self._settings.client_id.get_secret_value(),
            "jan_code": jan_code,
            "condition": "new",
            "in_stock": "true",
            "sort": "+price",
            "results": PAGE_SIZE,
            "start": offset + 1,
        }
        time.sleep(max(0, self._next_request_time - time.monotonic()))
        self._next_request_time = time.monotonic() + REQUEST_INTERVAL_SECONDS
        try:
            response = self._http_client.get(str(self._settings.api_url), params=parameters)
        except httpx2.HTTPError as error:
            raise TransientSearchError(f"the request failed ({type(error).__name__})") from None
        return parse_response(response)


@contextmanager
def open_yahoo_client(settings: YahooSettings) -> Iterator[YahooClient]:
    # At INFO, the library logs each request's URL.
    logging.getLogger("httpx2").setLevel(logging.WARNING)
    with httpx2.Client(timeout=REQUEST_TIMEOUT_SECONDS) as http_client:
        yield YahooClient(http_client, settings)


def parse_response(response: httpx2.Response) -> SearchPage:
    status = response.status_code
    if status in {HTTPStatus.UNAUTHORIZED, HTTPStatus.FORBIDDEN}:
        raise CatalogError(f"The API answered {status}. Check YAHOO_CLIENT_ID and its quota.")
    if status == HTTPStatus.TOO_MANY_REQUESTS or response.is_server_error:
        retry_after = response.headers.get("Retry-After", "")
        retry_after_seconds = int(retry_after) if retry_after.isdecimal() else 0
        raise TransientSearchError(f"the API answered {status}", retry_after_seconds)
    if status != HTTPStatus.OK:
        raise SearchError(f"the API answered {status}")

    try:
        return SearchPage.model_validate_json(response.content)
    except ValidationError:
        raise TransientSearchError("the response is not a search result") from None


def iterate_complete_listings(hits: list[Any]) -> Iterator[Listing]:
    for hit in hits:
        with suppress(ValidationError):
            yield Listing.model_validate(hit)


def get_failure(state: RetryCallState) -> TransientSearchError:
    error = state.outcome and state.outcome.exception()
    assert isinstance(error, TransientSearchError)
    return error


def get_retry_delay(state: RetryCallState) -> float:
    return max(BACKOFF(state), min(get_failure(state).retry_after_seconds, MAX_RETRY_AFTER_SECONDS))


def log_retry(state: RetryCallState) -> None:
    logger.warning("Retrying in %.0f s: %s.", state.upcoming_sleep, get_failure(state))
