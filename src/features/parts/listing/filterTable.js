import {
  FORM_FACTORS_LARGEST_FIRST,
  getEfficiencyTier,
  getLargestFormFactor,
  shortenGpuChipset,
} from '../../../../redux/catalog/derivedSpecs';
import { formatSpecValue } from '../../../components/parts/specValue';
import { zColor, zCoolerType } from '../../../infrastructure/api/generated/schemas';

// A filter is `{ name, labelKey, getValue(part), formatValue(t, value), compareValues(first, second) }`.
// `getValue` returns one value, a list of values, or null when the part's value is unknown.

const EFFICIENCY_TIERS = ['Standard', 'Bronze', 'Silver', 'Gold', 'Platinum', 'Titanium'];

function compareAscending(first, second) {
  if (typeof first === 'number') {
    return first - second;
  }
  return first.toLowerCase() < second.toLowerCase() ? -1 : 1;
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
  compareValues: createListComparator(zColor.options),
};

/** A part has the value of every limit that its size is within. */
function createSizeLimits(specName, limitsMm) {
  return {
    getValue: ({ specs }) => specs[specName] && limitsMm.filter((limitMm) => specs[specName] <= limitMm),
    formatValue: (t, limitMm) => t('parts.filters.sizeLimit', { limitMm }),
  };
}

const AVAILABILITY = { compareValues: createListComparator([true, false]) };
const FORM_FACTOR = { compareValues: createListComparator(FORM_FACTORS_LARGEST_FIRST) };

/** For each category, the specs to filter by, each with what differs from a plain spec filter. */
const SPEC_FILTERS = {
  cpu: { socket: {}, generation: {}, cores: {}, hasIgpu: AVAILABILITY, includesCooler: AVAILABILITY },
  motherboard: { socket: {}, chipset: {}, formFactor: FORM_FACTOR, memoryType: {}, hasWifi: AVAILABILITY },
  memory: { type: {}, capacityGb: {}, modules: {}, speedMts: {} },
  gpu: {
    chipset: { formatValue: (t, chipset) => shortenGpuChipset(chipset) },
    vramGb: {},
    lengthMm: createSizeLimits('lengthMm', [200, 250, 280, 300, 330]),
  },
  storage: { kind: {}, capacityGb: {}, interface: {} },
  psu: {
    wattage: {},
    rating: {
      labelKey: 'parts.fields.efficiencyTier',
      getValue: ({ specs }) => getEfficiencyTier(specs),
      compareValues: createListComparator(EFFICIENCY_TIERS),
    },
    formFactor: {},
    modularity: {},
  },
  case: {
    size: {
      ...FORM_FACTOR,
      labelKey: 'parts.fields.caseSize',
      getValue: ({ specs }) => getLargestFormFactor(specs),
      formatValue: (t, formFactor) => formFactor,
    },
    supportedFormFactors: FORM_FACTOR,
    radiatorSizesMm: {},
  },
  cooler: {
    type: { compareValues: createListComparator(zCoolerType.options) },
    radiatorSizeMm: {},
    heightMm: createSizeLimits('heightMm', [80, 130, 155, 160, 165]),
    sockets: {},
  },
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
