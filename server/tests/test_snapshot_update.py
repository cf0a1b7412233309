import pytest

from app.catalog.part_import import import_parts
from dev.snapshot_update import load_snapshot
from tests.database import commit_change, read_committed_catalog
from tests.factories import create_cpu, create_cpu_json


@pytest.fixture
def load_parts(empty_engine, write_json):
    def load(parts, removed_ids=()):
        path = write_json({"version": 1, "removedIds": removed_ids, "parts": parts})
        commit_change(empty_engine, load_snapshot, path)
        return {part.id: part.name for part in read_committed_catalog(empty_engine).parts}

    return load


def test_applies_each_newer_snapshot(load_parts):
    load_parts([create_cpu_json("cpu-a"), create_cpu_json("cpu-b")])
    load_parts([create_cpu_json("cpu-a", name="Second"), create_cpu_json("cpu-b")])

    names = load_parts([create_cpu_json("cpu-a", name="Third")], removed_ids=["cpu-b", "cpu-c"])

    assert names == {"cpu-a": "Third"}


def test_keeps_a_developers_edit_while_the_snapshot_is_unchanged(load_parts, empty_engine):
    load_parts([create_cpu_json()])
    commit_change(empty_engine, import_parts, [create_cpu(name="Edited")])

    assert load_parts([create_cpu_json()]) == {"cpu-a": "Edited"}
