"""Reads and writes JSON files of parts."""

import json
from collections import Counter
from pathlib import Path
from typing import Any

from pydantic import ValidationError

from app.catalog.errors import CatalogError
from app.catalog.files.text import read_text
from app.catalog.schemas import CatalogResponse, Part

# An import stamps the parts that it changes, so a file's own updatedAt is optional and unused.
UNSTAMPED_FIELDS = {"updatedAt": "1970-01-01T00:00:00Z"}


def read_snapshot_file(path: Path) -> CatalogResponse:
    document = read_json(path)
    if not isinstance(document, dict):
        raise CatalogError(f"{path} must hold an object with version, removedIds and parts.")
    return validate_catalog(document, path)


def read_parts_file(path: Path) -> list[Part]:
    """Read an array of parts, or the `parts` of an object such as a snapshot."""
    document = read_json(path)
    entries = document.get("parts") if isinstance(document, dict) else document
    if not isinstance(entries, list):
        raise CatalogError(
            f'{path} must hold an array of parts, or an object with a "parts" array.'
        )

    entries = [entry | UNSTAMPED_FIELDS if isinstance(entry, dict) else entry for entry in entries]
    return validate_catalog({"version": 1, "removedIds": [], "parts": entries}, path).parts


def write_snapshot_file(catalog: CatalogResponse, path: Path) -> None:
    """Write one part a line. A failed write leaves the existing file intact."""
    # The rename below would replace a device or a symbolic link itself.
    if path.exists() and not path.is_file():
        raise CatalogError(f"{path} is not a regular file.")
    path = path.resolve()

    part_lines = ",\n".join(part.model_dump_json() for part in catalog.parts)
    text = (
        f'{{\n"version": {catalog.version},\n'
        f'"removedIds": {json.dumps(catalog.removed_ids)},\n'
        f'"parts": [\n{part_lines}\n]\n}}\n'
    )
    temporary_path = path.with_name(f"{path.name}.tmp")
    temporary_path.write_text(text, encoding="utf-8", newline="\n")
    temporary_path.replace(path)


def read_json(path: Path) -> Any:
    text = read_text(path, "utf-8", decoding_advice="Save it as UTF-8.")
    try:
        return json.loads(text, object_pairs_hook=create_json_object, parse_float=parse_json_float)
    except (ValueError, RecursionError) as error:
        raise CatalogError(f"{path} is not valid JSON: {error}") from error


def parse_json_float(text: str) -> float:
    """Read 158.0 as 158: data tools write integers that way in a column that also holds nulls."""
    number = float(text)
    return int(number) if number.is_integer() else number


def create_json_object(pairs: list[tuple[str, Any]]) -> dict[str, Any]:
    json_object = dict(pairs)
    if len(json_object) < len(pairs):
        raise ValueError(
            f"an object repeats the key {find_repeats([key for key, _ in pairs])[0]!r}"
        )
    return json_object


def validate_catalog(document: dict[str, Any], path: Path) -> CatalogResponse:
    summary = f"{path} was rejected:"
    try:
        # Strict JSON mode accepts dates and enums as strings, but not `true` or "1" as a number.
        catalog = CatalogResponse.model_validate_json(
            json.dumps(document), strict=True, extra="forbid", by_name=False
        )
    except ValidationError as error:
        raise CatalogError(summary, describe_validation_errors(error, document)) from error

    if not catalog.parts:
        raise CatalogError(f"{path} holds no parts.")
    if problems := find_id_problems(catalog):
        raise CatalogError(summary, problems)
    return catalog


def describe_validation_errors(error: ValidationError, document: dict[str, Any]) -> list[str]:
    descriptions = []
    for detail in error.errors():
        value = detail["input"]
        value_text = "" if isinstance(value, dict | list) else f" (found {value!r:.80})"
        location = describe_location(detail["loc"], document)
        descriptions.append(f"{location}: {detail['msg']}{value_text}")
    return descriptions


def describe_location(location: tuple[int | str, ...], document: dict[str, Any]) -> str:
    match location:
        case ("parts", int(index), _category, *field_path):
            part_id = document["parts"][index].get("id", "no id")
            return f"part {index + 1} ({part_id!s:.100}), {'.'.join(map(str, field_path))}"
        case ("parts", int(index)):
            return f"part {index + 1}"
        case _:
            return ".".join(map(str, location)) or "file"


def find_id_problems(catalog: CatalogResponse) -> list[str]:
    all_ids = [part.id for part in catalog.parts] + catalog.removed_ids
    problems = [f"id {part_id!r} is listed more than once" for part_id in find_repeats(all_ids)]
    # The prefix ties an id to one category for good: saved builds hold it in that category's slot.
    problems += [
        f"id {part.id!r} must start with its category: '{part.category}-'"
        for part in catalog.parts
        if not part.id.startswith(f"{part.category}-")
    ]
    return problems


def find_repeats(values: list[str]) -> list[str]:
    return [value for value, count in Counter(values).items() if count > 1]
