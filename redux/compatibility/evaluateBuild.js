import { getBuildParts, hasCoreParts } from './buildParts';
import { isFail } from './checks/checkResult';
import { getCheckResults } from './checks/describeChecks';
import { getSlotResults } from './itemProblems';
import { getEstimatedPowerW, getPeakPowerW, getPowerDraw, getRecommendedPsuW, isEstimatePartial } from './power';
import { hasUncheckedConnectors } from './rules/powerRules';
import { findFindings, getActiveRules } from './rules/runRules';
import { countUnpricedItems, getTotalPriceJpy } from '../builds/itemPrice';

function getStatus(items, partsBySlot, problems) {
  if (items.length === 0) {
    return 'empty';
  }
  if (problems.length > 0) {
    return problems.some(isFail) ? 'error' : 'warning';
  }
  return hasCoreParts(partsBySlot) ? 'ok' : 'incomplete';
}

function getPerformanceScore({ cpu, gpu }) {
  if (!cpu || cpu.perfScore === null || gpu?.perfScore === null) {
    return null;
  }
  return gpu ? Math.round((cpu.perfScore + gpu.perfScore) / 2) : cpu.perfScore;
}

/** Returns a skipped fit for each other item that is a PC part, since no rule has its specs. */
function findUncheckedParts(otherItems) {
  return otherItems
    .filter((otherItem) => otherItem.uncheckedCategory)
    .map((otherItem) => ({ code: 'uncheckedPart', slots: [], unknownSlots: [], messageParams: {}, otherItem }));
}

/**
 * Returns the status, totals, five checks, advisories and skipped fits of a build.
 *
 * @typedef {import('../../src/infrastructure/api/generated/types').components['schemas']['Part']} Part
 * @param {{ slot: string, part: Part, quantity: number, priceOverrideJpy?: number | null }[]} items
 */
export function evaluateBuild(items, otherItems = []) {
  const lines = [...items, ...otherItems];
  const partsBySlot = getBuildParts(items, otherItems);
  const { problems, advisories, skippedFits } = findFindings(partsBySlot, getActiveRules(partsBySlot));
  const estimatedPowerW = getEstimatedPowerW(partsBySlot);
  const canRecommendPsu = (partsBySlot.cpu || partsBySlot.gpu) && !isEstimatePartial(partsBySlot);

  return {
    status: getStatus(items, partsBySlot, problems),
    totalPriceJpy: getTotalPriceJpy(lines),
    unpricedItemCount: countUnpricedItems(lines),
    estimatedPowerW,
    power: {
      ...getPowerDraw(partsBySlot),
      peakPowerW: getPeakPowerW(partsBySlot),
      recommendedPsuW: canRecommendPsu ? getRecommendedPsuW(estimatedPowerW) : null,
    },
    coreCount: partsBySlot.cpu?.specs.cores ?? null,
    performanceScore: getPerformanceScore(partsBySlot),
    checks: getCheckResults(partsBySlot, problems),
    problems,
    slotResults: getSlotResults(problems),
    advisories,
    skippedFits: [...skippedFits, ...findUncheckedParts(otherItems)],
    hasUncheckedConnectors: hasUncheckedConnectors(partsBySlot),
  };
}
