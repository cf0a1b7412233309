import castArray from 'lodash/castArray';
import round from 'lodash/round';

const GB_PER_TB = 1000;
const MHZ_PER_GHZ = 1000;

function formatPlain(t, value) {
  return String(value);
}

function formatAvailability(t, isAvailable) {
  return t(isAvailable ? 'specs.available' : 'specs.unavailable');
}

function formatCapacity(t, capacityGb) {
  return capacityGb >= GB_PER_TB ? `${round(capacityGb / GB_PER_TB, 1)} TB` : `${capacityGb} GB`;
}

function formatClock(t, clockMhz) {
  return `${(clockMhz / MHZ_PER_GHZ).toFixed(2).replace(/0$/, '')} GHz`;
}

function formatGeneration(t, generation) {
  return generation.replace(/^Core (\d+)th Gen$/, (match, number) => t('specs.coreGeneration', { number }));
}

function formatConnectorCount(t, count) {
  return count === 0 ? t('specs.none') : t('specs.counts.connectors', { count });
}

// A list formatter also takes a single element, to label it as an option.
function formatList(t, values) {
  return castArray(values).join(' / ') || t('specs.none');
}

function formatSizeList(t, sizesMm) {
  return castArray(sizesMm).length > 0 ? `${formatList(t, sizesMm)} mm` : t('specs.none');
}

function createUnitFormatter(unit) {
  return (t, value) => `${value} ${unit}`;
}

function createCountFormatter(translationKey) {
  return (t, count) => t(translationKey, { count });
}

const formatWatts = createUnitFormatter('W');
const formatMillimeters = createUnitFormatter('mm');

/** For each category, its specs in display order, each with a `(t, value) => text` formatter. */
export const SPEC_TABLE = {
  cpu: {
    socket: formatPlain,
    generation: formatGeneration,
    cores: createCountFormatter('specs.counts.cores'),
    threads: createCountFormatter('specs.counts.threads'),
    boostClockMhz: formatClock,
    tdpW: formatWatts,
    maxPowerW: formatWatts,
    memoryTypes: formatList,
    hasIgpu: formatAvailability,
    includesCooler: formatAvailability,
  },
  motherboard: {
    socket: formatPlain,
    chipset: formatPlain,
    formFactor: formatPlain,
    memoryType: formatPlain,
    memorySlots: formatPlain,
    m2Slots: formatPlain,
    sataPorts: formatPlain,
    hasWifi: formatAvailability,
    hasBiosFlashback: formatAvailability,
  },
  memory: {
    type: formatPlain,
    capacityGb: formatCapacity,
    modules: createCountFormatter('specs.counts.modules'),
    speedMts: createUnitFormatter('MT/s'),
    casLatency: (t, casLatency) => `CL${casLatency}`,
  },
  gpu: {
    chipset: formatPlain,
    vramGb: formatCapacity,
    boardPowerW: formatWatts,
    lengthMm: formatMillimeters,
    slotCount: createCountFormatter('specs.counts.slots'),
    fanCount: (t, count) => (count === 0 ? t('specs.fanless') : t('specs.counts.fans', { count })),
    pcie8PinCount: formatConnectorCount,
    has16Pin: formatAvailability,
    recommendedPsuW: formatWatts,
  },
  storage: {
    kind: formatPlain,
    capacityGb: formatCapacity,
    interface: formatPlain,
    readSpeedMbPerS: createUnitFormatter('MB/s'),
  },
  psu: {
    wattage: formatWatts,
    rating: formatPlain,
    formFactor: formatPlain,
    modularity: (t, modularity) => t(`specs.modularities.${modularity}`),
    pcie8PinCount: formatConnectorCount,
    has16Pin: formatAvailability,
  },
  case: {
    supportedFormFactors: formatList,
    maxGpuLengthMm: formatMillimeters,
    maxCoolerHeightMm: formatMillimeters,
    radiatorSizesMm: formatSizeList,
    psuFormFactors: formatList,
    expansionSlotCount: formatPlain,
  },
  cooler: {
    type: (t, type) => t(`specs.coolerTypes.${type}`),
    sockets: formatList,
    maxTdpW: formatWatts,
    heightMm: formatMillimeters,
    radiatorSizeMm: formatMillimeters,
  },
};
