"""The price file that the feed writes, which is also its record of progress.

A part that got no price has a comment row, which import-prices skips.
"""

import csv
import io
import unicodedata
from contextlib import suppress
from dataclasses import dataclass
from datetime import date
from pathlib import Path

from app.catalog.errors import CatalogError
from app.catalog.files.price_cells import parse_date
from app.catalog.files.price_file import COMMENT_PREFIX
from app.catalog.files.text import read_text, replace_file
from app.price_feed.listings import Listing

HEADER = ["id", "price", "date", "seller", "title", "note"]
DATE_INDEX = HEADER.index("date")
FORMULA_PREFIXES = ("=", "+", "-", "@")
# Excel needs it to recognize UTF-8.
BYTE_ORDER_MARK = "\ufeff"


@dataclass(frozen=True)
class Lookup:
    part_id: str
    lookup_date: date
    listing: Listing | None
    # Why the part keeps its price; None if it takes the listing's.
    skip_reason: str | None


def prepare_feed_file(path: Path, today: date) -> set[str]:
    """Reduce the file to its header and today's rows, and return the part ids of those rows."""
    rows = [row for row in read_feed_rows(path) if is_complete_row_of(row, today)]
    replace_file(path, BYTE_ORDER_MARK + format_rows([HEADER, *rows]))
    return {row[0].removeprefix(COMMENT_PREFIX).strip() for row in rows}


def append_lookup(path: Path, lookup: Lookup) -> None:
    listing = lookup.listing
    row = [
        f"{COMMENT_PREFIX}{lookup.part_id}" if lookup.skip_reason else lookup.part_id,
        str(listing.price_jpy) if listing else "",
        lookup.lookup_date.isoformat(),
        listing.seller_id if listing else "",
        escape_cell(listing.title) if listing else "",
        lookup.skip_reason or "",
    ]
    with path.open("a", encoding="utf-8", newline="") as file:
        file.write(format_rows([row]))


def read_feed_rows(path: Path) -> list[list[str]]:
    text = read_text(path, "utf-8", "Name a new file.") if path.is_file() else ""
    with suppress(csv.Error):
        header, *rows = list(csv.reader(io.StringIO(text, newline=""))) or [HEADER]
        if header == HEADER:
            return rows
    raise CatalogError(
        f"{path} lacks the header {','.join(HEADER)}, so it cannot be resumed. "
        "Delete it, or name a new file."
    )


def is_complete_row_of(row: list[str], today: date) -> bool:
    try:
        return len(row) == len(HEADER) and parse_date(row[DATE_INDEX]) == today
    except ValueError:
        return False


def format_rows(rows: list[list[str]]) -> str:
    output = io.StringIO()
    csv.writer(output).writerows(rows)
    return output.getvalue()


def escape_cell(text: str) -> str:
    """Return one printable line that a spreadsheet cannot run as a formula."""
    line = "".join(character if character.isprintable() else " " for character in text).strip()
    return f"'{line}" if unicodedata.normalize("NFKC", line).startswith(FORMULA_PREFIXES) else line
