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

# For each column, its header names in groups of falling precedence. Names are compared after case
# folding and the removal of spaces and punctuation.
ColumnNames = dict[str, list[set[str]]]


class Header(NamedTuple):
    delimiter: str
    row_number: int
    cell_count: int
    indexes_by_column: dict[str, list[int]]


class TableRow(NamedTuple):
    row_number: int
    cells: list[str]
    header: Header

    def get_cells_by_column(self) -> dict[str, str]:
        """Raise a ValueError if the cells do not line up with the header."""
        if len(self.cells) > self.header.cell_count:
            raise ValueError(
                f"it has {len(self.cells)} cells, and the header has {self.header.cell_count}; "
                f"put a value that contains {self.header.delimiter!r} in quotes"
            )
        return {
            column: self.cells[index] if index < len(self.cells) else ""
            for column, [index] in self.header.indexes_by_column.items()
        }


def iterate_table_rows(text: str, column_names: ColumnNames) -> Iterator[TableRow]:
    """Yield the nonempty rows below the header."""
    header = find_header(text, column_names)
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


def find_header(text: str, column_names: ColumnNames) -> Header:
    """Return the first row that names every column, under any delimiter."""
    header = max(
        iterate_header_candidates(text, column_names),
        key=lambda candidate: len(candidate.indexes_by_column),
        default=None,
    )
    if header is None or not header.indexes_by_column:
        raise CatalogError(f"No header row names the columns {', '.join(column_names)}.")

    for column in column_names:
        indexes = header.indexes_by_column.get(column, [])
        if len(indexes) != 1:
            amount = "more than one" if indexes else "no"
            raise CatalogError(
                f"The header in row {header.row_number} has {amount} {column} column."
            )
    return header


def iterate_header_candidates(text: str, column_names: ColumnNames) -> Iterator[Header]:
    for delimiter in DELIMITERS:
        rows = iterate_nonempty_rows(text, delimiter, strict=False)
        # Under the wrong delimiter, a valid file can fail to parse.
        with suppress(CatalogError):
            for row_number, cells in islice(rows, MAX_TITLE_ROW_COUNT + 1):
                yield Header(delimiter, row_number, len(cells), match_columns(cells, column_names))


def match_columns(cells: list[str], column_names: ColumnNames) -> dict[str, list[int]]:
    names = [re.sub(r"[\W_]", "", cell.casefold()) for cell in cells]
    indexes_by_column: dict[str, list[int]] = {}
    for column, name_groups in column_names.items():
        for name_group in name_groups:
            if indexes := [index for index, name in enumerate(names) if name in name_group]:
                indexes_by_column.setdefault(column, indexes)
    return indexes_by_column
