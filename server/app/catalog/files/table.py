"""Reads a table with a header row, as spreadsheets save it."""

import csv
import io
import re
import unicodedata
from collections.abc import Iterator
from contextlib import suppress
from itertools import islice
from typing import NamedTuple

from app.catalog.errors import CatalogError

DELIMITERS = ",\t;"
MAX_TITLE_ROW_COUNT = 100
MAX_ROW_COUNT = 100_000

# For each column, regular expressions of its header name in falling precedence. A name is matched
# after case folding and the removal of spaces and punctuation.
ColumnPatterns = dict[str, list[str]]


class Header(NamedTuple):
    delimiter: str
    row_number: int
    cell_count: int
    indexes_by_column: dict[str, list[int]]


class TableRow(NamedTuple):
    row_number: int
    cells: list[str]
    header: Header

    def get_cell(self, column: str) -> str:
        [index] = self.header.indexes_by_column[column]
        return self.cells[index] if index < len(self.cells) else ""

    def check_cell_count(self) -> None:
        """Raise a ValueError if the row has more cells than the header."""
        if len(self.cells) > self.header.cell_count:
            raise ValueError(
                f"it has {len(self.cells)} cells, and the header has {self.header.cell_count}; "
                f"put a value that contains {self.header.delimiter!r} in quotes"
            )


def iterate_table_rows(text: str, column_patterns: ColumnPatterns) -> Iterator[TableRow]:
    """Yield the nonempty rows below the header."""
    header = find_header(text, column_patterns)
    for row_number, cells in iterate_nonempty_rows(text, header.delimiter):
        if row_number > header.row_number + MAX_ROW_COUNT:
            raise CatalogError(f"The file has more than the limit of {MAX_ROW_COUNT:,} rows.")
        if row_number > header.row_number:
            yield TableRow(row_number, cells, header)


def iterate_nonempty_rows(
    text: str, delimiter: str, *, strict: bool = True
) -> Iterator[tuple[int, list[str]]]:
    """Yield trimmed, half-width cells with the row number that a spreadsheet shows."""
    reader = csv.reader(
        io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=strict
    )
    row_number = 0
    try:
        for row_number, raw_cells in enumerate(reader, start=1):
            cells = [unicodedata.normalize("NFKC", cell).strip() for cell in raw_cells]
            if any(cells):
                yield row_number, cells
    except csv.Error as error:
        raise CatalogError(
            f"Row {row_number + 1} is not valid CSV ({error}). Check its quotes."
        ) from error


def find_header(text: str, column_patterns: ColumnPatterns) -> Header:
    """Return the first row that names every column, under any delimiter."""
    header = max(
        iterate_header_candidates(text, column_patterns),
        key=lambda candidate: len(candidate.indexes_by_column),
        default=None,
    )
    if header is None or not header.indexes_by_column:
        raise CatalogError(f"No header row names the columns {', '.join(column_patterns)}.")

    for column in column_patterns:
        indexes = header.indexes_by_column.get(column, [])
        if len(indexes) != 1:
            amount = "more than one" if indexes else "no"
            raise CatalogError(
                f"The header in row {header.row_number} has {amount} {column} column."
            )
    return header


def iterate_header_candidates(text: str, column_patterns: ColumnPatterns) -> Iterator[Header]:
    for delimiter in DELIMITERS:
        rows = iterate_nonempty_rows(text, delimiter, strict=False)
        # Under the wrong delimiter, a valid file can fail to parse.
        with suppress(CatalogError):
            for row_number, cells in islice(rows, MAX_TITLE_ROW_COUNT + 1):
                yield Header(
                    delimiter, row_number, len(cells), match_columns(cells, column_patterns)
                )


def match_columns(cells: list[str], column_patterns: ColumnPatterns) -> dict[str, list[int]]:
    names = [re.sub(r"[\W_]", "", cell.casefold()) for cell in cells]
    indexes_by_column: dict[str, list[int]] = {}
    for column, patterns in column_patterns.items():
        for pattern in patterns:
            if indexes := [
                index for index, name in enumerate(names) if re.fullmatch(pattern, name)
            ]:
                indexes_by_column.setdefault(column, indexes)
    return indexes_by_column
