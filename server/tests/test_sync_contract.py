import pytest

from app.catalog.part_import import import_parts
from app.catalog.service import remove_parts, seed_catalog
from tests.database import commit_change, delete_all_rows, read_committed_catalog
from tests.factories import SEED_TIME, create_catalog, create_cpu, create_unpriced_cpu

pytestmark = pytest.mark.usefixtures("engine")


@pytest.fixture
def fetch_ids(client):
    """Returns a response's isFull, part ids and removedIds."""

    def fetch(**params):
        body = client.get("/catalog/parts", params=params).json()
        return body["isFull"], [part["id"] for part in body["parts"]], body["removedIds"]

    return fetch


def test_a_known_revision_gets_the_changes_since(fetch_ids, engine):
    commit_change(engine, import_parts, [create_cpu("cpu-c")])
    revision = read_committed_catalog(engine).revision
    commit_change(engine, import_parts, [create_cpu("cpu-d")])

    assert fetch_ids(revision=revision, updatedAfter=SEED_TIME) == (False, ["cpu-d"], [])


@pytest.mark.parametrize("revision", ["unknown", "", "\0"])
def test_an_unknown_revision_gets_the_whole_catalog(fetch_ids, revision):
    assert fetch_ids(revision=revision, updatedAfter=SEED_TIME) == (True, ["cpu-a", "cpu-b"], [])


@pytest.mark.parametrize(("price_jpy", "expected_is_full"), [(30_000, False), (31_000, True)])
def test_a_seed_keeps_the_revision_of_an_unedited_snapshot(
    fetch_ids, engine, price_jpy, expected_is_full
):
    revision = read_committed_catalog(engine).revision
    snapshot = create_catalog()
    snapshot.parts[0].price_jpy = price_jpy
    delete_all_rows(engine)
    commit_change(engine, seed_catalog, snapshot)

    assert fetch_ids(revision=revision)[0] is expected_is_full


def test_lists_an_unpriced_part_only_on_request(fetch_ids, engine):
    commit_change(engine, import_parts, [create_unpriced_cpu("cpu-c")])

    assert fetch_ids(updatedAfter=SEED_TIME) == (False, [], [])
    assert fetch_ids(updatedAfter=SEED_TIME, includeUnpriced=True) == (False, ["cpu-c"], [])


def test_a_lost_price_is_a_removal_only_from_the_priced_catalog(fetch_ids, engine):
    commit_change(engine, import_parts, [create_unpriced_cpu("cpu-a")])

    assert fetch_ids(updatedAfter=SEED_TIME) == (False, [], ["cpu-a"])
    assert fetch_ids(updatedAfter=SEED_TIME, includeUnpriced=True) == (False, ["cpu-a"], [])


def test_a_part_that_returns_without_a_price_stays_removed_from_the_priced_catalog(
    fetch_ids, engine
):
    commit_change(engine, remove_parts, ["cpu-a"])
    entry = create_unpriced_cpu("cpu-a", updatedAt="2999-01-01T00:00:00Z")
    commit_change(engine, import_parts, [entry])

    assert fetch_ids(updatedAfter=SEED_TIME) == (False, [], ["cpu-a"])
