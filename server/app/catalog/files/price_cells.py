"""Parsers for the cells of a price file. Each takes trimmed, half-width text."""

import re
from datetime import date

from app.catalog.fields import MAX_PRICE_JPY

# cp932 stores the yen sign as the byte that decodes to a backslash. Three decimal places are
# refused, because 39.000 may mean 39,000.
PRICE_PATTERN = re.compile(
    r"(?:\(?税込み?\)?)? ?(?:¥|\\|JPY)? ?"
    r"(?P<amount>[1-9]\d{0,2}(?:,\d{3}){1,4}|\d{1,15})(?:\.00?|\.?[-−ー])?"
    r" ?(?:円|JPY|yen)? ?(?:\(税込み?\)|税込み?)?",
    re.ASCII | re.IGNORECASE,
)
SEPARATED_DATE_PATTERN = re.compile(
    r"(\d{4})[-/.年] ?(\d{1,2})[-/.月] ?(\d{1,2})日?(?:[ T]\d{1,2}:\d{2}(?::\d{2})?)?", re.ASCII
)
COMPACT_DATE_PATTERN = re.compile(r"(\d{4})(\d{2})(\d{2})", re.ASCII)


def parse_part_id(text: str) -> str:
    if not text:
        raise ValueError("id is empty")
    return text.lower()


def parse_price(text: str) -> int:
    match = PRICE_PATTERN.fullmatch(text)
    if match is None:
        raise ValueError(f"price {text!r} is not a whole number of yen, such as 39800 or ¥39,800")

    price_jpy = int(match["amount"].replace(",", ""))
    if not 1 <= price_jpy <= MAX_PRICE_JPY:
        raise ValueError(f"price {text!r} is not between 1 and {MAX_PRICE_JPY:,}")
    return price_jpy


def parse_date(text: str) -> date:
    match = SEPARATED_DATE_PATTERN.fullmatch(text) or COMPACT_DATE_PATTERN.fullmatch(text)
    if match is None:
        raise ValueError(f"date {text!r} is not year, month and day, such as 2027/1/5")
    try:
        return date(*map(int, match.groups()))
    except ValueError as error:
        raise ValueError(f"date {text!r} does not exist") from error
