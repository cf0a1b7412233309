"""Checks of imported parts that the schema leaves out, so that a stored row always reads back."""

import re
import unicodedata
from collections import defaultdict
from collections.abc import Iterable, Iterator
from datetime import date

from app.catalog.prices import describe_date_problem
from app.catalog.schemas import Part

MAX_URL_LENGTH = 2_000
# The app compares these open strings exactly.
COMPARED_SPEC_NAMES = ("socket", "chipset", "generation", "rating", "interface")


def iterate_value_problems(parts: Iterable[Part], today: date) -> Iterator[str]:
    for part in parts:
        if part.price_date and (cause := describe_date_problem(part.price_date, today)):
            yield f"{part.id}, priceDate: {cause}"
        for field_name, url in [("amazonUrl", part.amazon_url), ("rakutenUrl", part.rakuten_url)]:
            if url and len(str(url)) > MAX_URL_LENGTH:
                yield f"{part.id}, {field_name}: over {MAX_URL_LENGTH:,} characters when encoded"


def iterate_spelling_problems(
    stored_parts: dict[str, Part], changed_parts: dict[str, Part]
) -> Iterator[str]:
    """Yield each new label that differs from another only in case, width, spaces or hyphens."""
    stored_labels = {label for part in stored_parts.values() for label in iterate_labels(part)}
    # Judging the resulting catalog lets one file respell a label in every part.
    resulting_parts = (stored_parts | changed_parts).values()
    spellings_by_key = defaultdict(set)
    for spec_name, text in {label for part in resulting_parts for label in iterate_labels(part)}:
        spellings_by_key[spec_name, get_spelling_key(text)].add(text)

    for part in changed_parts.values():
        for spec_name, text in iterate_labels(part):
            if (spec_name, text) in stored_labels:
                continue
            if other_spellings := spellings_by_key[spec_name, get_spelling_key(text)] - {text}:
                yield f"{part.id}: {spec_name} {text!r} is {min(other_spellings)!r} in other parts"


def iterate_labels(part: Part) -> Iterator[tuple[str, str]]:
    specs = vars(part.specs)
    yield from ((name, specs[name]) for name in COMPARED_SPEC_NAMES if name in specs)
    yield from (("socket", socket) for socket in specs.get("sockets", []))


def get_spelling_key(text: str) -> str:
    # A plus sign stays, because AM3+ is not AM3.
    return re.sub(r"[^\w+]|_", "", unicodedata.normalize("NFKC", text).casefold())
