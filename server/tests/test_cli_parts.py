from datetime import datetime

import pytest

from tests.database import read_committed_catalog
from tests.factories import SEED_TIME, create_catalog, create_cpu_json

pytestmark = pytest.mark.usefixtures("engine")


def test_import_prints_each_change(run_cli, write_json):
    parts = [create_cpu_json("cpu-a", specs={"tdpW": 105}), create_cpu_json("cpu-c")]

    assert run_cli("import-parts", write_json(parts)).stdout.splitlines() == [
        "updated cpu-a: specs.tdpW 65 -> 105",
        "added cpu-c: Maker Test CPU",
        "1 added, 1 updated; version 1 -> 2.",
    ]


def test_import_appends_a_new_part(run_cli, write_json, engine):
    run_cli("import-parts", write_json([create_cpu_json("cpu-0")]))

    assert [part.id for part in read_committed_catalog(engine).parts] == ["cpu-a", "cpu-b", "cpu-0"]


def test_import_stamps_a_changed_part_with_the_servers_time(run_cli, write_json, engine):
    run_cli("import-parts", write_json([create_cpu_json(name="Renamed", updatedAt=SEED_TIME)]))

    assert read_committed_catalog(engine).parts[0].updated_at > datetime.fromisoformat(SEED_TIME)


def test_import_of_an_identical_part_changes_nothing(run_cli, write_json, engine):
    result = run_cli("import-parts", write_json([create_cpu_json()]))

    assert result.stdout == "No changes; version 1.\n"
    assert read_committed_catalog(engine).parts == create_catalog().parts


@pytest.mark.parametrize(
    "overrides",
    [
        {"priceJpy": -1},
        {"priceDate": "2999-01-01"},
        {"priceDate": "0027-01-01"},
        {"amazonUrl": "https://example.com/" + "あ" * 300},
    ],
)
def test_import_with_one_invalid_part_changes_nothing(run_cli, write_json, engine, overrides):
    parts = [create_cpu_json("cpu-c"), create_cpu_json("cpu-d", **overrides)]

    assert run_cli("import-parts", write_json(parts)).exit_code == 1
    assert read_committed_catalog(engine).parts == create_catalog().parts


def test_import_dry_run_changes_nothing(run_cli, write_json, engine):
    result = run_cli("import-parts", write_json([create_cpu_json("cpu-c")]), "--dry-run")

    assert result.stdout.endswith("Dry run, nothing saved: 1 added; version 1 -> 2.\n")
    assert read_committed_catalog(engine).parts == create_catalog().parts


def test_import_with_keep_nothing_restores_a_removed_part(run_cli, write_json, engine):
    run_cli("remove-parts", "cpu-b")

    run_cli("import-parts", write_json([create_cpu_json("cpu-b")]), "--keep", "nothing")

    catalog = read_committed_catalog(engine)
    assert ([part.id for part in catalog.parts], catalog.removed_ids) == (["cpu-a", "cpu-b"], [])


def test_import_keeps_the_stored_value_of_an_omitted_field(run_cli, write_json):
    part = create_cpu_json()
    del part["isCrossChecked"], part["specs"]["multiCoreScore"]

    assert run_cli("import-parts", write_json([part])).stdout == "No changes; version 1.\n"


def test_import_clears_a_spec_that_is_null(run_cli, write_json):
    path = write_json([create_cpu_json(specs={"multiCoreScore": None})])

    assert "specs.multiCoreScore 40 -> null" in run_cli("import-parts", path).stdout


@pytest.mark.parametrize("socket", ["AM 5", "am5", "AM-5", "ＡＭ５"])
def test_import_refuses_another_spelling_of_a_socket(run_cli, write_json, socket):
    path = write_json([create_cpu_json("cpu-c", specs={"socket": socket})])

    assert f"socket {socket!r} is 'AM5' in other parts" in run_cli("import-parts", path).stderr


@pytest.mark.parametrize("socket", ["AM6", "AM5+"])
def test_import_accepts_a_new_socket(run_cli, write_json, socket):
    path = write_json([create_cpu_json("cpu-c", specs={"socket": socket})])

    assert run_cli("import-parts", path).exit_code == 0


def test_import_can_respell_a_label_in_every_part(run_cli, write_json):
    specs = {"generation": "RYZEN 7000"}
    parts = [create_cpu_json(part_id, specs=specs) for part_id in ["cpu-a", "cpu-b"]]

    assert run_cli("import-parts", write_json(parts)).exit_code == 0


def test_import_refuses_to_grow_the_catalog_past_its_limit(run_cli, write_json, monkeypatch):
    monkeypatch.setattr("app.catalog.part_import.MAX_PART_COUNT", 2)

    assert (
        "limit is 2 parts" in run_cli("import-parts", write_json([create_cpu_json("cpu-c")])).stderr
    )


def test_remove_replaces_a_part_with_a_tombstone(run_cli, engine):
    run_cli("remove-parts", "cpu-a")

    catalog = read_committed_catalog(engine)
    assert ([part.id for part in catalog.parts], catalog.removed_ids) == (["cpu-b"], ["cpu-a"])


def test_remove_counts_a_repeated_id_once(run_cli):
    assert run_cli("remove-parts", "cpu-a", "cpu-a").stdout.splitlines() == [
        "removed cpu-a: Maker Test CPU",
        "1 removed; version 1 -> 2.",
    ]


def test_remove_of_a_removed_part_keeps_the_version(run_cli):
    run_cli("remove-parts", "cpu-a")

    assert run_cli("remove-parts", "cpu-a").stdout == "No changes; version 2.\n"


def test_remove_with_one_unknown_id_changes_nothing(run_cli, engine):
    result = run_cli("remove-parts", "cpu-a", "cpu-unknown")

    assert "No part has these ids:\n  cpu-unknown" in result.stderr
    assert read_committed_catalog(engine).parts == create_catalog().parts


def test_remove_dry_run_changes_nothing(run_cli, engine):
    assert run_cli("remove-parts", "cpu-a", "--dry-run").exit_code == 0
    assert read_committed_catalog(engine).parts == create_catalog().parts
