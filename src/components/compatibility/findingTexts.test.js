import { getExplanation, getPlainExplanation, getUncheckedText } from './findingTexts';
import { createEvaluatedBuild, evaluateParts } from '../../../test/createEvaluatedBuild';
import {
  createCase,
  createCooler,
  createCpu,
  createGpu,
  createMotherboard,
  createPsu,
  createStorage,
} from '../../../test/partFactories';
import { createI18n } from '../../infrastructure/i18n/createI18n';

const { t } = createI18n('en');

function listFindings({ checks, advisories }) {
  return [...Object.values(checks).flatMap(({ findings }) => findings), ...advisories];
}

function explainFinding(code, parts) {
  return getPlainExplanation(
    t,
    listFindings(evaluateParts(parts)).find((finding) => finding.code === code),
  );
}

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

  test.each([
    ['with a PSU', [createCpu(), createPsu()]],
    ['without a PSU', [createCpu()]],
  ])('of the PSU check %s says that the estimate leaves out an unchecked card', (_, parts) => {
    const otherItems = [{ priceJpy: null, quantity: 1, uncheckedCategory: 'gpu' }];
    const { evaluation } = createEvaluatedBuild(parts, { otherItems });

    expect(getPlainExplanation(t, evaluation.checks.psu.findings[0])).toContain('leaves out');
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

test.each([
  [{ pcie8PinCount: 1 }, { pcie8PinCount: 2 }, false],
  [{ pcie8PinCount: 0 }, { pcie8PinCount: null }, false],
  [{ pcie8PinCount: 1 }, { pcie8PinCount: null }, true],
  [{ pcie8PinCount: null }, { pcie8PinCount: 2 }, true],
  [{ has16Pin: true }, { has16Pin: null }, true],
])('the closing line names connectors for a card with %j and a PSU with %j: %s', (gpuSpecs, psuSpecs, expected) => {
  const text = getUncheckedText(t, evaluateParts([createGpu(gpuSpecs), createPsu(psuSpecs)]));

  expect(text.includes('power connectors')).toBe(expected);
});

test('a Core generation is named in Japanese', () => {
  const parts = [createCpu({ generation: 'Core 14th Gen' }), createMotherboard({ chipset: 'B760' })];

  expect(getExplanation(createI18n('ja').t, evaluateParts(parts).advisories[0])).toContain('第14世代Core');
});
