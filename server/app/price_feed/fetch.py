from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import UTC, date, datetime
from pathlib import Path

from app.catalog.errors import CatalogError
from app.catalog.prices import describe_price_problem, get_date_in_japan
from app.catalog.schemas import Part
from app.price_feed.feed_file import Lookup, append_lookup, prepare_feed_file
from app.price_feed.listings import Listing, is_eligible_listing
from app.price_feed.yahoo_client import SearchError, YahooClient

MAX_CONSECUTIVE_FAILURE_COUNT = 5


@dataclass(frozen=True)
class FeedPart:
    part: Part
    jan_codes: list[str]


@dataclass
class FetchResult:
    resumed_count: int
    lookups: list[Lookup] = field(default_factory=list)
    failures_by_id: dict[str, str] = field(default_factory=dict)


def select_feed_parts(
    parts: list[Part], jan_codes_by_id: dict[str, list[str]], part_ids: list[str]
) -> list[FeedPart]:
    """Return the parts of `part_ids`, or all with a JAN: oldest price first, unpriced last."""
    parts_by_id = {part.id: part for part in parts}
    available_ids = parts_by_id.keys() & jan_codes_by_id.keys()
    if problems := [
        f"{part_id} is not in the {'JAN table' if part_id in parts_by_id else 'catalog'}"
        for part_id in part_ids
        if part_id not in available_ids
    ]:
        raise CatalogError("Nothing was fetched:", problems)

    selected_parts = [parts_by_id[part_id] for part_id in set(part_ids) or available_ids]
    selected_parts.sort(key=lambda part: (part.price_date or date.max, part.id))
    return [FeedPart(part, jan_codes_by_id[part.id]) for part in selected_parts]


def fetch_prices(
    client: YahooClient, feed_parts: list[FeedPart], path: Path, report: Callable[[str], None]
) -> FetchResult:
    """Append a row to `path` for each part that has none of today. A failed part gets no row."""
    finished_ids = prepare_feed_file(path, get_today())
    pending_parts = [feed_part for feed_part in feed_parts if feed_part.part.id not in finished_ids]
    result = FetchResult(resumed_count=len(feed_parts) - len(pending_parts))

    consecutive_failure_count = 0
    for number, feed_part in enumerate(pending_parts, start=result.resumed_count + 1):
        progress = f"[{number}/{len(feed_parts)}] {feed_part.part.id}"
        try:
            lookup = look_up_price(client, feed_part)
        except SearchError as error:
            report(f"{progress}: failed, {error}")
            result.failures_by_id[feed_part.part.id] = str(error)
            consecutive_failure_count += 1
            if consecutive_failure_count == min(MAX_CONSECUTIVE_FAILURE_COUNT, len(feed_parts)):
                raise CatalogError("The lookups keep failing. Run again to resume.") from None
        else:
            append_lookup(path, lookup)
            report(f"{progress}: {describe_lookup(lookup)}")
            result.lookups.append(lookup)
            consecutive_failure_count = 0
    return result


def look_up_price(client: YahooClient, feed_part: FeedPart) -> Lookup:
    part = feed_part.part
    listings = [
        listing
        for jan_code in feed_part.jan_codes
        for listing in find_eligible_listings(client, part, jan_code)
    ]
    today = get_today()
    if not listings:
        return Lookup(part.id, today, listing=None, skip_reason="no eligible listing")
    listing = min(listings, key=lambda listing: listing.price_jpy)
    return Lookup(part.id, today, listing, describe_price_problem(part, listing.price_jpy, today))


def find_eligible_listings(client: YahooClient, part: Part, jan_code: str) -> list[Listing]:
    """Return those of the first page that has any, since later pages cost more."""
    for page in client.iterate_listing_pages(jan_code):
        if listings := [hit for hit in page if is_eligible_listing(hit, part, jan_code)]:
            return listings
    return []


def describe_lookup(lookup: Lookup) -> str:
    if lookup.listing and not lookup.skip_reason:
        return f"¥{lookup.listing.price_jpy:,} at {lookup.listing.seller_id}"
    return f"left out, {lookup.skip_reason}"


def get_today() -> date:
    return get_date_in_japan(datetime.now(UTC))
