from datetime import UTC, datetime

import pytest
from sqlalchemy.orm import Session

from app.catalog.response_cache import ResponseCache


@pytest.fixture
def session(engine):
    with Session(engine) as open_session:
        yield open_session


def test_values_between_two_changes_share_one_response(session):
    cache = ResponseCache()

    first_response = cache.get_response(session, datetime(2025, 2, 1, tzinfo=UTC))

    assert cache.get_response(session, datetime(2025, 3, 1, tzinfo=UTC)) is first_response


def test_a_value_before_every_change_shares_the_full_response(session):
    cache = ResponseCache()

    full_response = cache.get_response(session, None)

    assert cache.get_response(session, datetime(2000, 1, 1, tzinfo=UTC)) is full_response


def test_evicts_a_response_beyond_max_response_count(session):
    cache = ResponseCache(max_response_count=1)
    full_response = cache.get_response(session, None)

    cache.get_response(session, datetime(2025, 2, 1, tzinfo=UTC))

    assert cache.get_response(session, None) is not full_response
