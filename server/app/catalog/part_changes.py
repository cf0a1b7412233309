"""Compares and combines two copies of a part."""

import json
from typing import Any

from app.catalog.schemas import Part, part_adapter


def merge_parts(entry: Part, stored_part: Part, *, keep_stored_price: bool = False) -> Part:
    """Return `entry` with the stored value of each field that its file left out."""
    stored_fields = stored_part.model_dump()
    entry_fields = entry.model_dump(exclude_unset=True)
    if keep_stored_price:
        del entry_fields["priceJpy"], entry_fields["priceDate"]
        # A priced motherboard needs m2Slots, which an unpriced entry may lack.
        if entry_fields["specs"].get("m2Slots") is None:
            entry_fields["specs"].pop("m2Slots", None)
    specs = stored_fields["specs"] | entry_fields["specs"]
    return part_adapter.validate_python(stored_fields | entry_fields | {"specs": specs})


def describe_differences(old_part: Part, new_part: Part) -> str:
    """List the fields that differ, other than updatedAt; an empty string if there are none."""
    old_fields = flatten_part(old_part)
    return ", ".join(
        f"{name} {format_value(old_fields[name])} -> {format_value(value)}"
        for name, value in flatten_part(new_part).items()
        if value != old_fields[name]
    )


def flatten_part(part: Part) -> dict[str, Any]:
    fields = part.model_dump(mode="json", exclude={"updated_at"})
    specs = fields.pop("specs")
    return fields | {f"specs.{name}": value for name, value in specs.items()}


def format_value(value: object) -> str:
    return json.dumps(value, ensure_ascii=False)
