-- Rows as migration 0001 stored them. Deployed databases hold this form, so never update it.
INSERT INTO catalog_state VALUES (1, 4, '2025-01-12T00:00:00Z', '6f1c1d0e-3b0a-4c57-9d52-0c9f5f3f8a11');
INSERT INTO tombstones VALUES ('cpu-old', '2025-01-12T00:00:00Z');
INSERT INTO parts (id, category, name, maker, price_jpy, price_date, updated_at, specs)
SELECT category || '-a', category, 'Test part', 'Maker', 30000, '2025-01-01', '2025-01-10T00:00:00Z', specs::jsonb
FROM (VALUES
  ('cpu', '{"socket": "AM5", "cores": 6, "threads": 12, "tdp_w": 65, "memory_types": ["DDR5"], "has_igpu": true, "includes_cooler": null, "max_power_w": null, "boost_clock_mhz": null, "generation": "Ryzen 7000"}'),
  ('motherboard', '{"socket": "AM5", "memory_type": "DDR5", "form_factor": "ATX", "memory_slots": 4, "m2_slots": 2, "chipset": "B650", "sata_ports": null, "has_wifi": null, "has_bios_flashback": null}'),
  ('memory', '{"type": "DDR5", "capacity_gb": 32, "modules": 2, "speed_mts": 5600, "cas_latency": null}'),
  ('gpu', '{"vram_gb": 8, "board_power_w": 150, "length_mm": 240, "chipset": "Test GPU", "fan_count": 2, "recommended_psu_w": null}'),
  ('storage', '{"kind": "NVMe", "capacity_gb": 1000, "interface": "PCIe 4.0", "read_speed_mb_per_s": null}'),
  ('psu', '{"wattage": 750, "rating": "80 PLUS Gold", "form_factor": "ATX", "modularity": "full"}'),
  ('case', '{"supported_form_factors": ["ATX"], "max_gpu_length_mm": 350, "max_cooler_height_mm": 165, "radiator_sizes_mm": null, "psu_form_factors": ["ATX"]}'),
  ('cooler', '{"sockets": ["AM5"], "max_tdp_w": 180, "type": "air", "height_mm": 155, "radiator_size_mm": null, "is_tdp_estimated": true}')
) AS rows (category, specs);
