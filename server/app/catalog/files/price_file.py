from dataclasses import dataclass, field
from datetime import date
from pathlib import Path
from typing import NamedTuple

from app.catalog.errors import CatalogError
from app.catalog.files.price_cells import parse_date, parse_part_id, parse_price
from app.catalog.files.table import ColumnPatterns, TableRow, iterate_table_rows
from app.catalog.files.text import read_text

PRICE_NAME = "(price|(販売)?価格)"
CURRENCY = "(jpy|yen|円)?"
TAX_INCLUDED = "(税込み?|taxincl(uded)?|incl(uding)?tax|withtax)"
COLUMN_PATTERNS: ColumnPatterns = {
    "id": ["id|partid", "商品id"],
    "price": [
        f"({TAX_INCLUDED}{PRICE_NAME}?|{PRICE_NAME}{CURRENCY}{TAX_INCLUDED}){CURRENCY}",
        f"(price|価格){CURRENCY}",
    ],
    "date": ["date|pricedate|日付", "更新日"],
}
# With its space, it differs from a failed lookup in a spreadsheet: #N/A.
COMMENT_PREFIX = "# "
DECODING_ADVICE = (
    'Save it as "CSV UTF-8", or name its encoding: --encoding cp932 for Japanese Excel\'s default, '
    '--encoding utf-16 for its "Unicode Text".'
)


class PriceRow(NamedTuple):
    row_number: int
    part_id: str
    price_jpy: int
    price_date: date


class RowProblem(NamedTuple):
    row_number: int
    cause: str

    def __str__(self) -> str:
        return f"row {self.row_number}: {self.cause}"


@dataclass
class PriceFile:
    rows: list[PriceRow] = field(default_factory=list)
    problems: list[RowProblem] = field(default_factory=list)


def read_price_file(path: Path, encoding: str) -> PriceFile:
    return parse_price_csv(read_text(path, encoding, DECODING_ADVICE))


def parse_price_csv(text: str) -> PriceFile:
    table_rows = list(iterate_table_rows(text, COLUMN_PATTERNS))
    if not table_rows:
        raise CatalogError("The file has no rows below its header.")

    price_file = PriceFile()
    for row in table_rows:
        if row.get_cell("id").startswith(COMMENT_PREFIX):
            continue
        try:
            price_file.rows.append(parse_row(row))
        except ValueError as error:
            price_file.problems.append(RowProblem(row.row_number, str(error)))
    return price_file


def parse_row(row: TableRow) -> PriceRow:
    row.check_cell_count()
    return PriceRow(
        row_number=row.row_number,
        part_id=parse_part_id(row.get_cell("id")),
        price_jpy=parse_price(row.get_cell("price")),
        price_date=parse_date(row.get_cell("date")),
    )
