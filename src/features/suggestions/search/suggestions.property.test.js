import * as fc from 'fast-check';

import { getCpuIndex, getMemoryGb, getStorageGb, getWorkloadScore } from './scores';
import { WORKLOADS } from './suggestionRules';
import { createSuggestions, findSuggestion, listParts } from './suggestions';
import { createUpgrades, findUpgrades } from './upgrades';
import { getBuildParts } from '../../../../redux/compatibility/buildParts';
import { evaluateBuild } from '../../../../redux/compatibility/evaluateBuild';
import { PROPERTY_SEED } from '../../../../test/buildArbitraries';
import { createItems } from '../../../../test/partFactories';
import { suggestionRequestArbitrary } from '../../../../test/suggestionArbitraries';

function runSearch(request) {
  const { partsByCategory, workloadName, preferences, keptSlots, budgetsJpy } = request;
  const workload = WORKLOADS[workloadName];
  const keptParts = keptSlots.map((slot) => partsByCategory[slot][0]);
  const suggestions = createSuggestions(partsByCategory, workload, { keptParts, preferences });
  return { ...request, workload, keptParts, suggestions, budgetsJpy: [...budgetsJpy].sort((a, b) => a - b) };
}

// Each sample is searched once, and every test reads the results.
let samples;
beforeAll(async () => {
  samples = (await fc.sample(suggestionRequestArbitrary, { seed: PROPERTY_SEED, numRuns: 120 })).map(runSearch);
});

const getCodes = (findings) => findings.map(({ code }) => code);
const evaluateParts = (parts) => evaluateBuild(createItems(parts));
const getNewParts = (parts, keptParts) => parts.filter((part) => !keptParts.includes(part));
const sumPrices = (parts) => parts.reduce((sum, part) => sum + (part.priceJpy ?? NaN), 0);
const listPairs = (list) => list.slice(1).map((element, index) => [list[index], element]);

describe('a suggestion', () => {
  let cases;
  beforeAll(() => {
    cases = samples.flatMap((sample) => sample.suggestions.map((suggestion) => ({ ...sample, suggestion })));
  });

  test('exists for most samples', () => {
    expect(samples.filter(({ suggestions }) => suggestions.length > 0).length).toBeGreaterThan(samples.length / 2);
  });

  test('buys only priced parts, within its budget', () => {
    for (const { suggestions, keptParts, budgetsJpy } of samples) {
      for (const budgetJpy of budgetsJpy) {
        const parts = findSuggestion(suggestions, budgetJpy).suggestion?.parts ?? [];
        expect(sumPrices(getNewParts(parts, keptParts))).toBeLessThanOrEqual(budgetJpy);
      }
    }
  });

  test('has the kept parts, and no other part in their slots', () => {
    for (const { suggestion, keptParts, keptSlots } of cases) {
      expect(suggestion.parts.filter(({ category }) => keptSlots.includes(category))).toEqual(keptParts);
    }
  });

  test('meets the preferences with each new part', () => {
    for (const { suggestion, keptParts, preferences } of cases) {
      const violatingParts = getNewParts(suggestion.parts, keptParts).filter(
        ({ category, color, specs }) =>
          (preferences.isWhite && ['case', 'gpu', 'motherboard', 'cooler'].includes(category) && color !== 'white') ||
          (preferences.isCompact && category === 'case' && specs.supportedFormFactors.includes('ATX')) ||
          (preferences.gpuMaker && category === 'gpu' && specs.chipset !== 'GeForce RTX') ||
          (preferences.hasWifi && category === 'motherboard' && !specs.hasWifi),
      );
      expect(violatingParts).toEqual([]);
    }
  });

  test('is complete, with no problem that the kept parts do not have', () => {
    for (const { suggestion, keptParts } of cases) {
      const { status, problems, advisories } = evaluateParts(suggestion.parts);
      expect(status).not.toBe('incomplete');
      expect(advisories.filter(({ severity }) => severity === 'missing')).toEqual([]);
      expect(getCodes(problems)).toEqual(getCodes(evaluateParts(keptParts).problems));
    }
  });

  test('has a fit to confirm only where a kept part lacks the figure', () => {
    for (const { suggestion, keptSlots } of cases) {
      const unknownSlots = evaluateParts(suggestion.parts).skippedFits.flatMap((fit) => fit.unknownSlots);
      expect(keptSlots).toEqual(expect.arrayContaining(unknownSlots));
    }
  });

  test('of a new build has no note but a BIOS update through Flashback', () => {
    for (const { suggestion } of cases.filter(({ keptParts }) => keptParts.length === 0)) {
      const { advisories } = evaluateParts(suggestion.parts);
      expect(advisories.filter(({ messageParams }) => !messageParams.hasBiosFlashback)).toEqual([]);
    }
  });

  test.each([
    ['total', ({ totalPriceJpy }) => totalPriceJpy],
    ['workload score', ({ partsBySlot }, workload) => getWorkloadScore(partsBySlot, workload)],
    ['CPU index', ({ partsBySlot }, workload) => getCpuIndex(partsBySlot.cpu, workload) ?? 0],
    ['graphics index', ({ partsBySlot }) => partsBySlot.gpu?.perfScore ?? 0],
    ['memory', ({ partsBySlot }) => getMemoryGb(partsBySlot)],
    ['storage', ({ partsBySlot }) => getStorageGb(partsBySlot)],
  ])('for a higher budget never has a lower %s', (_, getFigure) => {
    for (const { suggestions, workload } of samples) {
      for (const [cheaper, costlier] of listPairs(suggestions)) {
        expect(getFigure(costlier, workload)).toBeGreaterThanOrEqual(getFigure(cheaper, workload));
      }
    }
  });
});

describe('an upgrade', () => {
  let upgradeSamples;
  let cases;

  // The cheapest suggestion of a sample is the current PC.
  beforeAll(() => {
    upgradeSamples = samples
      .filter(({ suggestions }) => suggestions.length > 0)
      .map((sample) => {
        const currentParts = sample.suggestions[0].parts;
        const items = createItems(currentParts);
        const upgrades = createUpgrades(sample.partsByCategory, sample.workload, items);
        return { ...sample, currentParts, current: getBuildParts(items), upgrades };
      });
    cases = upgradeSamples.flatMap((sample) => sample.upgrades.map((upgrade) => ({ ...sample, upgrade })));
  });

  test('of each kind exists for some sample', () => {
    expect(new Set(cases.map(({ upgrade }) => upgrade.kind))).toEqual(new Set(['gpu', 'cpu', 'both', 'platform']));
  });

  test('costs what its new parts cost, within its budget', () => {
    for (const { upgrades, currentParts, budgetsJpy } of upgradeSamples) {
      for (const budgetJpy of budgetsJpy) {
        for (const { items } of findUpgrades(upgrades, budgetJpy).upgrades) {
          const costJpy = sumPrices(getNewParts(listParts(items), currentParts));
          expect(evaluateBuild(items).totalPriceJpy).toBe(costJpy);
          expect(costJpy).toBeLessThanOrEqual(budgetJpy);
        }
      }
    }
  });

  test('replaces a CPU or a card only with a faster one', () => {
    for (const { upgrade, current, workload } of cases) {
      const { cpu, gpu } = upgrade.partsBySlot;
      expect(cpu === current.cpu || getCpuIndex(cpu, workload) > getCpuIndex(current.cpu, workload)).toBe(true);
      expect(gpu === current.gpu || gpu.perfScore > (current.gpu?.perfScore ?? 0)).toBe(true);
    }
  });

  test('keeps the case and the drives', () => {
    for (const { upgrade, current } of cases) {
      expect(upgrade.partsBySlot).toMatchObject({ case: current.case, drives: current.drives });
    }
  });

  test('adds no problem and leaves no part missing', () => {
    for (const { upgrade, currentParts } of cases) {
      const { problems, advisories } = evaluateBuild(upgrade.items);
      expect(getCodes(evaluateParts(currentParts).problems)).toEqual(expect.arrayContaining(getCodes(problems)));
      expect(advisories.filter(({ severity }) => severity === 'missing')).toEqual([]);
    }
  });

  test('has a fit to confirm only where a kept part lacks the figure', () => {
    for (const { upgrade } of cases) {
      const unknownSlots = evaluateBuild(upgrade.items).skippedFits.flatMap((fit) => fit.unknownSlots);
      expect(unknownSlots.filter((slot) => upgrade.newSlots.includes(slot))).toEqual([]);
    }
  });

  test('that ranks first for a higher budget never scores lower', () => {
    for (const { upgrades, budgetsJpy } of upgradeSamples) {
      const bestScores = budgetsJpy.map((budgetJpy) => findUpgrades(upgrades, budgetJpy).upgrades[0]?.score ?? 0);
      expect(bestScores).toEqual([...bestScores].sort((a, b) => a - b));
    }
  });
});
