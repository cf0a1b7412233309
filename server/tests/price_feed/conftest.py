import time

import pytest

from dev.yahoo_stand_in import run_yahoo_stand_in
from tests.price_feed.constants import CLIENT_ID, JAN_A, JAN_B


@pytest.fixture
def yahoo(monkeypatch):
    with run_yahoo_stand_in() as stand_in:
        monkeypatch.setenv("YAHOO_API_URL", stand_in.url)
        monkeypatch.setenv("YAHOO_CLIENT_ID", CLIENT_ID)
        # The stand-in has no TLS, and each client would parse the whole certificate bundle.
        monkeypatch.delenv("SSL_CERT_FILE", raising=False)
        yield stand_in


@pytest.fixture
def sleep_durations(monkeypatch):
    """Makes each sleep advance the monotonic clock instead of waiting, and records it."""
    durations = []
    get_real_time = time.monotonic
    monkeypatch.setattr(time, "sleep", durations.append)
    monkeypatch.setattr(time, "monotonic", lambda: get_real_time() + sum(durations))
    return durations


@pytest.fixture
def price_path(tmp_path):
    return tmp_path / "prices.csv"


@pytest.fixture
def fetch_prices(run_cli, engine, yahoo, sleep_durations, price_path, write_file):
    def run_fetch(*part_ids, jan_rows=(f"cpu-a,{JAN_A}", f"cpu-b,{JAN_B}")):
        jan_table_path = write_file("\n".join(["id,jan", *jan_rows]))
        return run_cli("fetch-prices", price_path, *part_ids, "--jan-table", jan_table_path)

    return run_fetch
