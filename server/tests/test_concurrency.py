import time
from concurrent.futures import ThreadPoolExecutor
from itertools import pairwise

import pytest
from sqlalchemy import event
from sqlalchemy.exc import InternalError
from sqlalchemy.orm import Session

from app.catalog.models import PartRecord
from app.catalog.part_import import import_parts
from app.catalog.service import remove_parts, seed_catalog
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


def test_a_change_that_waits_for_the_lock_says_so(engine, caplog):
    with ThreadPoolExecutor(1) as executor, Session(engine) as first_session:
        remove_parts(first_session, ["cpu-a"])
        assert caplog.messages == []

        executor.submit(commit_change, engine, remove_parts, ["cpu-b"])
        deadline = time.monotonic() + 10
        while not caplog.messages and time.monotonic() < deadline:
            time.sleep(0.01)

    assert caplog.messages == ["Waiting for another command to finish changing the catalog..."]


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
