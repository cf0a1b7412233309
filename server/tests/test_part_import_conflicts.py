"""What import-parts does when the stored catalog has changed since its file was written."""

import pytest

from tests.database import read_committed_catalog
from tests.factories import create_cpu_json, create_motherboard_json

NO_PRICE = {"priceJpy": None, "priceDate": None}


@pytest.fixture(autouse=True)
def reprice_a_and_remove_b(run_cli, write_file, engine):
    run_cli("import-prices", write_file("id,price,date\ncpu-a,35000,2025/1/5"))
    run_cli("remove-parts", "cpu-b")


@pytest.fixture
def import_edited_copy(run_cli, write_json, engine):
    """Imports the seeded parts under a new name, and returns the catalog's names and prices."""

    def run_import(*options, **overrides):
        parts = [create_cpu_json(id_, name="Edited", **overrides) for id_ in ["cpu-a", "cpu-b"]]
        assert run_cli("import-parts", write_json(parts), *options).exit_code == 0
        return [(part.name, part.price_jpy) for part in read_committed_catalog(engine).parts]

    return run_import


def test_an_older_entry_overwrites_nothing(import_edited_copy):
    assert import_edited_copy() == [("Test CPU", 35_000)]


@pytest.mark.parametrize("overrides", [{}, NO_PRICE], ids=["older price", "no price"])
def test_an_entry_without_updated_at_keeps_a_newer_price_and_a_removal(
    import_edited_copy, overrides
):
    assert import_edited_copy(updatedAt=None, **overrides) == [("Edited", 35_000)]


def test_an_entry_without_updated_at_corrects_a_price_of_the_same_date(import_edited_copy):
    assert import_edited_copy(updatedAt=None, priceDate="2025-01-05") == [("Edited", 30_000)]


def test_a_later_entry_restores_a_part_but_keeps_a_newer_price(import_edited_copy):
    expected = [("Edited", 35_000), ("Edited", 30_000)]

    assert import_edited_copy(updatedAt="2999-01-01T00:00:00Z") == expected


def test_a_current_entry_moves_a_price_date_back(import_edited_copy, engine):
    updated_at = read_committed_catalog(engine).parts[0].updated_at.isoformat()

    assert import_edited_copy(updatedAt=updated_at) == [("Edited", 30_000)]


@pytest.mark.parametrize("updated_at", ["2025-01-01T00:00:00Z", "2999-01-01T00:00:00Z"])
def test_keep_prices_updates_only_the_specs(import_edited_copy, updated_at):
    parts = import_edited_copy("--keep", "prices", updatedAt=updated_at, priceDate="2025-01-09")

    assert parts == [("Edited", 35_000)]


def test_keep_nothing_overwrites_everything(import_edited_copy):
    assert import_edited_copy("--keep", "nothing") == [("Edited", 30_000)] * 2


def test_prints_what_it_left_alone(run_cli, write_json):
    parts = [create_cpu_json("cpu-a", updatedAt=None), create_cpu_json("cpu-b")]

    assert run_cli("import-parts", write_json(parts)).stdout.splitlines() == [
        "left alone cpu-a: it keeps ¥35,000 (2025-01-05); the file has ¥30,000 (2025-01-01)",
        "left alone cpu-b: it stays removed",
        "2 left alone; `--keep nothing` overwrites them.",
        "No changes; version 3.",
    ]


def test_a_motherboard_that_keeps_its_price_keeps_m2_slots(run_cli, write_json, engine):
    run_cli("import-parts", write_json([create_motherboard_json(m2_slot_count=2)]))
    entry = create_motherboard_json(m2_slot_count=None, name="Edited", **NO_PRICE)

    run_cli("import-parts", write_json([entry]), "--keep", "prices")

    part = read_committed_catalog(engine).parts[-1]
    assert (part.name, part.price_jpy, part.specs.m2_slots) == ("Edited", 30_000, 2)
