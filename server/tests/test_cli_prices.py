from datetime import date

import pytest

from tests.database import read_committed_catalog
from tests.factories import create_catalog, create_cpu_json, create_motherboard_json


@pytest.fixture
def import_rows(run_cli, write_file, engine):
    def run_import(rows, *options, encoding="utf-8"):
        path = write_file("\n".join(["id,price,date", *rows]), encoding)
        return run_cli("import-prices", path, "--encoding", encoding, *options)

    return run_import


def test_saves_the_price_and_its_date(import_rows, engine):
    import_rows(["cpu-a,39800,2025/1/5"])

    part = read_committed_catalog(engine).parts[0]
    assert (part.price_jpy, part.price_date) == (39_800, date(2025, 1, 5))


def test_prints_each_change(import_rows):
    assert import_rows(["cpu-a,39800,2025/1/5"]).stdout.splitlines() == [
        "updated cpu-a: ¥30,000 (2025-01-01) -> ¥39,800 (2025-01-05)",
        "1 updated; version 1 -> 2.",
    ]


def test_passes_the_encoding_option(import_rows):
    assert "-> ¥39,800" in import_rows(["cpu-a,39800円,2025/1/5"], encoding="cp932").stdout


def test_the_current_price_and_date_keep_the_version(import_rows):
    assert import_rows(["cpu-a,30000,2025/1/1"]).stdout == "No changes; version 1.\n"


def test_the_current_price_on_a_later_date_is_a_change(import_rows):
    assert "1 updated" in import_rows(["cpu-a,30000,2025/1/5"]).stdout


def test_counts_identical_rows_once(import_rows):
    assert "1 updated" in import_rows(["cpu-a,39800,2025/1/5"] * 2).stdout


def test_dry_run_changes_nothing(import_rows, engine):
    assert import_rows(["cpu-a,39800,2025/1/5"], "--dry-run").exit_code == 0
    assert read_committed_catalog(engine).parts == create_catalog().parts


def test_one_bad_row_rejects_the_file(import_rows, engine):
    assert import_rows(["cpu-a,39800,2025/1/5", "cpu-b,free,2025/1/5"]).exit_code == 1
    assert read_committed_catalog(engine).parts == create_catalog().parts


def test_lists_every_bad_row_with_its_cause(import_rows):
    rows = [
        "cpu-unknown,39800,2025/1/5",
        "cpu-a,39800,2025/2/30",
        "cpu-a,39800,2999/1/1",
        "cpu-b,39800,2024/12/31",
        "cpu-b,41000,2025/1/5",
    ]

    assert import_rows(rows).stderr.splitlines()[1:] == [
        "  row 2: no part in the catalog has the id 'cpu-unknown'",
        "  row 3: date '2025/2/30' does not exist",
        "  row 4: cpu-a: date 2999-01-01 is in the future",
        "  row 5: cpu-b: date 2024-12-31 is older than the catalog's price of 2025-01-01",
        "  row 6: row 5 gives cpu-b another price or date",
    ]


@pytest.mark.parametrize(
    ("price", "expected_exit_code"), [(14_999, 1), (15_000, 0), (60_000, 0), (60_001, 1)]
)
def test_refuses_a_price_below_half_or_above_twice(import_rows, price, expected_exit_code):
    assert import_rows([f"cpu-a,{price},2025/1/5"]).exit_code == expected_exit_code


def test_allow_jumps_accepts_a_jump(import_rows):
    assert "-> ¥90,000" in import_rows(["cpu-a,90000,2025/1/5"], "--allow-jumps").stdout


@pytest.mark.parametrize(
    ("row", "expected_text"),
    [
        ("cpu-c,26632,2025/1/5", "updated cpu-c: no price -> ¥26,632"),
        ("cpu-c,26,2025/1/5", "¥26 is an unlikely first price"),
        ("cpu-c,20250105,2025/1/5", "¥20,250,105 is an unlikely first price"),
        ("cpu-c,26632,0027/1/5", "date 0027-01-05 is before the year 2000"),
        ("motherboard-a,26632,2025/1/5", "a motherboard with a price needs specs.m2Slots"),
    ],
)
def test_checks_a_first_price(import_rows, run_cli, write_json, row, expected_text):
    no_price = {"priceJpy": None, "priceDate": None}
    parts = [create_cpu_json("cpu-c", **no_price), create_motherboard_json(None, **no_price)]
    run_cli("import-parts", write_json(parts))

    assert expected_text in import_rows([row]).output
