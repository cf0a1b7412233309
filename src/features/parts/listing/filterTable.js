import memoize from 'lodash/memoize';

import {
  FORM_FACTORS_LARGEST_FIRST,
  getPsuGrade,
  PSU_GRADES,
  getLargestFormFactor,
  shortenGpuChipset,
} from '../../../../redux/catalog/derivedSpecs';
import { formatSpecValue } from '../../../components/parts/specValue';
import { zColor, zCoolerType } from '../../../infrastructure/api/generated/schemas';
import { getNameSortKey } from '../../../infrastructure/nameSortKey';

// A filter is `{ name, labelKey, getValue(part), formatValue(t, value), getSortKey(value) }`.
// `getValue` returns one value, a list of values, or null when the part's value is unknown.

function getNaturalSortKey(value) {
  return typeof value === 'string' ? getNameSortKey(value) : value;
}

function createListOrder(orderedValues) {
  return (value) => orderedValues.indexOf(value);
}

const MAKER_FILTER = {
  name: 'maker',
  labelKey: 'parts.fields.maker',
  getValue: (part) => part.maker,
  formatValue: (t, maker) => maker,
  getSortKey: getNaturalSortKey,
};

const COLOR_FILTER = {
  name: 'color',
  labelKey: 'parts.fields.color',
  getValue: (part) => part.color,
  formatValue: (t, color) => t(`parts.colors.${color}`),
  getSortKey: createListOrder(zColor.options),
};

/** A part has the value of every limit that its size is within. */
function createSizeLimits(specName, limitsMm) {
  const getLimits = memoize((sizeMm) => limitsMm.filter((limitMm) => sizeMm <= limitMm));
  return {
    getValue: ({ specs }) => specs[specName] && getLimits(specs[specName]),
    formatValue: (t, limitMm) => t('parts.filters.sizeLimit', { limitMm }),
  };
}

const AVAILABILITY = { getSortKey: createListOrder([true, false]) };
const FORM_FACTOR = { getSortKey: createListOrder(FORM_FACTORS_LARGEST_FIRST) };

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
      labelKey: 'parts.fields.psuGrade',
      getValue: ({ specs }) => getPsuGrade(specs),
      getSortKey: createListOrder(PSU_GRADES),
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
    type: { getSortKey: createListOrder(zCoolerType.options) },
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
    getSortKey: getNaturalSortKey,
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
