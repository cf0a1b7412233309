import { hasCoreParts } from '../buildParts';

// A spec is compared with `false` because an unknown (null) value raises no advisory.
const MISSING_PART_RULES = [
  { code: 'noVideoOutput', slot: 'gpu', isMissing: ({ cpu, gpu }) => !gpu && cpu.specs.hasIgpu === false },
  { code: 'noCooler', slot: 'cooler', isMissing: ({ cpu, cooler }) => !cooler && cpu.specs.includesCooler === false },
  { code: 'noStorage', slot: 'storage', isMissing: ({ drives }) => drives.length === 0 },
];

/** Returns an advisory for each part that the build still needs. `slots[0]` is the slot to fill. */
export function findMissingPartAdvisories(parts) {
  if (!hasCoreParts(parts)) {
    return [];
  }
  return MISSING_PART_RULES.filter(({ isMissing }) => isMissing(parts)).map(({ code, slot }) => ({
    code,
    severity: 'missing',
    slots: [slot],
    messageParams: {},
  }));
}
