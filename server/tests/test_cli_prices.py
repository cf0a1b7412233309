from datetime import date

import pytest

from tests.database import read_committed_catalog
from tests.factories import create_catalog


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
    assert read_committed_catalog(engine) == create_catalog()


def test_one_bad_row_rejects_the_file(import_rows, engine):
    assert import_rows(["cpu-a,39800,2025/1/5", "cpu-b,free,2025/1/5"]).exit_code == 1
    assert read_committed_catalog(engine) == create_catalog()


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
        "  row 4: date 2999-01-01 is in the future",
        "  row 5: date 2024-12-31 is older than the catalog's price of 2025-01-01",
        "  row 6: row 5 gives cpu-b another price or date",
    ]
