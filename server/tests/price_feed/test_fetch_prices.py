import csv

import pytest

from app.catalog.part_import import import_parts
from app.price_feed.fetch import get_today
from dev.yahoo_stand_in import create_hit
from tests.database import commit_change, read_committed_catalog
from tests.factories import create_catalog, create_cpu, create_unpriced_cpu
from tests.price_feed.constants import CLIENT_ID, JAN_A, JAN_B, JAN_C

HEADER = "id,price,date,seller,title,note\r\n"


def read_rows(path):
    with path.open(encoding="utf-8-sig", newline="") as file:
        return list(csv.DictReader(file))


def get_queried_codes(yahoo):
    return [query["jan_code"] for query in yahoo.queries]


@pytest.fixture
def publish_prices(fetch_prices, run_cli, price_path, engine):
    """Runs both steps, and returns each part's price and price date."""

    def run_both_steps(**options):
        assert fetch_prices(**options).exit_code == 0
        assert run_cli("import-prices", price_path).exit_code == 0
        parts = read_committed_catalog(engine).parts
        return {part.id: (part.price_jpy, str(part.price_date)) for part in parts}

    return run_both_steps


def test_sends_the_documented_query(fetch_prices, yahoo):
    fetch_prices("cpu-a")

    assert yahoo.queries == [
        {
            "appid": CLIENT_ID,
            "jan_code": JAN_A,
            "condition": "new",
            "in_stock": "true",
            "sort": "+price",
            "results": "50",
            "start": "1",
        }
    ]


def test_writes_the_lowest_eligible_listing_of_all_jan_codes(fetch_prices, yahoo, price_path):
    yahoo.hits = [
        create_hit(JAN_A, 25_000, "unknown-shop"),
        create_hit(JAN_A, 31_000),
        create_hit(JAN_C, 29_000, "tsukumo-y", name="国内正規品, BOX"),
    ]

    fetch_prices(jan_rows=[f"cpu-a,{JAN_A}", f"cpu-a,{JAN_C}"])

    [row] = read_rows(price_path)
    assert [*row.values()] == [
        "cpu-a",
        "29000",
        str(get_today()),
        "tsukumo-y",
        "国内正規品, BOX",
        "",
    ]


def test_reads_further_pages_until_one_has_an_eligible_listing(fetch_prices, yahoo):
    yahoo.hits = [create_hit(JAN_A, 25_000, "unknown-shop")] * 50 + [create_hit(JAN_A)] * 60

    result = fetch_prices("cpu-a")

    assert [query["start"] for query in yahoo.queries] == ["1", "51"]
    assert result.stderr == "[1/1] cpu-a: ¥31,000 at joshin\n"


def test_changes_nothing_in_the_catalog(fetch_prices, yahoo, engine):
    yahoo.hits = [create_hit(JAN_A)]

    fetch_prices()

    assert read_committed_catalog(engine).parts == create_catalog().parts


def test_looks_up_the_oldest_price_first_and_unpriced_parts_last(fetch_prices, yahoo, engine):
    parts = [create_unpriced_cpu("cpu-0"), create_cpu("cpu-a", priceDate="2025-01-05")]
    commit_change(engine, import_parts, parts)

    fetch_prices(jan_rows=[f"cpu-0,{JAN_C}", f"cpu-a,{JAN_A}", f"cpu-b,{JAN_B}"])

    assert get_queried_codes(yahoo) == [JAN_B, JAN_A, JAN_C]


def test_a_confirmed_price_gets_the_new_date(publish_prices, yahoo):
    yahoo.hits = [create_hit(JAN_A, 30_000)]

    assert publish_prices()["cpu-a"] == (30_000, str(get_today()))


def test_a_part_without_a_listing_keeps_its_price_and_date(publish_prices):
    assert publish_prices()["cpu-a"] == (30_000, "2025-01-01")


def test_an_unpriced_part_gets_its_first_price(publish_prices, yahoo, engine):
    commit_change(engine, import_parts, [create_unpriced_cpu("cpu-c")])
    yahoo.hits = [create_hit(JAN_C, 12_000)]

    assert publish_prices(jan_rows=[f"cpu-c,{JAN_C}"])["cpu-c"][0] == 12_000


def test_a_jump_does_not_block_the_other_prices(publish_prices, yahoo):
    yahoo.hits = [create_hit(JAN_A, 90_000), create_hit(JAN_B, 28_000)]

    assert [price for price, _ in publish_prices().values()] == [30_000, 28_000]


def test_lists_a_jump_and_the_totals(fetch_prices, yahoo):
    yahoo.hits = [create_hit(JAN_A, 90_000)]

    assert fetch_prices().stdout.splitlines() == [
        "left out cpu-a: ¥90,000 is above twice the stored ¥30,000; --allow-jumps accepts it",
        "0 priced, 1 left out, 1 without a listing, 0 failed, 0 already in the file.",
    ]


@pytest.mark.parametrize("title", ["=1+1", "+1", "-1", "@SUM(A1)", "＝1", "\t\n=1"])
def test_a_title_stays_text_in_a_spreadsheet(fetch_prices, yahoo, price_path, title):
    yahoo.hits = [create_hit(JAN_A, name=title)]

    fetch_prices("cpu-a")

    assert read_rows(price_path)[0]["title"] == f"'{title.strip()}"


@pytest.mark.parametrize("hits", [[], [create_hit(JAN_A)]], ids=["no listing", "priced"])
def test_resumes_after_the_parts_in_its_file(fetch_prices, yahoo, price_path, hits):
    yahoo.hits = hits
    yahoo.failures = [None, 403]
    fetch_prices()

    fetch_prices()

    assert get_queried_codes(yahoo) == [JAN_A, JAN_B, JAN_B]
    assert len(read_rows(price_path)) == 2


@pytest.mark.parametrize(
    "row",
    [
        pytest.param("cpu-a,29000,2025-01-05,joshin,BOX,\r\n", id="an earlier day"),
        pytest.param('cpu-a,29000,{today},joshin,"BO', id="cut short"),
    ],
)
def test_replaces_an_unusable_row(fetch_prices, yahoo, price_path, row):
    price_path.write_text(HEADER + row.format(today=get_today()), newline="")
    yahoo.hits = [create_hit(JAN_A, 31_000)]

    fetch_prices("cpu-a")

    assert [row["price"] for row in read_rows(price_path)] == ["31000"]


def test_refuses_to_overwrite_another_file(fetch_prices, price_path):
    price_path.write_text("id,price,date\n")

    assert "cannot be resumed" in fetch_prices().stderr
    assert price_path.read_text() == "id,price,date\n"


def test_names_each_id_that_it_cannot_look_up(fetch_prices):
    assert fetch_prices("cpu-b", "cpu-x", jan_rows=[f"cpu-a,{JAN_A}"]).stderr.splitlines()[1:] == [
        "  cpu-b is not in the JAN table",
        "  cpu-x is not in the catalog",
    ]


def test_names_an_unknown_id_of_the_jan_table(fetch_prices):
    assert "Skipping cpu-x of the JAN table" in fetch_prices(jan_rows=[f"cpu-x,{JAN_A}"]).stderr
