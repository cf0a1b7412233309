import json
import os
from unittest.mock import ANY

import pytest

from app.catalog.revision import compute_revision_id
from app.catalog.schemas import part_adapter
from app.config import SNAPSHOT_PATH
from tests.database import read_committed_catalog
from tests.factories import SEED_TIME, create_catalog, create_cpu_json

SNAPSHOT = {"version": 7, "removedIds": ["cpu-old"], "parts": [create_cpu_json("cpu-c")]}


def export_snapshot(run_cli, output_directory):
    path = output_directory / "catalog.json"
    run_cli("export-snapshot", path)
    return path.read_bytes()


@pytest.fixture(scope="module")
def bundled_snapshot():
    return json.loads(SNAPSHOT_PATH.read_bytes())


def test_the_bundled_snapshot_is_an_unedited_export(bundled_snapshot):
    parts = map(part_adapter.validate_python, bundled_snapshot["parts"])

    revision_id = compute_revision_id(
        bundled_snapshot["version"], bundled_snapshot["removedIds"], parts
    )

    assert revision_id == bundled_snapshot["revision"]


def test_seed_then_export_reproduces_bundled_parts(run_cli, write_json, bundled_snapshot, tmp_path):
    parts = bundled_snapshot["parts"][::50]
    run_cli("seed", write_json(bundled_snapshot | {"parts": parts}))

    assert json.loads(export_snapshot(run_cli, tmp_path))["parts"] == parts


def test_seed_keeps_the_version_timestamps_and_removed_ids(run_cli, write_json, tmp_path):
    run_cli("seed", write_json(SNAPSHOT))

    assert json.loads(export_snapshot(run_cli, tmp_path)) == SNAPSHOT | {
        "revision": ANY,
        "isFull": True,
    }


def test_seeded_removals_reach_a_client_that_holds_the_newest_part(run_cli, write_json, client):
    run_cli("seed", write_json(SNAPSHOT))

    response = client.get("/catalog/parts", params={"updatedAfter": SEED_TIME})

    assert response.json()["removedIds"] == ["cpu-old"]


def test_seed_refuses_a_database_that_holds_a_catalog(run_cli, write_json, engine):
    result = run_cli("seed", write_json(SNAPSHOT))

    assert "already holds a catalog" in result.stderr
    assert read_committed_catalog(engine).parts == create_catalog().parts


def test_seed_refuses_a_price_date_in_the_year_27(run_cli, write_json):
    path = write_json(SNAPSHOT | {"parts": [create_cpu_json(priceDate="0027-01-05")]})

    assert "date 0027-01-05 is before the year 2000" in run_cli("seed", path).stderr


def test_seed_dry_run_leaves_the_database_empty(run_cli, write_json):
    run_cli("seed", write_json(SNAPSHOT), "--dry-run")

    assert run_cli("seed", write_json(SNAPSHOT)).stdout == "1 added; version 7.\n"


def test_export_of_an_empty_database_keeps_the_existing_file(run_cli, write_file):
    path = write_file("existing")

    result = run_cli("export-snapshot", path)

    assert (result.exit_code, path.read_text()) == (1, "existing")


def test_export_reports_a_missing_output_directory(run_cli, engine, tmp_path):
    result = run_cli("export-snapshot", tmp_path / "missing" / "catalog.json")

    assert "No such file or directory" in result.stderr


def test_export_refuses_to_replace_a_special_file(run_cli, engine, tmp_path):
    os.mkfifo(tmp_path / "pipe")

    assert "is not a regular file" in run_cli("export-snapshot", tmp_path / "pipe").stderr


@pytest.mark.parametrize(
    "snapshot",
    [
        pytest.param(SNAPSHOT, id="higher version"),
        pytest.param({"version": 1, "parts": [{"updatedAt": "2025-02-01T00:00:00Z"}]}, id="later"),
    ],
)
def test_export_keeps_a_newer_file(run_cli, write_json, engine, snapshot):
    path = write_json(snapshot)

    assert "is newer than the database" in run_cli("export-snapshot", path).stderr
    assert json.loads(path.read_text()) == snapshot


def test_export_with_force_overwrites_a_newer_file(run_cli, write_json, engine):
    assert run_cli("export-snapshot", write_json(SNAPSHOT), "--force").exit_code == 0


def test_export_overwrites_its_own_file_after_the_newest_part_was_removed(
    run_cli, write_json, engine, tmp_path
):
    run_cli("import-parts", write_json([create_cpu_json("cpu-c")]))
    export_snapshot(run_cli, tmp_path)
    run_cli("remove-parts", "cpu-c")

    assert json.loads(export_snapshot(run_cli, tmp_path))["version"] == 3
