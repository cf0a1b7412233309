import max from 'lodash/max';

import { getPsuGrade, PSU_GRADES } from '../../catalog/derivedSpecs';

const BYTES_PER_TRANSFER = 8;

/** The specs that a product's text can state, each with the token that states it and the reader of its values. */
export const SPEC_NOTATIONS = [
  {
    pattern: /(\d+)gbx(\d)\b/,
    readSpecs: (moduleGb, moduleCount) => ({ moduleGb: Number(moduleGb), moduleCount: Number(moduleCount) }),
  },
  { pattern: /(\d+(?:\.\d+)?) ?ti?b\b|(\d\d?)t\b/, readSpecs: (tb, shortTb) => ({ sizeGb: (tb ?? shortTb) * 1000 }) },
  { pattern: /(\d+) ?gi?b\b|(\d{1,3})g\b/, readSpecs: (gb, shortGb) => ({ sizeGb: Number(gb ?? shortGb) }) },
  { pattern: /(\d{3,4}) ?(?:w|watts?)\b/, readSpecs: (wattage) => ({ wattage: Number(wattage) }) },
  {
    pattern: /ddr([345])-?(\d{4})(?: ?mhz|mt\/s)?/,
    readSpecs: (generation, speedMts) => ({ memoryType: `DDR${generation}`, speedMts: Number(speedMts) }),
  },
  { pattern: /ddr([345])/, readSpecs: (generation) => ({ memoryType: `DDR${generation}` }) },
  {
    pattern: /pc([345])[ -]?(\d{5})\b/,
    readSpecs: (generation, mbPerS) => ({ memoryType: `DDR${generation}`, speedMts: mbPerS / BYTES_PER_TRANSFER }),
  },
  { pattern: /(\d{4}) ?(?:mhz|mt\/s)/, readSpecs: (speedMts) => ({ speedMts: Number(speedMts) }) },
  { pattern: /cl? ?(1[4-9]|[2-5]\d)\b/, readSpecs: (casLatency) => ({ casLatency: Number(casLatency) }) },
].map((notation) => ({ ...notation, tokenPattern: new RegExp(`^(?:${notation.pattern.source})$`) }));

/** Returns the specs that the folded `tokenText` states, or undefined. */
export function readTokenSpecs(tokenText) {
  const notation = SPEC_NOTATIONS.find(({ tokenPattern }) => tokenPattern.test(tokenText));
  return notation?.readSpecs(...tokenText.match(notation.tokenPattern).slice(1));
}

// A number without a unit counts as a spec if memory or power supplies are sold with it.
const isPlausibleSpeed = (number) => number >= 2133 && number < 10_000;
const isPlausibleWattage = (number) => number >= 400 && number <= 1650 && number % 50 === 0;

/** Returns the specs that `tokens` state. Of two values of a spec, the first counts. */
export function getStatedSpecs(tokens) {
  const tokenSpecs = tokens.map((token) => token.specs).filter(Boolean);
  const sizesGb = tokenSpecs.map(({ sizeGb }) => sizeGb).filter(Boolean);
  const hasWord = (...words) => tokens.some(({ text }) => words.some((word) => text.startsWith(word)));
  return {
    bareSpeedMts: tokens.map(({ word }) => Number(word.text)).find(isPlausibleSpeed),
    wattage: tokens.map(({ text }) => Number(text)).find(isPlausibleWattage),
    ...Object.assign({}, ...tokenSpecs.reverse()),
    maxSizeGb: max(sizesGb),
    isSsd: hasWord('ssd', 'nvme', 'solidstate', 'm2'),
    grade: PSU_GRADES.findLast((grade) => tokens.some(({ text }) => text === grade.toLowerCase())),
    isNvme: hasWord('nvme'),
    isHdd: hasWord('hdd') || tokens.some(({ text }) => text.endsWith('rpm')),
  };
}

// 1 TB is sold as 1000 or 1024 GB, and PC4-21300 as 2666 or 2667 MT/s.
function isRoughly(statedValue, value, tolerance) {
  return statedValue === undefined || Math.abs(statedValue - value) <= tolerance;
}

function isUnstatedOrEqual(statedValue, value) {
  return statedValue === undefined || value === null || statedValue === value;
}

/** `matches` tells whether stated specs fit a part's. `identifyingSpecs` tell products of one name apart. */
const SPEC_RULES = {
  motherboard: { matches: (stated, specs) => isUnstatedOrEqual(stated.memoryType, specs.memoryType) },
  memory: {
    matches: (stated, { type, capacityGb, modules, speedMts, casLatency }) =>
      isUnstatedOrEqual(stated.moduleCount, modules) &&
      (stated.moduleGb ? stated.moduleGb * modules === capacityGb : isUnstatedOrEqual(stated.maxSizeGb, capacityGb)) &&
      isUnstatedOrEqual(stated.memoryType, type) &&
      isRoughly(stated.speedMts ?? stated.bareSpeedMts, speedMts, 10) &&
      isUnstatedOrEqual(stated.casLatency, casLatency),
    identifyingSpecs: ['type', 'capacityGb', 'modules', 'speedMts'],
  },
  gpu: { matches: (stated, { vramGb }) => isUnstatedOrEqual(stated.sizeGb, vramGb), identifyingSpecs: ['vramGb'] },
  storage: {
    matches: ({ sizeGb, isSsd, isNvme, isHdd }, { capacityGb, kind }) =>
      isRoughly(sizeGb, capacityGb, capacityGb >= 1000 ? capacityGb * 0.03 : 0) &&
      (isHdd === isSsd || isHdd === (kind === 'HDD')) &&
      (!isNvme || kind === 'NVMe'),
    identifyingSpecs: ['kind', 'capacityGb'],
  },
  psu: {
    matches: (stated, specs) =>
      isUnstatedOrEqual(stated.wattage, specs.wattage) && isUnstatedOrEqual(stated.grade, getPsuGrade(specs)),
    identifyingSpecs: ['wattage'],
  },
};

export function hasSpecRules(category) {
  return category in SPEC_RULES;
}

export function matchesStatedSpecs(statedSpecs, { category, specs }) {
  return SPEC_RULES[category]?.matches(statedSpecs, specs) ?? true;
}

export function getIdentifyingSpecs({ category, specs }) {
  return (SPEC_RULES[category]?.identifyingSpecs ?? []).map((specName) => specs[specName]);
}

/** Returns the number that a text may state without its unit: a wattage, a memory speed or a drive's gigabytes. */
export function getMainFigure({ category, specs }) {
  return { psu: specs.wattage, memory: specs.speedMts, storage: specs.capacityGb }[category];
}
