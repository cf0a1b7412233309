from datetime import date

import pytest

from app.catalog.errors import CatalogError
from app.catalog.files.price_file import parse_price_csv, read_price_file
from app.catalog.files.text import MAX_FILE_SIZE_BYTES

HEADER = "id,price,date\n"
EXPECTED_VALUES = [("cpu-a", 39_800, date(2027, 1, 5))]


def get_values(price_file):
    assert price_file.problems == []
    return [(row.part_id, row.price_jpy, row.price_date) for row in price_file.rows]


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("\ufeffid,price,date\ncpu-a,39800,2027-01-05", id="byte order mark"),
        pytest.param("id,price,date\r\ncpu-a,39800,2027-01-05\r\n", id="CRLF"),
        pytest.param("id,price,date\rcpu-a,39800,2027-01-05\r", id="CR"),
        pytest.param(" ID , Price ,DATE\ncpu-a,39800,2027-01-05", id="header case and spacing"),
        pytest.param("Part ID,priceJpy,price_date\ncpu-a,39800,2027-01-05", id="field names"),
        pytest.param("ＩＤ,価格（円）,日付\ncpu-a,39800,2027-01-05", id="Japanese header"),
        pytest.param("date,shop,price,id\n2027-01-05,A,39800,cpu-a", id="other columns"),
        pytest.param("id,price,date\n\n,,\ncpu-a,39800,2027-01-05\n ,,\n", id="empty rows"),
        pytest.param("Prices,,\n\nid,price,date\ncpu-a,39800,2027-01-05", id="title"),
        pytest.param('id,price,date\n CPU-A , "39,800", 2027-01-05', id="padded cells"),
    ],
)
def test_reads_a_spreadsheet_layout(write_file, text):
    assert get_values(read_price_file(write_file(text), "utf-8")) == EXPECTED_VALUES


@pytest.mark.parametrize(
    "price", ["39,800", "¥39800", "￥39,800", "\\39,800", "３９，８００", "39800円", "39800.00"]
)
def test_reads_a_price_notation(price):
    assert get_values(parse_price_csv(f'{HEADER}cpu-a,"{price}",2027-01-05')) == EXPECTED_VALUES


@pytest.mark.parametrize(
    "text",
    ["2027/1/5", "2027.01.05", "2027年1月5日", "２０２７／１／５", "20270105", "2027/1/5 0:00"],
)
def test_reads_a_date_notation(text):
    assert get_values(parse_price_csv(f"{HEADER}cpu-a,39800,{text}")) == EXPECTED_VALUES


def test_reads_cp932_when_named(write_file):
    path = write_file(f"価格表\n{HEADER}cpu-a,￥39800,2027/1/5", "cp932")

    assert get_values(read_price_file(path, "cp932")) == EXPECTED_VALUES


@pytest.mark.parametrize(
    ("row", "expected_cause"),
    [
        (",39800,2027/1/5", "id is empty"),
        ("cpu-a", "price '' is not a whole number"),
        ("cpu-a,39.800,2027/1/5", "price '39.800' is not a whole number"),
        ("cpu-a,39.000,2027/1/5", "price '39.000' is not a whole number"),
        ('cpu-a,"39,80",2027/1/5', "price '39,80' is not a whole number"),
        ("cpu-a,-100,2027/1/5", "price '-100' is not a whole number"),
        ("cpu-a,0,2027/1/5", "price '0' is not between 1 and 99,999,999"),
        ("cpu-a,100000000,2027/1/5", "price '100000000' is not between"),
        ("cpu-a,39800,1/5/2027", "date '1/5/2027' is not year, month and day"),
        ("cpu-a,39800,2027/2/30", "date '2027/2/30' does not exist"),
    ],
)
def test_names_the_cause_of_a_bad_row(row, expected_cause):
    [problem] = parse_price_csv(HEADER + row).problems

    assert problem.cause.startswith(expected_cause)


def test_rejects_a_price_that_an_unquoted_comma_splits():
    [problem] = parse_price_csv("id,date,price\ncpu-a,2027/1/5,39,800").problems

    assert problem.cause == "price 39,800 is split over two cells; put it in quotes"


def test_numbers_rows_as_a_spreadsheet_does():
    [problem] = parse_price_csv(f'"Two-line\ntitle"\n\n{HEADER}cpu-a,free,2027/1/5').problems

    assert problem.row_number == 4


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("", "No header row"),
        ("id,price\ncpu-a,39800", "No header row names the columns id, price and date"),
        ("id;price;date\ncpu-a;39800;2027/1/5", "save it as comma-separated CSV"),
        ("id\tprice\tdate\ncpu-a\t39800\t2027/1/5", "save it as comma-separated CSV"),
        ("id,price,Price,date\ncpu-a,1,2,2027/1/5", "more than one price column"),
        (HEADER, "no rows below its header"),
        (f'{HEADER}cpu-a,"39800,2027/1/5\ncpu-b,1,2027/1/5', "Row 2 is not valid CSV"),
    ],
)
def test_names_the_cause_of_an_unreadable_file(text, expected_message):
    with pytest.raises(CatalogError, match=expected_message):
        parse_price_csv(text)


def test_suggests_cp932_for_undecodable_bytes(write_file):
    with pytest.raises(CatalogError, match="--encoding cp932"):
        read_price_file(write_file("価格表", "cp932"), "utf-8")


def test_rejects_an_unknown_encoding(write_file):
    with pytest.raises(CatalogError, match="Unknown encoding 'excel'"):
        read_price_file(write_file(HEADER), "excel")


def test_rejects_a_file_over_the_size_limit(write_file):
    with pytest.raises(CatalogError, match="limit of 20 MB"):
        read_price_file(write_file(" " * (MAX_FILE_SIZE_BYTES + 1)), "utf-8")
