from app.catalog.schemas import CatalogResponse, part_adapter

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
        }
        | overrides.pop("specs", {}),
        "updatedAt": SEED_TIME,
    } | overrides


def create_cpu(part_id="cpu-a", **overrides):
    return part_adapter.validate_python(create_cpu_json(part_id, **overrides))


def create_catalog(part_ids=("cpu-a", "cpu-b"), removed_ids=()):
    parts = [create_cpu(part_id) for part_id in part_ids]
    return CatalogResponse(version=1, removed_ids=removed_ids, parts=parts)
