import mapValues from 'lodash/mapValues';

import { countUnpricedItems, getTotalPriceJpy } from '../builds/itemPrice';
import { findConflict, findSkippedFits, FITS } from './advisories/fits';
import { findInfoAdvisories } from './advisories/infoAdvisories';
import { findMissingPartAdvisories } from './advisories/missingParts';
import { getBuildParts, hasCoreParts } from './buildParts';
import { isFail } from './checks/checkResult';
import { CHECKS } from './checks/checks';
import { getSlotResults } from './itemProblems';
import { getPowerDraw, getRecommendedPsuW, sumPowerDraw } from './power';
import { collectProblems } from './problems';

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

/**
 * Returns the status, totals, five checks and advisories of a build.
 *
 * @typedef {import('../../src/infrastructure/api/generated/types').components['schemas']['Part']} Part
 * @param {{ slot: string, part: Part, quantity: number, priceOverrideJpy?: number | null }[]} items
 */
export function evaluateBuild(items, otherItems = []) {
  const lines = [...items, ...otherItems];
  const parts = getBuildParts(items);
  const checks = mapValues(CHECKS, ({ runCheck }) => runCheck(parts));
  const conflicts = FITS.map((fit) => findConflict(fit, parts)).filter(Boolean);
  const problems = collectProblems(Object.values(checks), conflicts);
  const powerDraw = getPowerDraw(parts);
  const estimatedPowerW = sumPowerDraw(powerDraw);

  return {
    status: getStatus(items, parts, problems),
    totalPriceJpy: getTotalPriceJpy(lines),
    unpricedItemCount: countUnpricedItems(lines),
    estimatedPowerW,
    power: { ...powerDraw, recommendedPsuW: parts.cpu || parts.gpu ? getRecommendedPsuW(estimatedPowerW) : null },
    coreCount: parts.cpu?.specs.cores ?? null,
    performanceScore: getPerformanceScore(parts),
    checks,
    problems,
    slotResults: getSlotResults(problems),
    advisories: [...conflicts, ...findMissingPartAdvisories(parts), ...findInfoAdvisories(parts, checks)],
    skippedFits: findSkippedFits(parts),
  };
}
