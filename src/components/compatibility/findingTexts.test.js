import * as fc from 'fast-check';
import uniqBy from 'lodash/uniqBy';

import {
  getAdvisoryTitle,
  getBadgeText,
  getExplanation,
  getFixTitle,
  getMissingPartsText,
  getPlainExplanation,
  getSlotNote,
  getUncheckedText,
} from './findingTexts';
import { FITS } from '../../../redux/compatibility/advisories/fits';
import { evaluateBuild } from '../../../redux/compatibility/evaluateBuild';
import { buildArbitrary, PROPERTY_SEED } from '../../../test/buildArbitraries';
import {
  createCase,
  createCooler,
  createCpu,
  createGpu,
  createItems,
  createMemory,
  createMotherboard,
  createPsu,
  createStorage,
} from '../../../test/partFactories';
import { createI18n } from '../../infrastructure/i18n/createI18n';

const { t } = createI18n('en');

function evaluateParts(parts) {
  return evaluateBuild(createItems(parts));
}

function listFindings({ checks, advisories }) {
  return [...Object.values(checks).flatMap(({ findings }) => findings), ...advisories];
}

function explainFinding(code, parts) {
  return getPlainExplanation(
    t,
    listFindings(evaluateParts(parts)).find((finding) => finding.code === code),
  );
}

describe.each(['en', 'ja'])('in %s', (language) => {
  const translate = createI18n(language).t;
  // A missing text appears as its key, and a missing value as its placeholder or as an empty bold span.
  const INCOMPLETE_TEXT_PATTERN = /compatibility\.|common\.|\{\{|\$t|undefined|null|NaN|\*{4}/;
  let findings;

  beforeAll(async () => {
    const builds = await fc.sample(buildArbitrary, { seed: PROPERTY_SEED, numRuns: 3000 });
    findings = uniqBy(
      builds.map(evaluateBuild).flatMap(listFindings),
      ({ code, contributingSlots, messageParams }) => `${code} ${contributingSlots} ${messageParams.missingParts}`,
    );
  });

  function findIncompleteTexts(texts) {
    return texts.filter((text) => INCOMPLETE_TEXT_PATTERN.test(text));
  }

  test('there are texts for exactly the codes that the rules report', () => {
    const translatedCodes = Object.keys(translate('compatibility.findings', { returnObjects: true }));

    expect(new Set(translatedCodes)).toEqual(new Set(findings.map(({ code }) => code)));
  });

  test('every finding and advisory has an explanation', () => {
    expect(findIncompleteTexts(findings.map((finding) => getExplanation(translate, finding)))).toEqual([]);
  });

  test('every advisory has a title', () => {
    const advisories = findings.filter(({ severity }) => severity);

    expect(findIncompleteTexts(advisories.map((advisory) => getAdvisoryTitle(translate, advisory)))).toEqual([]);
  });

  test('every problem has a fix title, and a note and a badge for each of its slots', () => {
    const problems = findings.filter(({ result, severity }) =>
      ['fail', 'warn', 'conflict'].includes(result ?? severity),
    );
    const texts = problems.flatMap((problem) => [
      getFixTitle(translate, problem),
      ...problem.slots.map((slot) => getSlotNote(translate, problem, slot)),
      ...problem.slots.concat(problem.contributingSlots ?? []).map((slot) => getBadgeText(translate, problem, slot)),
    ]);

    expect(findIncompleteTexts(texts)).toEqual([]);
  });

  test('every fit has a name', () => {
    const text = getUncheckedText(translate, { skippedFits: FITS.map(({ code }) => code) });

    expect(text).not.toMatch(INCOMPLETE_TEXT_PATTERN);
  });
});

describe('an explanation', () => {
  test('marks the actual values as bold', () => {
    const [problem] = evaluateParts([createCpu({ socket: 'LGA1851' }), createMotherboard({ socket: 'AM5' })]).problems;

    expect(getExplanation(t, problem)).toContain('the CPU is **LGA1851** and the board is **AM5**');
  });

  test.each([
    ['Choose a motherboard to run this check.', [createCpu()]],
    ['Choose a CPU and a motherboard to run this check.', []],
  ])('names the parts to choose: %s', (expectedText, parts) => {
    expect(explainFinding('partsMissing', parts)).toBe(expectedText);
  });

  test.each([
    ['coolerInsufficient', 95],
    ['coolerLowHeadroom', 130],
    ['coolerSufficient', 180],
    ['coolerBelowPeakPower', 180],
  ])('of %s calls an estimated rating an estimate', (code, maxTdpW) => {
    const parts = [createCpu({ tdpW: 125, maxPowerW: 250 }), createCooler({ maxTdpW, isTdpEstimated: true })];

    expect(explainFinding(code, parts)).toContain(`${maxTdpW} W (Kumiki’s estimate)`);
  });

  test('does not call a published rating an estimate', () => {
    expect(explainFinding('coolerSufficient', [createCpu(), createCooler({ isTdpEstimated: false })])).not.toContain(
      'estimate',
    );
  });

  test.each([
    [0, 'this motherboard has none.'],
    [1, 'has only 1 M.2 slot.'],
    [2, 'has only 2 M.2 slots.'],
  ])('stays grammatical with an m2Slots of %i', (m2Slots, expectedText) => {
    const parts = [createMotherboard({ m2Slots }), createStorage(), createStorage(), createStorage()];

    expect(explainFinding('m2SlotsExceeded', parts)).toContain(expectedText);
  });

  test('says that a case has no radiator mount instead of listing no sizes', () => {
    const parts = [createCooler({ type: 'AIO', radiatorSizeMm: 240 }), createCase({ radiatorSizesMm: [] })];

    expect(explainFinding('radiatorUnsupported', parts)).toContain('has no radiator mount');
  });

  test('says that a card fits exactly instead of having 0 mm to spare', () => {
    const parts = [createMotherboard(), createGpu({ lengthMm: 300 }), createCase({ maxGpuLengthMm: 300 })];

    expect(explainFinding('caseFitsMotherboardAndGpu', parts)).toContain('exactly as long as the case allows');
  });

  test.each([
    [true, 'BIOS Flashback'],
    [false, 'Ask the shop'],
    [null, 'Ask the shop'],
  ])('of biosUpdate with hasBiosFlashback %s advises "%s"', (hasBiosFlashback, expectedText) => {
    const parts = [createCpu({ generation: 'Ryzen 9000' }), createMotherboard({ chipset: 'B650', hasBiosFlashback })];

    expect(explainFinding('biosUpdate', parts)).toContain(expectedText);
  });
});

describe('getMissingPartsText', () => {
  const otherCoreParts = [createMotherboard(), createMemory(), createPsu(), createCase()];

  test('lists everything that an OK build still needs', () => {
    const evaluation = evaluateParts([createCpu({ hasIgpu: false, includesCooler: false }), ...otherCoreParts]);

    expect(getMissingPartsText(t, evaluation)).toBe('needs a graphics card, a cooler and a drive');
  });

  test('is null when nothing is missing', () => {
    expect(getMissingPartsText(t, evaluateParts([createCpu(), createStorage(), ...otherCoreParts]))).toBeNull();
  });

  test('is null when the status is not OK', () => {
    expect(getMissingPartsText(t, evaluateParts([createCpu({ socket: 'AM4' }), ...otherCoreParts]))).toBeNull();
  });
});

test('getUncheckedText names each fit that was skipped for an unknown value', () => {
  const parts = [createCooler(), createPsu(), createCase({ maxCoolerHeightMm: null, psuFormFactors: null })];

  expect(getUncheckedText(t, evaluateParts(parts))).toContain('skipped cooler height and power supply size');
});
