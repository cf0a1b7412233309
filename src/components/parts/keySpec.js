import { formatSpecValue } from './specValue';
import { getLargestFormFactor, getPsuGrade } from '../../../redux/catalog/derivedSpecs';

function formatMemoryStandard(t, { type, speedMts }) {
  return speedMts ? `${type}-${speedMts}` : type;
}

function formatGpuClearance(t, { maxGpuLengthMm }) {
  return t('specs.gpuClearance', { maxGpuLengthMm });
}

/** An entry is a spec name, or a `(t, specs) => text` formatter that abbreviates. */
const KEY_SPECS = {
  cpu: ['socket', 'cores', 'tdpW'],
  motherboard: ['socket', 'memoryType', 'formFactor'],
  memory: [formatMemoryStandard, 'capacityGb'],
  gpu: ['vramGb', 'boardPowerW', 'lengthMm'],
  storage: ['kind', 'capacityGb'],
  psu: ['wattage', (t, specs) => getPsuGrade(specs), 'formFactor'],
  case: [(t, specs) => getLargestFormFactor(specs), formatGpuClearance],
  cooler: ['type', 'heightMm', 'radiatorSizeMm'],
};

function formatKeySpec(t, { category, specs }, keySpec) {
  if (typeof keySpec === 'function') {
    return keySpec(t, specs);
  }
  return specs[keySpec] && formatSpecValue(t, category, keySpec, specs[keySpec]);
}

/**
 * Returns a one-line summary such as "AM5 · 8 cores · 120 W", without unknown specs.
 *
 * @param {import('../../infrastructure/api/generated/types').components['schemas']['Part']} part
 */
export function getKeySpecText(t, part) {
  return KEY_SPECS[part.category]
    .map((keySpec) => formatKeySpec(t, part, keySpec))
    .filter(Boolean)
    .join(' · ');
}
