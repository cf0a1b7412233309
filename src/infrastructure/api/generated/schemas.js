// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

import * as z from 'zod';

/**
 * Color
 */
export const zColor = z.enum(['black', 'white', 'other']);

/**
 * CoolerType
 */
export const zCoolerType = z.enum(['air', 'AIO']);

/**
 * CoolerSpecs
 */
export const zCoolerSpecs = z.object({
  sockets: z.array(z.string().min(1).max(60)).min(1),
  maxTdpW: z.int().gte(1).lte(10000),
  type: zCoolerType,
  heightMm: z.int().gte(1).lte(2000).nullable(),
  radiatorSizeMm: z.int().gte(1).lte(2000).nullable(),
  isTdpEstimated: z.boolean(),
});

/**
 * CoolerPart
 */
export const zCoolerPart = z.object({
  id: z
    .string()
    .max(100)
    .regex(/^[a-z0-9][a-z0-9-]*$/),
  category: z.literal('cooler'),
  name: z.string().min(1).max(120),
  maker: z.string().min(1).max(60),
  model: z.string().min(1).max(60).nullable(),
  color: zColor.nullable(),
  priceJpy: z.int().gte(1).lte(99999999).nullable(),
  priceDate: z.iso.date().nullable(),
  perfScore: z.int().gte(0).lte(100).nullable(),
  amazonUrl: z
    .string()
    .regex(/^https:\/\//)
    .nullable(),
  rakutenUrl: z
    .string()
    .regex(/^https:\/\//)
    .nullable(),
  specs: zCoolerSpecs,
  isCrossChecked: z.boolean().default(false),
  updatedAt: z.iso.datetime({ offset: true }),
});

/**
 * GpuSpecs
 */
export const zGpuSpecs = z.object({
  vramGb: z.int().gte(1).lte(1000000),
  boardPowerW: z.int().gte(1).lte(10000),
  lengthMm: z.int().gte(1).lte(2000),
  chipset: z.string().min(1).max(60),
  fanCount: z.int().gte(0).lte(4096).nullable(),
  recommendedPsuW: z.int().gte(1).lte(10000).nullable(),
  slotCount: z.int().gte(1).lte(4096).nullable(),
  pcie8PinCount: z.int().gte(0).lte(4096).nullable(),
  has16Pin: z.boolean().nullable(),
});

/**
 * GpuPart
 */
export const zGpuPart = z.object({
  id: z
    .string()
    .max(100)
    .regex(/^[a-z0-9][a-z0-9-]*$/),
  category: z.literal('gpu'),
  name: z.string().min(1).max(120),
  maker: z.string().min(1).max(60),
  model: z.string().min(1).max(60).nullable(),
  color: zColor.nullable(),
  priceJpy: z.int().gte(1).lte(99999999).nullable(),
  priceDate: z.iso.date().nullable(),
  perfScore: z.int().gte(0).lte(100).nullable(),
  amazonUrl: z
    .string()
    .regex(/^https:\/\//)
    .nullable(),
  rakutenUrl: z
    .string()
    .regex(/^https:\/\//)
    .nullable(),
  specs: zGpuSpecs,
  isCrossChecked: z.boolean().default(false),
  updatedAt: z.iso.datetime({ offset: true }),
});

/**
 * HealthResponse
 */
export const zHealthResponse = z.object({
  status: z.literal('ok'),
  catalogVersion: z.int(),
});

/**
 * MemoryType
 */
export const zMemoryType = z.enum(['DDR4', 'DDR5']);

/**
 * CpuSpecs
 */
export const zCpuSpecs = z.object({
  socket: z.string().min(1).max(60),
  cores: z.int().gte(1).lte(4096),
  threads: z.int().gte(1).lte(4096),
  tdpW: z.int().gte(1).lte(10000),
  memoryTypes: z.array(zMemoryType).min(1),
  hasIgpu: z.boolean(),
  includesCooler: z.boolean().nullable(),
  maxPowerW: z.int().gte(1).lte(10000).nullable(),
  boostClockMhz: z.int().gte(1).lte(1000000).nullable(),
  generation: z.string().min(1).max(60),
  multiCoreScore: z.int().gte(0).lte(100).nullable(),
});

/**
 * CpuPart
 */
export const zCpuPart = z.object({
  id: z
    .string()
    .max(100)
    .regex(/^[a-z0-9][a-z0-9-]*$/),
  category: z.literal('cpu'),
  name: z.string().min(1).max(120),
  maker: z.string().min(1).max(60),
  model: z.string().min(1).max(60).nullable(),
  color: zColor.nullable(),
  priceJpy: z.int().gte(1).lte(99999999).nullable(),
  priceDate: z.iso.date().nullable(),
  perfScore: z.int().gte(0).lte(100).nullable(),
  amazonUrl: z
    .string()
    .regex(/^https:\/\//)
    .nullable(),
  rakutenUrl: z
    .string()
    .regex(/^https:\/\//)
    .nullable(),
  specs: zCpuSpecs,
  isCrossChecked: z.boolean().default(false),
  updatedAt: z.iso.datetime({ offset: true }),
});

/**
 * MemorySpecs
 */
export const zMemorySpecs = z.object({
  type: zMemoryType,
  capacityGb: z.int().gte(1).lte(1000000),
  modules: z.int().gte(1).lte(4096),
  speedMts: z.int().gte(1).lte(1000000),
  casLatency: z.int().gte(1).lte(4096).nullable(),
});

/**
 * MemoryPart
 */
export const zMemoryPart = z.object({
  id: z
    .string()
    .max(100)
    .regex(/^[a-z0-9][a-z0-9-]*$/),
  category: z.literal('memory'),
  name: z.string().min(1).max(120),
  maker: z.string().min(1).max(60),
  model: z.string().min(1).max(60).nullable(),
  color: zColor.nullable(),
  priceJpy: z.int().gte(1).lte(99999999).nullable(),
  priceDate: z.iso.date().nullable(),
  perfScore: z.int().gte(0).lte(100).nullable(),
  amazonUrl: z
    .string()
    .regex(/^https:\/\//)
    .nullable(),
  rakutenUrl: z
    .string()
    .regex(/^https:\/\//)
    .nullable(),
  specs: zMemorySpecs,
  isCrossChecked: z.boolean().default(false),
  updatedAt: z.iso.datetime({ offset: true }),
});

/**
 * MotherboardFormFactor
 */
export const zMotherboardFormFactor = z.enum(['E-ATX', 'ATX', 'microATX', 'Mini-ITX']);

/**
 * MotherboardSpecs
 */
export const zMotherboardSpecs = z.object({
  socket: z.string().min(1).max(60),
  memoryType: zMemoryType,
  formFactor: zMotherboardFormFactor,
  memorySlots: z.int().gte(1).lte(4096),
  m2Slots: z.int().gte(0).lte(4096).nullable(),
  chipset: z.string().min(1).max(60),
  sataPorts: z.int().gte(0).lte(4096).nullable(),
  hasWifi: z.boolean().nullable(),
  hasBiosFlashback: z.boolean().nullable(),
});

/**
 * MotherboardPart
 */
export const zMotherboardPart = z.object({
  id: z
    .string()
    .max(100)
    .regex(/^[a-z0-9][a-z0-9-]*$/),
  category: z.literal('motherboard'),
  name: z.string().min(1).max(120),
  maker: z.string().min(1).max(60),
  model: z.string().min(1).max(60).nullable(),
  color: zColor.nullable(),
  priceJpy: z.int().gte(1).lte(99999999).nullable(),
  priceDate: z.iso.date().nullable(),
  perfScore: z.int().gte(0).lte(100).nullable(),
  amazonUrl: z
    .string()
    .regex(/^https:\/\//)
    .nullable(),
  rakutenUrl: z
    .string()
    .regex(/^https:\/\//)
    .nullable(),
  specs: zMotherboardSpecs,
  isCrossChecked: z.boolean().default(false),
  updatedAt: z.iso.datetime({ offset: true }),
});

/**
 * PsuFormFactor
 */
export const zPsuFormFactor = z.enum(['ATX', 'SFX-L', 'SFX']);

/**
 * CaseSpecs
 */
export const zCaseSpecs = z.object({
  supportedFormFactors: z.array(zMotherboardFormFactor).min(1),
  maxGpuLengthMm: z.int().gte(1).lte(2000),
  maxCoolerHeightMm: z.int().gte(1).lte(2000).nullable(),
  radiatorSizesMm: z.array(z.int().gte(1).lte(2000)).nullable(),
  psuFormFactors: z.array(zPsuFormFactor).min(1).nullable(),
  expansionSlotCount: z.int().gte(0).lte(4096).nullable(),
});

/**
 * CasePart
 */
export const zCasePart = z.object({
  id: z
    .string()
    .max(100)
    .regex(/^[a-z0-9][a-z0-9-]*$/),
  category: z.literal('case'),
  name: z.string().min(1).max(120),
  maker: z.string().min(1).max(60),
  model: z.string().min(1).max(60).nullable(),
  color: zColor.nullable(),
  priceJpy: z.int().gte(1).lte(99999999).nullable(),
  priceDate: z.iso.date().nullable(),
  perfScore: z.int().gte(0).lte(100).nullable(),
  amazonUrl: z
    .string()
    .regex(/^https:\/\//)
    .nullable(),
  rakutenUrl: z
    .string()
    .regex(/^https:\/\//)
    .nullable(),
  specs: zCaseSpecs,
  isCrossChecked: z.boolean().default(false),
  updatedAt: z.iso.datetime({ offset: true }),
});

/**
 * PsuModularity
 */
export const zPsuModularity = z.enum(['full', 'semi', 'none']);

/**
 * PsuSpecs
 */
export const zPsuSpecs = z.object({
  wattage: z.int().gte(1).lte(10000),
  rating: z.string().min(1).max(60),
  formFactor: zPsuFormFactor,
  modularity: zPsuModularity.nullable(),
  pcie8PinCount: z.int().gte(0).lte(4096).nullable(),
  has16Pin: z.boolean().nullable(),
});

/**
 * PsuPart
 */
export const zPsuPart = z.object({
  id: z
    .string()
    .max(100)
    .regex(/^[a-z0-9][a-z0-9-]*$/),
  category: z.literal('psu'),
  name: z.string().min(1).max(120),
  maker: z.string().min(1).max(60),
  model: z.string().min(1).max(60).nullable(),
  color: zColor.nullable(),
  priceJpy: z.int().gte(1).lte(99999999).nullable(),
  priceDate: z.iso.date().nullable(),
  perfScore: z.int().gte(0).lte(100).nullable(),
  amazonUrl: z
    .string()
    .regex(/^https:\/\//)
    .nullable(),
  rakutenUrl: z
    .string()
    .regex(/^https:\/\//)
    .nullable(),
  specs: zPsuSpecs,
  isCrossChecked: z.boolean().default(false),
  updatedAt: z.iso.datetime({ offset: true }),
});

/**
 * StorageKind
 */
export const zStorageKind = z.enum(['NVMe', 'SATA SSD', 'HDD']);

/**
 * StorageSpecs
 */
export const zStorageSpecs = z.object({
  kind: zStorageKind,
  capacityGb: z.int().gte(1).lte(1000000),
  interface: z.string().min(1).max(60),
  readSpeedMbPerS: z.int().gte(1).lte(1000000).nullable(),
});

/**
 * StoragePart
 */
export const zStoragePart = z.object({
  id: z
    .string()
    .max(100)
    .regex(/^[a-z0-9][a-z0-9-]*$/),
  category: z.literal('storage'),
  name: z.string().min(1).max(120),
  maker: z.string().min(1).max(60),
  model: z.string().min(1).max(60).nullable(),
  color: zColor.nullable(),
  priceJpy: z.int().gte(1).lte(99999999).nullable(),
  priceDate: z.iso.date().nullable(),
  perfScore: z.int().gte(0).lte(100).nullable(),
  amazonUrl: z
    .string()
    .regex(/^https:\/\//)
    .nullable(),
  rakutenUrl: z
    .string()
    .regex(/^https:\/\//)
    .nullable(),
  specs: zStorageSpecs,
  isCrossChecked: z.boolean().default(false),
  updatedAt: z.iso.datetime({ offset: true }),
});

export const zPart = z.discriminatedUnion('category', [
  zCpuPart,
  zMotherboardPart,
  zMemoryPart,
  zGpuPart,
  zStoragePart,
  zPsuPart,
  zCasePart,
  zCoolerPart,
]);

/**
 * CatalogResponse
 */
export const zCatalogResponse = z.object({
  version: z.int().gte(1).lte(2147483647),
  revision: z.string().min(1).max(100),
  isFull: z.boolean(),
  removedIds: z.array(
    z
      .string()
      .max(100)
      .regex(/^[a-z0-9][a-z0-9-]*$/),
  ),
  parts: z.array(zPart),
});

/**
 * ValidationError
 */
export const zValidationError = z.object({
  loc: z.array(z.union([z.string(), z.int()])),
  msg: z.string(),
  type: z.string(),
  input: z.unknown().optional(),
  ctx: z.record(z.string(), z.unknown()).optional(),
});

/**
 * HTTPValidationError
 */
export const zHttpValidationError = z.object({
  detail: z.array(zValidationError).optional(),
});
