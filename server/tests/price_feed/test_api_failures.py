import logging
import traceback

import pytest

from app.config import load_yahoo_settings
from app.price_feed import fetch, yahoo_client
from dev.yahoo_stand_in import create_hit
from tests.price_feed.constants import CLIENT_ID, JAN_A, JAN_B

TRANSIENT_FAILURES = [429, 500, 503, "html", "dropped"]


def test_waits_over_two_seconds_between_requests(fetch_prices, sleep_durations, monkeypatch):
    monkeypatch.setattr("time.monotonic", lambda: sum(sleep_durations))

    fetch_prices()

    assert sleep_durations == [0, 2.2]


@pytest.mark.parametrize("failure", TRANSIENT_FAILURES)
def test_retries_a_transient_failure(fetch_prices, yahoo, failure):
    yahoo.hits = [create_hit(JAN_A)]
    yahoo.failures = [failure]

    assert fetch_prices("cpu-a").stdout.startswith("1 priced")


def test_retries_after_a_timeout(fetch_prices, yahoo, monkeypatch, caplog):
    monkeypatch.setattr(yahoo_client, "REQUEST_TIMEOUT_SECONDS", 0.3)
    yahoo.failures = ["timeout"]

    assert fetch_prices("cpu-a").exit_code == 0
    assert "Retrying in 10 s: the request failed (ReadTimeout)." in caplog.messages


def test_doubles_the_delay_of_each_retry(fetch_prices, yahoo, sleep_durations):
    yahoo.failures = [429] * 3

    fetch_prices("cpu-a")

    assert [duration for duration in sleep_durations if duration] == [10, 20, 40]


def test_waits_as_long_as_retry_after_asks(fetch_prices, yahoo, sleep_durations):
    yahoo.failures = [429]
    yahoo.failure_headers = {"Retry-After": "90"}

    fetch_prices("cpu-a")

    assert max(sleep_durations) == 90


@pytest.mark.parametrize("status", [401, 403])
def test_stops_at_once_when_the_client_id_is_refused(fetch_prices, yahoo, status):
    yahoo.failures = [status]

    result = fetch_prices()

    assert (result.exit_code, len(yahoo.queries)) == (1, 1)
    assert f"The API answered {status}. Check YAHOO_CLIENT_ID" in result.stderr


@pytest.mark.parametrize("failures", [[400], [404], [500] * 4])
def test_continues_after_a_failed_part(fetch_prices, yahoo, failures):
    yahoo.hits = [create_hit(JAN_B)]
    yahoo.failures = [*failures]

    assert fetch_prices().stdout.splitlines() == [
        f"failed cpu-a: the API answered {failures[0]}",
        "1 priced, 0 left out, 0 without a listing, 1 failed, 0 already in the file.",
    ]


def test_stops_after_consecutive_failed_parts(fetch_prices, yahoo, monkeypatch):
    monkeypatch.setattr(fetch, "MAX_CONSECUTIVE_FAILURE_COUNT", 1)
    yahoo.failures = [404]

    assert (fetch_prices().exit_code, len(yahoo.queries)) == (1, 1)


def test_fails_when_every_lookup_fails(fetch_prices, yahoo):
    yahoo.failures = [404, 404]

    assert fetch_prices().exit_code == 1


@pytest.mark.parametrize(
    "field_name", ["name", "price", "priceLabel", "janCode", "condition", "inStock", "seller"]
)
def test_skips_a_hit_with_a_missing_field(fetch_prices, yahoo, field_name):
    yahoo.hits = [create_hit(JAN_A, 25_000), create_hit(JAN_A, 31_000)]
    del yahoo.hits[0][field_name]

    assert "¥31,000" in fetch_prices("cpu-a").stderr


@pytest.mark.parametrize("failure", [*TRANSIENT_FAILURES, 400, 401])
def test_no_output_log_or_file_holds_the_client_id(
    fetch_prices, yahoo, caplog, price_path, failure
):
    caplog.set_level(logging.DEBUG)
    yahoo.failures = [failure] * 4

    result = fetch_prices()

    assert CLIENT_ID not in result.output + caplog.text + price_path.read_text()


@pytest.mark.parametrize("failure", TRANSIENT_FAILURES)
def test_no_traceback_holds_the_client_id(yahoo, sleep_durations, failure):
    yahoo.failures = [failure] * 4

    with (
        yahoo_client.open_yahoo_client(load_yahoo_settings()) as client,
        pytest.raises(yahoo_client.SearchError) as error_info,
    ):
        list(client.iterate_listing_pages(JAN_A))

    assert CLIENT_ID not in "".join(traceback.format_exception(error_info.value))


@pytest.mark.parametrize(
    ("name", "value"), [("YAHOO_CLIENT_ID", ""), ("YAHOO_CLIENT_ID", " "), ("YAHOO_API_URL", "api")]
)
def test_names_an_invalid_setting(fetch_prices, monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    result = fetch_prices()

    assert (result.exit_code, name in result.stderr) == (1, True)
