import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { findReduction } from './findReduction';
import { findSwaps } from './findSwaps';
import { isCleanSwap } from './swapOrder';
import { isOwned } from '../../builds/itemPrice';
import { getLineKey } from '../../builds/lineIdentity';
import { createSolutionPredicate } from '../assessChange';
import { getBuildParts } from '../buildParts';
import { evaluateBuild } from '../evaluateBuild';
import { isPartInvolved } from '../itemProblems';
import { RULES_BY_CODE } from '../rules/rules';

function getInvolvedItems(items, problem) {
  const slotOrder = [...problem.slots, ...(problem.contributingSlots ?? [])];
  const partsBySlot = getBuildParts(items);
  const involvedItems = items.filter(({ part }) => isPartInvolved(RULES_BY_CODE[problem.code], partsBySlot, part));
  return sortBy(involvedItems, (item) => slotOrder.indexOf(item.slot));
}

function hasBoughtUnits(item) {
  return item.boughtQuantity > 0;
}

// Identical drives would repeat the same fixes.
function getDistinctItems(items) {
  return uniqBy(items, getLineKey);
}

function findItemFixes({ reducibleItems, swappableItems }, { items, otherItems, problem, partsByCategory }) {
  const groups = getDistinctItems(swappableItems).map((item) => ({
    item,
    swaps: findSwaps({ items, otherItems, item, problem, candidates: partsByCategory[item.slot] }),
  }));
  const hasSolvingPart = (item) => partsByCategory[item.slot].some(createSolutionPredicate(items, item, problem.code));

  return {
    reductions: getDistinctItems(reducibleItems)
      .map((item) => findReduction({ items, otherItems, item, problem }))
      .filter(Boolean),
    swapGroups: sortBy(
      groups.filter(({ swaps }) => swaps.length > 0),
      [({ swaps }) => !swaps.every(isCleanSwap), ({ item }) => hasBoughtUnits(item), ({ item }) => isOwned(item)],
    ),
    pickerItems: groups.filter(({ item, swaps }) => swaps.length === 0 && hasSolvingPart(item)).map(({ item }) => item),
  };
}

/**
 * Returns what solves the problem with `problemCode`; nothing if the build does not have it. `pickerItems` are the
 * items for which the catalog has a solving part but none to offer as a swap. A bought item is left out while another
 * has a reduction or a swap.
 */
export function findFixes({ items, otherItems = [], problemCode, partsByCategory }) {
  const problem = evaluateBuild(items).problems.find(({ code }) => code === problemCode);
  const involvedItems = problem ? getInvolvedItems(items, problem) : [];
  const context = { items, otherItems, problem, partsByCategory };

  // A reduction of a partly bought item removes the units that are still to buy.
  const reducibleItems = involvedItems.filter((item) => !item.isBought);
  const swappableItems = involvedItems.filter((item) => !hasBoughtUnits(item));
  const fixes = findItemFixes({ reducibleItems, swappableItems }, context);
  if (fixes.reductions.length > 0 || fixes.swapGroups.length > 0 || !involvedItems.some(hasBoughtUnits)) {
    return fixes;
  }
  return findItemFixes({ reducibleItems: involvedItems, swappableItems: involvedItems }, context);
}
