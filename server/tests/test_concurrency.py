from concurrent.futures import ThreadPoolExecutor
from itertools import pairwise

import pytest
from sqlalchemy import event
from sqlalchemy.exc import InternalError

from app.catalog.models import PartRecord
from app.catalog.service import import_parts, remove_parts, seed_catalog
from app.database import create_snapshot_sessionmaker
from tests.database import commit_change
from tests.factories import create_catalog, create_cpu


def import_concurrently(engine, import_count):
    def import_one_part(index):
        return commit_change(engine, import_parts, [create_cpu(f"cpu-{index}")])

    with ThreadPoolExecutor(import_count) as executor:
        revisions = executor.map(import_one_part, range(import_count))
    return sorted(revisions, key=lambda revision: revision.version)


def test_concurrent_imports_get_consecutive_versions(engine):
    revisions = import_concurrently(engine, import_count=8)

    assert [revision.version for revision in revisions] == list(range(2, 10))


def test_concurrent_imports_are_stamped_in_version_order(engine):
    revisions = import_concurrently(engine, import_count=8)

    assert all(earlier.change_time < later.change_time for earlier, later in pairwise(revisions))


def test_a_change_is_stamped_after_a_timestamp_that_is_ahead_of_the_clock(empty_engine):
    future_part = create_cpu("cpu-future", updatedAt="2999-01-01T00:00:00.5Z")
    catalog = create_catalog()
    catalog.parts.append(future_part)
    commit_change(empty_engine, seed_catalog, catalog)

    revision = commit_change(empty_engine, remove_parts, ["cpu-a"])

    assert revision.change_time > future_part.updated_at


def test_a_response_excludes_a_change_committed_between_its_queries(client, engine):
    pending_ids = ["cpu-a"]

    def commit_removal(*_):
        if pending_ids:
            commit_change(engine, remove_parts, [pending_ids.pop()])

    event.listen(PartRecord, "load", commit_removal)
    try:
        body = client.get("/catalog/parts").json()
    finally:
        event.remove(PartRecord, "load", commit_removal)

    assert not pending_ids
    assert (body["version"], len(body["parts"]), body["removedIds"]) == (1, 2, [])


def test_a_snapshot_session_cannot_write(engine):
    with (
        create_snapshot_sessionmaker(engine)() as session,
        pytest.raises(InternalError, match="read-only transaction"),
    ):
        remove_parts(session, ["cpu-a"])
