"""The rules that a part's price must meet."""

from datetime import date, datetime, timedelta, timezone

from pydantic import ValidationError

from app.catalog.schemas import Part, part_adapter

JAPAN_TIME_ZONE = timezone(timedelta(hours=9))
# An earlier date is a mistyped year, such as 0027.
MIN_PRICE_DATE = date(2000, 1, 1)
MAX_PRICE_RATIO = 2
# A first price has none to compare with. These bounds catch 26,632 cut at its comma, and a date.
MIN_FIRST_PRICE_JPY = 500
MAX_FIRST_PRICE_JPY = 5_000_000


def get_date_in_japan(time: datetime) -> date:
    return time.astimezone(JAPAN_TIME_ZONE).date()


def describe_price(part: Part) -> str:
    return "no price" if part.price_jpy is None else f"¥{part.price_jpy:,} ({part.price_date})"


def replace_price(part: Part, price_jpy: int, price_date: date) -> Part:
    """Raise a ValidationError if `part` lacks a spec that a priced part needs."""
    fields = part.model_dump() | {"priceJpy": price_jpy, "priceDate": price_date}
    return part_adapter.validate_python(fields)


def describe_date_problem(price_date: date, today: date) -> str | None:
    if price_date > today:
        return f"date {price_date} is in the future"
    if price_date < MIN_PRICE_DATE:
        return f"date {price_date} is before the year {MIN_PRICE_DATE.year}"
    return None


def describe_price_problem(
    part: Part, price_jpy: int, price_date: date, *, allow_jumps: bool = False
) -> str | None:
    """Return why `part` cannot take this price, or None if it can."""
    if part.price_date and price_date < part.price_date:
        return f"date {price_date} is older than the catalog's price of {part.price_date}"
    try:
        replace_price(part, price_jpy, price_date)
    except ValidationError as error:
        return error.errors()[0]["msg"].removeprefix("Value error, ")
    if not allow_jumps and (jump := describe_jump(part.price_jpy, price_jpy)):
        return f"{jump}; --allow-jumps accepts it"
    return None


def describe_jump(old_price_jpy: int | None, new_price_jpy: int) -> str | None:
    if old_price_jpy is None:
        if MIN_FIRST_PRICE_JPY <= new_price_jpy <= MAX_FIRST_PRICE_JPY:
            return None
        return f"¥{new_price_jpy:,} is an unlikely first price"
    if new_price_jpy * MAX_PRICE_RATIO < old_price_jpy:
        return f"¥{new_price_jpy:,} is below half of the stored ¥{old_price_jpy:,}"
    if new_price_jpy > old_price_jpy * MAX_PRICE_RATIO:
        return f"¥{new_price_jpy:,} is above twice the stored ¥{old_price_jpy:,}"
    return None
