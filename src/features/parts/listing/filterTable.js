import { FORM_FACTORS_LARGEST_FIRST, getEfficiencyTier } from '../../../components/parts/derivedSpecs';
import { formatSpecValue } from '../../../components/parts/specValue';

// A filter is `{ name, labelKey, getValue(part), formatValue(t, value), compareValues(first, second) }`.
// `getValue` returns one value, a list of values, or null when the part's value is unknown.

const COLORS = ['black', 'white', 'other'];
const EFFICIENCY_TIERS = ['Standard', 'Bronze', 'Silver', 'Gold', 'Platinum', 'Titanium'];
const GPU_LENGTH_LIMITS_MM = [200, 250, 280, 300, 330];

function compareAscending(first, second) {
  return typeof first === 'number' ? first - second : first.toLowerCase().localeCompare(second.toLowerCase());
}

function createListComparator(orderedValues) {
  return (first, second) => orderedValues.indexOf(first) - orderedValues.indexOf(second);
}

const MAKER_FILTER = {
  name: 'maker',
  labelKey: 'parts.fields.maker',
  getValue: (part) => part.maker,
  formatValue: (t, maker) => maker,
  compareValues: compareAscending,
};

const COLOR_FILTER = {
  name: 'color',
  labelKey: 'parts.fields.color',
  getValue: (part) => part.color,
  formatValue: (t, color) => t(`parts.colors.${color}`),
  compareValues: createListComparator(COLORS),
};

const AVAILABILITY = { compareValues: createListComparator([true, false]) };
const FORM_FACTOR = { compareValues: createListComparator(FORM_FACTORS_LARGEST_FIRST) };

/** For each category, the specs to filter by, each with what differs from a plain spec filter. */
const SPEC_FILTERS = {
  cpu: { socket: {}, generation: {}, cores: {}, hasIgpu: AVAILABILITY, includesCooler: AVAILABILITY },
  motherboard: { socket: {}, chipset: {}, formFactor: FORM_FACTOR, memoryType: {}, hasWifi: AVAILABILITY },
  memory: { type: {}, capacityGb: {}, modules: {}, speedMts: {} },
  gpu: {
    chipset: { formatValue: (t, chipset) => chipset.replace(/^(GeForce|Radeon) /, '') },
    vramGb: {},
    lengthMm: {
      getValue: ({ specs }) => GPU_LENGTH_LIMITS_MM.filter((limitMm) => specs.lengthMm <= limitMm),
      formatValue: (t, limitMm) => t('parts.filters.maxLength', { limitMm }),
    },
  },
  storage: { kind: {}, capacityGb: {}, interface: {} },
  psu: {
    wattage: {},
    rating: {
      getValue: ({ specs }) => getEfficiencyTier(specs),
      compareValues: createListComparator(EFFICIENCY_TIERS),
    },
    formFactor: {},
    modularity: {},
  },
  case: { supportedFormFactors: FORM_FACTOR, radiatorSizesMm: {} },
  cooler: { type: { compareValues: createListComparator(['air', 'AIO']) }, radiatorSizeMm: {}, sockets: {} },
};

function createSpecFilter(category, specName, overrides) {
  return {
    name: specName,
    labelKey: `specs.labels.${category}.${specName}`,
    getValue: (part) => part.specs[specName],
    formatValue: (t, value) => formatSpecValue(t, category, specName, value),
    compareValues: compareAscending,
    ...overrides,
  };
}

/** @param {string | null} category null for all categories */
export function getFilters(category) {
  const specFilters = Object.entries(SPEC_FILTERS[category] ?? {}).map(([specName, overrides]) =>
    createSpecFilter(category, specName, overrides),
  );
  return [...specFilters, COLOR_FILTER, MAKER_FILTER];
}
