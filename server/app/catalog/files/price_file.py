from dataclasses import dataclass, field
from datetime import date
from pathlib import Path
from typing import NamedTuple

from app.catalog.errors import CatalogError
from app.catalog.files.price_cells import parse_date, parse_part_id, parse_price
from app.catalog.files.table import ColumnNames, iterate_table_rows
from app.catalog.files.text import read_text

COLUMN_NAMES: ColumnNames = {
    "id": [{"id", "partid"}, {"商品id"}],
    "price": [
        {"税込価格", "税込価格円", "価格税込", "価格税込円", "価格円税込", "税込"},
        {"price", "pricejpy", "priceyen", "価格", "価格円"},
    ],
    "date": [{"date", "pricedate", "日付"}, {"更新日"}],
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
    table_rows = list(iterate_table_rows(text, COLUMN_NAMES))
    if not table_rows:
        raise CatalogError("The file has no rows below its header.")

    price_file = PriceFile()
    for row in table_rows:
        try:
            cells = row.get_cells_by_column()
            if not cells["id"].startswith(COMMENT_PREFIX):
                price_file.rows.append(parse_row(row.row_number, cells))
        except ValueError as error:
            price_file.problems.append(RowProblem(row.row_number, str(error)))
    return price_file


def parse_row(row_number: int, cells: dict[str, str]) -> PriceRow:
    return PriceRow(
        row_number=row_number,
        part_id=parse_part_id(cells["id"]),
        price_jpy=parse_price(cells["price"]),
        price_date=parse_date(cells["date"]),
    )
