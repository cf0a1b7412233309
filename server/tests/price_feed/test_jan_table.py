import pytest

from app.catalog.errors import CatalogError
from app.config import JAN_TABLE_PATH
from app.price_feed.jan_table import read_jan_table
from tests.price_feed.constants import JAN_A, JAN_C


def test_reads_the_shipped_table():
    assert read_jan_table(JAN_TABLE_PATH)


def test_restores_a_leading_zero_that_a_spreadsheet_dropped(write_file):
    assert read_jan_table(write_file(f"id,jan\ncpu-a,{int(JAN_C)}")) == {"cpu-a": [JAN_C]}


@pytest.mark.parametrize(
    ("row", "expected_message"),
    [
        ("cpu-b,2.00E+12", "row 3: JAN '2.00E.12' is not 13 digits"),
        ("cpu-b,2000000000016", "row 3: JAN 2000000000016 has a wrong check digit"),
        (f"cpu-b,{JAN_A}", "already belongs to cpu-a"),
    ],
)
def test_names_the_cause_of_a_bad_row(write_file, row, expected_message):
    with pytest.raises(CatalogError, match=expected_message):
        read_jan_table(write_file(f"id,jan\ncpu-a,{JAN_A}\n{row}"))
