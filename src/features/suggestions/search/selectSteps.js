import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';

import { getCpuIndex, getMemoryGb, getStorageGb } from './scores';
import { MIN_STEP_RATIOS } from './suggestionRules';

/** Returns the figures that a higher budget never lowers. */
function getLevels({ partsBySlot, score }, workload) {
  return [
    score,
    getCpuIndex(partsBySlot.cpu, workload) ?? 0,
    partsBySlot.gpu?.perfScore ?? 0,
    getMemoryGb(partsBySlot),
    Number(partsBySlot.memory.specs.type === 'DDR5'),
    getStorageGb(partsBySlot),
  ];
}

function hasNoLowerLevel(levels, previousLevels) {
  return levels.every((level, index) => level >= previousLevels[index]);
}

function costsClearlyMore(build, previousBuild) {
  return build.totalPriceJpy > previousBuild.totalPriceJpy * MIN_STEP_RATIOS.total;
}

/** Returns those of `builds` that may follow `previousBuild`, even with the same score. */
export function findSuccessors(builds, previousBuild, workload) {
  const previousLevels = getLevels(previousBuild, workload);
  return builds.filter(
    (build) => costsClearlyMore(build, previousBuild) && hasNoLowerLevel(getLevels(build, workload), previousLevels),
  );
}

/**
 * Returns a sequence of `builds` in which each costs more, scores higher and lowers no level. Of all such sequences it
 * is the one whose score is highest on average over the budgets, on a logarithmic scale. Taking the cheapest
 * improvement each time would not do: a CPU that is a little faster would delay a card that is much faster.
 */
export function selectSteps(builds, workload) {
  const sortedBuilds = sortBy(builds, 'totalPriceJpy');
  const maxBudgetJpy = 2 * (sortedBuilds.at(-1)?.totalPriceJpy ?? 0);
  const sequences = [];

  for (const build of sortedBuilds) {
    const levels = getLevels(build, workload);
    const budgetRange = Math.log((maxBudgetJpy + 1) / (build.totalPriceJpy + 1));
    const getValueAfter = (sequence) => sequence.value + (build.score - sequence.score) * budgetRange;
    const extendableSequences = sequences.filter(
      (sequence) =>
        build.score >= sequence.score * MIN_STEP_RATIOS.score &&
        costsClearlyMore(build, sequence.steps.at(-1)) &&
        hasNoLowerLevel(levels, sequence.levels),
    );
    const sequence = maxBy(extendableSequences, getValueAfter) ?? { steps: [], score: 0, value: 0 };
    sequences.push({ steps: [...sequence.steps, build], score: build.score, levels, value: getValueAfter(sequence) });
  }
  return maxBy(sequences, 'value')?.steps ?? [];
}
