from app.catalog.files.snapshot_file import Snapshot
from app.catalog.schemas import part_adapter

SEED_TIME = "2025-01-10T00:00:00Z"


def create_cpu_json(part_id="cpu-a", **overrides):
    return {
        "id": part_id,
        "category": "cpu",
        "name": "Test CPU",
        "maker": "Maker",
        "model": None,
        "color": None,
        "priceJpy": 30_000,
        "priceDate": "2025-01-01",
        "perfScore": 50,
        "amazonUrl": None,
        "rakutenUrl": None,
        "specs": {
            "socket": "AM5",
            "cores": 6,
            "threads": 12,
            "tdpW": 65,
            "memoryTypes": ["DDR5"],
            "hasIgpu": True,
            "includesCooler": None,
            "maxPowerW": None,
            "boostClockMhz": None,
            "generation": "Ryzen 7000",
            "multiCoreScore": 40,
        }
        | overrides.pop("specs", {}),
        "isCrossChecked": True,
        "updatedAt": SEED_TIME,
    } | overrides


def create_cpu(part_id="cpu-a", **overrides):
    return part_adapter.validate_python(create_cpu_json(part_id, **overrides))


def create_unpriced_cpu(part_id, **overrides):
    return create_cpu(part_id, priceJpy=None, priceDate=None, **overrides)


def create_motherboard_json(m2_slot_count, **overrides):
    specs = {
        "socket": "AM5",
        "memoryType": "DDR5",
        "formFactor": "ATX",
        "memorySlots": 4,
        "m2Slots": m2_slot_count,
        "chipset": "B650",
    }
    return create_cpu_json("motherboard-a", category="motherboard", **overrides) | {"specs": specs}


def create_memory(module_count):
    specs = {"type": "DDR5", "capacityGb": 32, "modules": module_count, "speedMts": 5600}
    fields = create_cpu_json("memory-a", category="memory") | {"specs": specs}
    return part_adapter.validate_python(fields)


def create_catalog(part_ids=("cpu-a", "cpu-b"), removed_ids=()):
    parts = [create_cpu(part_id) for part_id in part_ids]
    return Snapshot(version=1, removed_ids=list(removed_ids), parts=parts)
