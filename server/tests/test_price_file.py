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
        pytest.param("id\tprice\tdate\ncpu-a\t39,800\t2027-01-05", id="tabs"),
        pytest.param('"id";"price";"date"\ncpu-a;39,800;2027-01-05', id="semicolons"),
        pytest.param("商品ID,税込価格,更新日\ncpu-a,39800,2027-01-05", id="shop header"),
        pytest.param("id,Price (yen),date\ncpu-a,39800,2027-01-05", id="unit in the header"),
        pytest.param("id,price,date\n# cpu-b,,\ncpu-a,39800,2027-01-05", id="comment"),
        pytest.param("id,price,date\n# A, B, C, D\ncpu-a,39800,2027-01-05", id="long comment"),
    ],
)
def test_reads_a_spreadsheet_layout(write_file, text):
    assert get_values(read_price_file(write_file(text), "utf-8")) == EXPECTED_VALUES


@pytest.mark.parametrize(
    "column_name",
    ["税込価格", "価格(税込)", "税込み価格", "販売価格（円・税込み）", "税込", "Price (tax incl.)"],
)
def test_prefers_the_tax_included_column(column_name):
    text = f"id,価格,{column_name},日付\ncpu-a,36182,39800,2027-01-05"

    assert get_values(parse_price_csv(text)) == EXPECTED_VALUES


@pytest.mark.parametrize("column_name", ["送料(税込)", "希望小売価格(税込)"])
def test_ignores_another_tax_included_amount(column_name):
    text = f"id,価格,{column_name},日付\ncpu-a,39800,50000,2027-01-05"

    assert get_values(parse_price_csv(text)) == EXPECTED_VALUES


@pytest.mark.parametrize(
    "price",
    [
        "39,800",
        "¥39800",
        "￥39,800",
        "\\39,800",
        "３９，８００",
        "39800円",
        "39800.00",
        "39,800円(税込)",
        "税込39,800円",
        "¥39,800-",
    ],
)
def test_reads_a_price_notation(price):
    assert get_values(parse_price_csv(f'{HEADER}cpu-a,"{price}",2027-01-05')) == EXPECTED_VALUES


@pytest.mark.parametrize(
    "text",
    ["2027/1/5", "2027.01.05", "2027年1月5日", "２０２７／１／５", "20270105", "2027/1/5 0:00"],
)
def test_reads_a_date_notation(text):
    assert get_values(parse_price_csv(f"{HEADER}cpu-a,39800,{text}")) == EXPECTED_VALUES


@pytest.mark.parametrize("encoding", ["cp932", "utf-16"])
def test_reads_a_named_encoding(write_file, encoding):
    path = write_file(f"価格表\n{HEADER}cpu-a,￥39800,2027/1/5", encoding)

    assert get_values(read_price_file(path, encoding)) == EXPECTED_VALUES


@pytest.mark.parametrize(
    ("row", "expected_cause"),
    [
        (",39800,2027/1/5", "id is empty"),
        ("cpu-a", "price '' is not a whole number"),
        ("cpu-a,39.800,2027/1/5", "price '39.800' is not a whole number"),
        ("cpu-a,39.000,2027/1/5", "price '39.000' is not a whole number"),
        ('cpu-a,"39,80",2027/1/5', "price '39,80' is not a whole number"),
        ("cpu-a,39800円(税抜),2027/1/5", "price '39800円(税抜)' is not a whole number"),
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


@pytest.mark.parametrize("price", ["39,800", "26,632円(税込)"])
def test_rejects_a_price_that_an_unquoted_comma_splits(price):
    [problem] = parse_price_csv(f"id,date,price\ncpu-a,2027/1/5,{price}").problems

    assert problem.cause.startswith("it has 4 cells, and the header has 3")


def test_reads_a_small_price_beside_a_stock_column():
    [row] = parse_price_csv("id,date,price,stock\ncpu-a,2027/1/5,980,120").rows

    assert row.price_jpy == 980


def test_numbers_rows_as_a_spreadsheet_does():
    [problem] = parse_price_csv(f'"Two-line\ntitle"\n\n{HEADER}cpu-a,free,2027/1/5').problems

    assert problem.row_number == 4


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("", "No header row"),
        ("id,price\ncpu-a,39800", "The header in row 1 has no date column"),
        ("id;税抜価格;date\ncpu-a;39800;2027/1/5", "has no price column"),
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
    with pytest.raises(CatalogError, match="limit of 64 MB"):
        read_price_file(write_file(" " * (MAX_FILE_SIZE_BYTES + 1)), "utf-8")
