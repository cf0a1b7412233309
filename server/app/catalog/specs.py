"""The specifications of each category. A null value is unknown or does not apply.

Every nullable spec defaults to None, so that rows and files from before it was added stay valid.
"""

from typing import Annotated

from pydantic import Field

from app.catalog.fields import (
    ApiModel,
    CoolerType,
    Count,
    Gigabytes,
    Label,
    MemoryType,
    Millimeters,
    MotherboardFormFactor,
    PerformanceScore,
    PositiveCount,
    PsuFormFactor,
    PsuModularity,
    Speed,
    StorageKind,
    Watts,
)


class CpuSpecs(ApiModel):
    socket: Label
    cores: PositiveCount
    threads: PositiveCount
    tdp_w: Watts
    memory_types: Annotated[list[MemoryType], Field(min_length=1)]
    has_igpu: bool
    includes_cooler: bool | None = None
    max_power_w: Watts | None = None
    boost_clock_mhz: Speed | None = None
    generation: Label
    multi_core_score: PerformanceScore | None = None


class MotherboardSpecs(ApiModel):
    socket: Label
    memory_type: MemoryType
    form_factor: MotherboardFormFactor
    memory_slots: PositiveCount
    m2_slots: Annotated[Count | None, Field(description="Null only without a price.")] = None
    chipset: Label
    sata_ports: Count | None = None
    has_wifi: bool | None = None
    has_bios_flashback: bool | None = None


class MemorySpecs(ApiModel):
    type: MemoryType
    capacity_gb: Annotated[Gigabytes, Field(description="Capacity of the whole kit.")]
    modules: PositiveCount
    speed_mts: Speed
    cas_latency: PositiveCount | None = None


class GpuSpecs(ApiModel):
    vram_gb: Gigabytes
    board_power_w: Watts
    length_mm: Millimeters
    chipset: Label
    fan_count: Count | None = None
    recommended_psu_w: Watts | None = None
    slot_count: PositiveCount | None = None
    pcie_8_pin_count: Count | None = None
    has_16_pin: bool | None = None


class StorageSpecs(ApiModel):
    kind: StorageKind
    capacity_gb: Gigabytes
    interface: Label
    read_speed_mb_per_s: Speed | None = None


class PsuSpecs(ApiModel):
    wattage: Watts
    rating: Label
    form_factor: PsuFormFactor
    modularity: PsuModularity | None = None
    pcie_8_pin_count: Count | None = None
    has_16_pin: bool | None = None


class CaseSpecs(ApiModel):
    supported_form_factors: Annotated[list[MotherboardFormFactor], Field(min_length=1)]
    max_gpu_length_mm: Millimeters
    max_cooler_height_mm: Millimeters | None = None
    radiator_sizes_mm: list[Millimeters] | None = None
    psu_form_factors: Annotated[list[PsuFormFactor], Field(min_length=1)] | None = None
    expansion_slot_count: Count | None = None


class CoolerSpecs(ApiModel):
    sockets: Annotated[list[Label], Field(min_length=1)]
    max_tdp_w: Watts
    type: CoolerType
    height_mm: Millimeters | None = None
    radiator_size_mm: Millimeters | None = None
    is_tdp_estimated: Annotated[
        bool, Field(description="Whether maxTdpW is Kumiki's estimate instead of the maker's.")
    ]
