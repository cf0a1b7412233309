"""Reads JSON files of parts."""

import json
from collections.abc import Iterator, Sequence
from datetime import UTC, datetime
from pathlib import Path
from typing import Any

from pydantic import ValidationError
from pydantic_core import ErrorDetails

from app.catalog.errors import MAX_LISTED_PROBLEM_COUNT, CatalogError
from app.catalog.files.json_file import find_repeats, read_json
from app.catalog.schemas import Part, part_adapter

MAX_PART_COUNT = 50_000
# The updatedAt of an entry that has none.
UNKNOWN_UPDATE_TIME = datetime(1970, 1, 1, tzinfo=UTC)


def read_part_file(path: Path) -> list[Part]:
    """Read an array of parts, or the `parts` of an object such as a snapshot."""
    document = read_json(path)
    entries = document.get("parts") if isinstance(document, dict) else document
    if not isinstance(entries, list):
        raise CatalogError(
            f'{path} must hold an array of parts, or an object with a "parts" array.'
        )

    for entry in entries:
        if isinstance(entry, dict) and entry.get("updatedAt") is None:
            entry["updatedAt"] = UNKNOWN_UPDATE_TIME.isoformat()
    return validate_parts(entries, path)


def validate_parts(entries: list[Any], path: Path, removed_ids: Sequence[str] = ()) -> list[Part]:
    if not entries:
        raise CatalogError(f"{path} holds no parts.")
    if len(entries) > MAX_PART_COUNT:
        raise CatalogError(f"{path} holds more than the limit of {MAX_PART_COUNT:,} parts.")

    parts: list[Part] = []
    problems: list[str] = []
    for part_number, entry in enumerate(entries, start=1):
        try:
            parts.append(validate_part(entry))
        except ValidationError as error:
            problems += (describe_error(detail, part_number, entry) for detail in error.errors())
        if len(problems) > MAX_LISTED_PROBLEM_COUNT:
            break

    if problems := problems or list(iterate_id_problems(parts, removed_ids)):
        raise CatalogError(f"{path} was rejected:", problems)
    return parts


def validate_part(entry: Any) -> Part:
    # Strict JSON mode accepts dates and enums as strings, but not `true` or "1" as a number.
    return part_adapter.validate_json(json.dumps(entry), strict=True, extra="forbid", by_name=False)


def describe_error(detail: ErrorDetails, part_number: int, entry: Any) -> str:
    location = f"part {part_number}"
    if detail["loc"]:
        _category, *field_path = detail["loc"]
        location += f" ({entry.get('id', 'no id')!s:.100})"
        location += f", {'.'.join(map(str, field_path)):.100}" if field_path else ""
    value = detail["input"]
    value_text = "" if isinstance(value, dict | list) else f" (found {value!r:.80})"
    return f"{location}: {detail['msg']:.200}{value_text}"


def iterate_id_problems(parts: list[Part], removed_ids: Sequence[str]) -> Iterator[str]:
    for part_id in find_repeats([*(part.id for part in parts), *removed_ids]):
        yield f"id {part_id!r} is listed more than once"
    # The prefix ties an id to one category for good: saved builds hold it in that category's slot.
    for part in parts:
        if not part.id.startswith(f"{part.category}-"):
            yield f"id {part.id!r} must start with its category: '{part.category}-'"
