"""The API contract, from which openapi.json and the app's validators are generated."""

from datetime import date
from typing import Annotated, Literal, Self

from pydantic import AwareDatetime, Field, TypeAdapter, model_validator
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
    RevisionId,
    Version,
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
    price_jpy: PriceJpy | None
    price_date: date | None
    perf_score: PerformanceScore | None
    amazon_url: RetailerUrl | None
    rakuten_url: RetailerUrl | None
    specs: ApiModel
    is_cross_checked: Annotated[
        bool, Field(description="Whether a second source confirms the figures that decide a fit.")
    ] = False
    updated_at: AwareDatetime

    @model_validator(mode="after")
    def check_price_has_date(self) -> Self:
        if (self.price_jpy is None) != (self.price_date is None):
            raise ValueError("priceJpy and priceDate must both be set or both be null")
        return self


class CpuPart(BasePart):
    category: Literal["cpu"]
    specs: CpuSpecs


class MotherboardPart(BasePart):
    category: Literal["motherboard"]
    specs: MotherboardSpecs

    @model_validator(mode="after")
    def check_priced_part_has_m2_slots(self) -> Self:
        """Clients of the priced catalog require m2Slots."""
        if self.price_jpy is not None and self.specs.m2_slots is None:
            raise ValueError("a motherboard with a price needs specs.m2Slots")
        return self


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
    version: Annotated[Version, Field(description="Increases with every change to the catalog.")]
    revision: Annotated[RevisionId, Field(description="An opaque id of the catalog's state.")]
    is_full: Annotated[
        bool, Field(description="Whether this is the whole catalog, which replaces the client's.")
    ]
    removed_ids: list[PartId]
    parts: list[Part]
