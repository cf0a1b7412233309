import { getBuildParts, hasCoreParts } from './buildParts';
import { isFail } from './checks/checkResult';
import { getCheckResults } from './checks/describeChecks';
import { getSlotResults } from './itemProblems';
import { getPeakPowerW, getPowerDraw, getRecommendedPsuW, sumPowerDraw } from './power';
import { hasUncheckedConnectors } from './rules/powerRules';
import { findFindings, getActiveRules } from './rules/runRules';
import { countUnpricedItems, getTotalPriceJpy } from '../builds/itemPrice';

function getStatus(items, parts, problems) {
  if (items.length === 0) {
    return 'empty';
  }
  if (problems.length > 0) {
    return problems.some(isFail) ? 'error' : 'warning';
  }
  return hasCoreParts(parts) ? 'ok' : 'incomplete';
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
 * Returns the status, totals, five checks and advisories of a build.
 *
 * @typedef {import('../../src/infrastructure/api/generated/types').components['schemas']['Part']} Part
 * @param {{ slot: string, part: Part, quantity: number, priceOverrideJpy?: number | null }[]} items
 */
export function evaluateBuild(items, otherItems = []) {
  const lines = [...items, ...otherItems];
  const parts = getBuildParts(items);
  const { problems, advisories, skippedFits } = findFindings(parts, getActiveRules(parts));
  const powerDraw = getPowerDraw(parts);
  const estimatedPowerW = sumPowerDraw(powerDraw);

  return {
    status: getStatus(items, parts, problems),
    totalPriceJpy: getTotalPriceJpy(lines),
    unpricedItemCount: countUnpricedItems(lines),
    estimatedPowerW,
    power: {
      ...powerDraw,
      peakPowerW: getPeakPowerW(parts),
      recommendedPsuW: parts.cpu || parts.gpu ? getRecommendedPsuW(estimatedPowerW) : null,
    },
    coreCount: parts.cpu?.specs.cores ?? null,
    performanceScore: getPerformanceScore(parts),
    checks: getCheckResults(parts, problems),
    problems,
    slotResults: getSlotResults(problems),
    advisories,
    skippedFits: [...skippedFits, ...findUncheckedParts(otherItems)],
    hasUncheckedConnectors: hasUncheckedConnectors(parts),
  };
}

/** Returns whether nothing is left to do: the status is OK, no part is missing and no fit was skipped. */
export function isReadyToBuild({ status, advisories, skippedFits }) {
  return status === 'ok' && skippedFits.length === 0 && advisories.every(({ severity }) => severity !== 'missing');
}
