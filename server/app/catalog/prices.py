from datetime import date, datetime, timedelta, timezone

from app.catalog.schemas import Part

JAPAN_TIME_ZONE = timezone(timedelta(hours=9))
# An earlier date is a mistyped year, such as 0027.
MIN_PRICE_DATE = date(2000, 1, 1)


def get_date_in_japan(time: datetime) -> date:
    return time.astimezone(JAPAN_TIME_ZONE).date()


def describe_price(part: Part) -> str:
    return "no price" if part.price_jpy is None else f"¥{part.price_jpy:,} ({part.price_date})"


def describe_date_problem(price_date: date, today: date) -> str | None:
    if price_date > today:
        return f"date {price_date} is in the future"
    if price_date < MIN_PRICE_DATE:
        return f"date {price_date} is before the year {MIN_PRICE_DATE.year}"
    return None
