"""Field types of the catalog's schemas.

Installed apps enforce the bounds that they were built with, so the bounds leave room for future
hardware. Sockets, chipsets and similar names are open strings for the same reason.
"""

import re
from enum import StrEnum
from typing import Annotated

from pydantic import (
    AfterValidator,
    AnyUrl,
    BaseModel,
    ConfigDict,
    Field,
    StringConstraints,
    UrlConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

MAX_PRICE_JPY = 99_999_999
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x1f]")


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        serialize_by_alias=True,
        validate_by_name=True,
        str_strip_whitespace=True,
        # A default applies to input only: a response holds every field.
        json_schema_serialization_defaults_required=True,
    )


def normalize_single_line(value: str) -> str:
    """Replace no-break and repeated spaces, because the app compares these values exactly."""
    if CONTROL_CHARACTER_PATTERN.search(value):
        raise ValueError("text must not contain a line break or another control character")
    return " ".join(value.split())


SingleLine = AfterValidator(normalize_single_line)
PartId = Annotated[str, StringConstraints(max_length=100, pattern=r"^[a-z0-9][a-z0-9-]*$")]
Name = Annotated[str, StringConstraints(min_length=1, max_length=120), SingleLine]
Label = Annotated[str, StringConstraints(min_length=1, max_length=60), SingleLine]
RevisionId = Annotated[str, StringConstraints(min_length=1, max_length=100)]
Version = Annotated[int, Field(ge=1, le=2**31 - 1)]
PriceJpy = Annotated[int, Field(ge=1, le=MAX_PRICE_JPY)]
PerformanceScore = Annotated[int, Field(ge=0, le=100)]
Watts = Annotated[int, Field(ge=1, le=10_000)]
Millimeters = Annotated[int, Field(ge=1, le=2_000)]
Gigabytes = Annotated[int, Field(ge=1, le=1_000_000)]
Speed = Annotated[int, Field(ge=1, le=1_000_000)]
Count = Annotated[int, Field(ge=0, le=4_096)]
PositiveCount = Annotated[int, Field(ge=1, le=4_096)]

# `format: uri` would make the app run a full URL parser on every link of every part.
RetailerUrl = Annotated[
    AnyUrl,
    UrlConstraints(allowed_schemes=["https"], host_required=True),
    WithJsonSchema({"type": "string", "pattern": "^https://"}),
]


class Color(StrEnum):
    BLACK = "black"
    WHITE = "white"
    OTHER = "other"


class MemoryType(StrEnum):
    DDR4 = "DDR4"
    DDR5 = "DDR5"


class MotherboardFormFactor(StrEnum):
    E_ATX = "E-ATX"
    ATX = "ATX"
    MICRO_ATX = "microATX"
    MINI_ITX = "Mini-ITX"


class StorageKind(StrEnum):
    NVME = "NVMe"
    SATA_SSD = "SATA SSD"
    HDD = "HDD"


class PsuFormFactor(StrEnum):
    ATX = "ATX"
    SFX_L = "SFX-L"
    SFX = "SFX"


class PsuModularity(StrEnum):
    FULL = "full"
    SEMI = "semi"
    NONE = "none"


class CoolerType(StrEnum):
    AIR = "air"
    AIO = "AIO"
