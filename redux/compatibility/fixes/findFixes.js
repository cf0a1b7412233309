import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { getUnitPriceJpy } from '../../builds/itemPrice';
import { getBuildParts } from '../buildParts';
import { evaluateBuild } from '../evaluateBuild';
import { isItemInvolved } from '../itemProblems';
import { findReduction } from './findReduction';
import { findSwaps } from './findSwaps';
import { isCleanSwap } from './swapOrder';

function getInvolvedItems(items, problem) {
  const slotOrder = [...problem.slots, ...(problem.contributingSlots ?? [])];
  const involvedItems = items.filter((item) => isItemInvolved(problem, item));
  // Identical drives would repeat the same fixes.
  const distinctItems = uniqBy(involvedItems, (item) => `${item.part.id} ${getUnitPriceJpy(item)}`);
  return sortBy(distinctItems, (item) => slotOrder.indexOf(item.slot));
}

/** Returns the reductions and swaps that solve the problem with `problemCode`; none if the build does not have it. */
export function findFixes({ items, problemCode, partsByCategory }) {
  const problem = evaluateBuild(items).problems.find(({ code }) => code === problemCode);
  const involvedItems = problem ? getInvolvedItems(items, problem) : [];
  const parts = getBuildParts(items);
  const swapGroups = involvedItems
    .map((item) => ({ item, swaps: findSwaps({ parts, item, problem, candidates: partsByCategory[item.slot] }) }))
    .filter(({ swaps }) => swaps.length > 0);

  return {
    reductions: involvedItems.map((item) => findReduction({ items, item, problem })).filter(Boolean),
    swapGroups: sortBy(swapGroups, ({ swaps }) => !swaps.every(isCleanSwap)),
  };
}
