"""Reads a CSV file of prices as spreadsheets save it."""

import csv
import io
import re
from collections.abc import Iterator
from dataclasses import dataclass, field
from datetime import date
from pathlib import Path
from typing import NamedTuple

from app.catalog.errors import CatalogError
from app.catalog.files.price_cells import normalize_cell, parse_date, parse_part_id, parse_price
from app.catalog.files.text import read_text

# Header names after case folding and the removal of spaces and punctuation.
HEADER_NAMES = {
    "id": {"id", "partid"},
    "price": {"price", "pricejpy", "価格", "価格円"},
    "date": {"date", "pricedate", "日付"},
}
DECODING_ADVICE = (
    'Save it as "CSV UTF-8", or name its encoding: --encoding cp932 for Japanese Excel\'s default.'
)


class PriceRow(NamedTuple):
    row_number: int
    part_id: str
    price_jpy: int
    price_date: date


class RowProblem(NamedTuple):
    row_number: int
    cause: str


@dataclass
class PriceFile:
    rows: list[PriceRow] = field(default_factory=list)
    problems: list[RowProblem] = field(default_factory=list)


def read_price_file(path: Path, encoding: str) -> PriceFile:
    return parse_price_csv(read_text(path, encoding, DECODING_ADVICE))


def parse_price_csv(text: str) -> PriceFile:
    rows = iterate_nonempty_rows(text)
    column_indexes = read_header(rows)

    price_file = PriceFile()
    for row_number, cells in rows:
        try:
            price_file.rows.append(parse_row(row_number, cells, column_indexes))
        except ValueError as error:
            price_file.problems.append(RowProblem(row_number, str(error)))
    if not price_file.rows and not price_file.problems:
        raise CatalogError("The file has no rows below its header.")
    return price_file


def iterate_nonempty_rows(text: str) -> Iterator[tuple[int, list[str]]]:
    """Yield normalized cells with the row number that a spreadsheet shows."""
    reader = csv.reader(io.StringIO(text, newline=""), skipinitialspace=True, strict=True)
    row_number = 0
    try:
        for row_number, raw_cells in enumerate(reader, start=1):
            cells = [normalize_cell(cell) for cell in raw_cells]
            if any(cells):
                yield row_number, cells
    except csv.Error as error:
        raise CatalogError(
            f"Row {row_number + 1} is not valid CSV ({error}). "
            "Check its quotes, and that commas separate the columns."
        ) from error


def read_header(rows: Iterator[tuple[int, list[str]]]) -> dict[str, int]:
    """Consume `rows` up to and including the header, and return the index of each column."""
    for row_number, cells in rows:
        names = [re.sub(r"[\W_]", "", cell.casefold()) for cell in cells]
        matching_indexes = {
            column: [index for index, name in enumerate(names) if name in accepted_names]
            for column, accepted_names in HEADER_NAMES.items()
        }
        if not all(matching_indexes.values()):
            continue
        for column, indexes in matching_indexes.items():
            if len(indexes) > 1:
                raise CatalogError(f"Row {row_number} has more than one {column} column. Keep one.")
        return {column: indexes[0] for column, indexes in matching_indexes.items()}

    raise CatalogError(
        "No header row names the columns id, price and date. If the file separates its columns "
        "with semicolons or tabs, save it as comma-separated CSV."
    )


def parse_row(row_number: int, cells: list[str], column_indexes: dict[str, int]) -> PriceRow:
    def get_cell(index: int) -> str:
        return cells[index] if index < len(cells) else ""

    price_index = column_indexes["price"]
    return PriceRow(
        row_number=row_number,
        part_id=parse_part_id(get_cell(column_indexes["id"])),
        price_jpy=parse_price(get_cell(price_index), next_cell=get_cell(price_index + 1)),
        price_date=parse_date(get_cell(column_indexes["date"])),
    )
