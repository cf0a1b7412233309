"""The specifications of each category. A null value is unknown or does not apply."""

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
    includes_cooler: bool | None
    max_power_w: Watts | None
    boost_clock_mhz: Speed | None
    generation: Label


class MotherboardSpecs(ApiModel):
    socket: Label
    memory_type: MemoryType
    form_factor: MotherboardFormFactor
    memory_slots: PositiveCount
    m2_slots: Count
    chipset: Label
    sata_ports: Count | None
    has_wifi: bool | None
    has_bios_flashback: bool | None


class MemorySpecs(ApiModel):
    type: MemoryType
    capacity_gb: Annotated[Gigabytes, Field(description="Capacity of the whole kit.")]
    modules: PositiveCount
    speed_mts: Speed
    cas_latency: PositiveCount | None


class GpuSpecs(ApiModel):
    vram_gb: Gigabytes
    board_power_w: Watts
    length_mm: Millimeters
    chipset: Label
    fan_count: Count | None
    recommended_psu_w: Watts | None


class StorageSpecs(ApiModel):
    kind: StorageKind
    capacity_gb: Gigabytes
    interface: Label
    read_speed_mb_per_s: Speed | None


class PsuSpecs(ApiModel):
    wattage: Watts
    rating: Label
    form_factor: PsuFormFactor
    modularity: PsuModularity | None


class CaseSpecs(ApiModel):
    supported_form_factors: Annotated[list[MotherboardFormFactor], Field(min_length=1)]
    max_gpu_length_mm: Millimeters
    max_cooler_height_mm: Millimeters | None
    radiator_sizes_mm: list[Millimeters] | None
    psu_form_factors: Annotated[list[PsuFormFactor], Field(min_length=1)] | None


class CoolerSpecs(ApiModel):
    sockets: Annotated[list[Label], Field(min_length=1)]
    max_tdp_w: Watts
    type: CoolerType
    height_mm: Millimeters | None
    radiator_size_mm: Millimeters | None
    is_tdp_estimated: Annotated[
        bool, Field(description="Whether maxTdpW is Kumiki's estimate instead of the maker's.")
    ]
