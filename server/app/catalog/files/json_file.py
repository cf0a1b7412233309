import json
from collections import Counter
from pathlib import Path
from typing import Any

from app.catalog.errors import CatalogError
from app.catalog.files.text import read_text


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


def find_repeats(values: list[str]) -> list[str]:
    return [value for value, count in Counter(values).items() if count > 1]
