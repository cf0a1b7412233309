import findLastIndex from 'lodash/findLastIndex';
import mapValues from 'lodash/mapValues';
import sortedUniqBy from 'lodash/sortedUniqBy';
import sumBy from 'lodash/sumBy';

import { completePairs } from './completePairs';
import { getEligibleProcessors, getTierParts, pruneProcessors } from './eligibleParts';
import { hasReferencePrice } from '../../../../redux/builds/itemPrice';

function getWeightedScore({ cpu, gpu }, workload) {
  const cpuScore = Math.min(cpu.perfScore, workload.cpu.maxCountedScore) * workload.cpu.weight;
  return gpu ? cpuScore + gpu.perfScore * workload.gpu.weight : cpuScore;
}

// Every tier has the same number of modules and drives, so a build stays compatible in all of them.
function createTierSuggestions({ builds, tier, partsByCategory, workload }) {
  const { memoryByType, drive } = getTierParts(partsByCategory, tier);

  return builds
    .filter(({ memory }) => drive && memoryByType[memory.specs.type])
    .map(({ cpu, gpu, memory, motherboard, psu, case: pcCase, cooler }) => {
      const parts = [cpu, gpu, memoryByType[memory.specs.type], drive, motherboard, psu, pcCase, cooler].filter(
        Boolean,
      );
      const totalPriceJpy = sumBy(parts, (part) => part.priceJpy);
      return {
        parts,
        totalPriceJpy,
        minBudgetJpy: Math.max(totalPriceJpy, tier.minBudgetJpy),
        weightedScore: getWeightedScore({ cpu, gpu }, workload),
      };
    });
}

/** Returns each suggestion that outscores every cheaper one, cheapest first. */
function keepImprovements(suggestions) {
  const sortedSuggestions = [...suggestions].sort(
    (a, b) => a.totalPriceJpy - b.totalPriceJpy || b.weightedScore - a.weightedScore,
  );
  const improvements = [];
  for (const suggestion of sortedSuggestions) {
    if (improvements.length === 0 || suggestion.weightedScore > improvements.at(-1).weightedScore) {
      improvements.push(suggestion);
    }
  }
  return improvements;
}

/** Omits each suggestion that a later one replaces at the same or a lower budget. */
function omitSuperseded(suggestions) {
  return suggestions.reduceRight(
    (kept, suggestion) => (kept[0]?.minBudgetJpy <= suggestion.minBudgetJpy ? kept : [suggestion, ...kept]),
    [],
  );
}

// Two tiers give the same build when the lower one's cheapest memory and drive already meet the higher one.
function omitRepeated(suggestions) {
  return sortedUniqBy(suggestions, ({ parts }) => parts.map((part) => part.id).join());
}

/** Returns every build that is the best one for some budget, in ascending order of `minBudgetJpy`. */
export function createSuggestions(allPartsByCategory, workload) {
  const partsByCategory = mapValues(allPartsByCategory, (parts) => parts.filter(hasReferencePrice));
  const processors = pruneProcessors(getEligibleProcessors(partsByCategory, workload));
  const builds = completePairs(processors, partsByCategory, workload);
  const suggestions = workload.tiers.flatMap((tier) =>
    keepImprovements(createTierSuggestions({ builds, tier, partsByCategory, workload })),
  );
  return omitRepeated(omitSuperseded(suggestions));
}

/** Returns the suggestion for `budgetJpy` and the first one that needs a higher budget. Either may be null. */
export function findSuggestion(suggestions, budgetJpy) {
  const index = findLastIndex(suggestions, ({ minBudgetJpy }) => minBudgetJpy <= budgetJpy);
  return { suggestion: suggestions[index] ?? null, nextSuggestion: suggestions[index + 1] ?? null };
}
