"""The API contract, from which openapi.json and the app's validators are generated."""

from datetime import date
from typing import Annotated, Literal

from pydantic import AwareDatetime, Field, TypeAdapter
from typing_extensions import TypeAliasType

from app.catalog.fields import (
    ApiModel,
    Color,
    Label,
    Name,
    PartId,
    PerformanceScore,
    PriceJpy,
    RetailerUrl,
)
from app.catalog.specs import (
    CaseSpecs,
    CoolerSpecs,
    CpuSpecs,
    GpuSpecs,
    MemorySpecs,
    MotherboardSpecs,
    PsuSpecs,
    StorageSpecs,
)


class BasePart(ApiModel):
    id: PartId
    category: str
    name: Name
    maker: Label
    model: Annotated[Label | None, Field(description="The maker's part number.")]
    color: Color | None
    price_jpy: PriceJpy
    price_date: date
    perf_score: PerformanceScore | None
    amazon_url: RetailerUrl | None
    rakuten_url: RetailerUrl | None
    specs: ApiModel
    updated_at: AwareDatetime


class CpuPart(BasePart):
    category: Literal["cpu"]
    specs: CpuSpecs


class MotherboardPart(BasePart):
    category: Literal["motherboard"]
    specs: MotherboardSpecs


class MemoryPart(BasePart):
    category: Literal["memory"]
    specs: MemorySpecs


class GpuPart(BasePart):
    category: Literal["gpu"]
    specs: GpuSpecs


class StoragePart(BasePart):
    category: Literal["storage"]
    specs: StorageSpecs


class PsuPart(BasePart):
    category: Literal["psu"]
    specs: PsuSpecs


class CasePart(BasePart):
    category: Literal["case"]
    specs: CaseSpecs


class CoolerPart(BasePart):
    category: Literal["cooler"]
    specs: CoolerSpecs


# TypeAliasType gives the union a name of its own in OpenAPI.
Part = TypeAliasType(
    "Part",
    Annotated[
        CpuPart
        | MotherboardPart
        | MemoryPart
        | GpuPart
        | StoragePart
        | PsuPart
        | CasePart
        | CoolerPart,
        Field(discriminator="category"),
    ],
)
part_adapter: TypeAdapter[Part] = TypeAdapter(Part)


class CatalogResponse(ApiModel):
    version: Annotated[
        int, Field(ge=1, le=2**31 - 1, description="Increases with every change to the catalog.")
    ]
    removed_ids: list[PartId]
    parts: list[Part]
