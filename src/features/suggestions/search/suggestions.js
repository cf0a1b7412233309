import findLastIndex from 'lodash/findLastIndex';
import sortBy from 'lodash/sortBy';
import times from 'lodash/times';

import { getCandidateLists, getOfferedParts, omitUnsuitableParts } from './candidates';
import { completePlatform, createPlatforms, prunePlatforms } from './completeDrafts';
import { addNewPart, createDraft, createKeptItems, sumReferencePrices } from './draft';
import { fillSlots } from './fillSlots';
import { NO_PREFERENCES } from './preferences';
import { findCpus, findGpus, isBalanced, isCpuExcessive } from './processors';
import { getCpuIndex } from './scores';
import { findSuccessors, selectSteps } from './selectSteps';
import { MAX_COUNTED_KEPT_PRICE_JPY } from './suggestionRules';
import { CATEGORIES } from '../../../../redux/catalog/categories';

/** Returns the CPUs and the cards to choose from. Null stands for buying none. */
function findProcessors(offeredParts, keptDraft, workload) {
  const { cpu, gpu } = keptDraft.partsBySlot;
  const cpus = cpu ? [null] : findCpus(offeredParts.cpu, keptDraft, workload);
  if (gpu || (!workload.gpu && cpu?.specs.hasIgpu !== false)) {
    return { cpus, gpus: [null] };
  }
  const gpus = findGpus(offeredParts.gpu, keptDraft, workload);
  // A workload without a card gets one only because the kept CPU shows no picture.
  return { cpus, gpus: workload.gpu ? gpus : gpus.slice(0, 1) };
}

function omitSlowerProcessors({ cpus, gpus }, { partsBySlot }, workload) {
  return {
    cpus: cpus.filter((cpu) => !cpu || getCpuIndex(cpu, workload) >= getCpuIndex(partsBySlot.cpu, workload)),
    gpus: gpus.filter((gpu) => !gpu || gpu.perfScore >= partsBySlot.gpu.perfScore),
  };
}

/**
 * Pairs each of `gpus` with the cheapest platform that is fast enough, and with each faster one that is not excessive.
 * If none is fast enough for any card, the fastest platform gets the slowest card.
 */
function pairProcessors(platforms, gpus, workload) {
  const pairs = gpus.flatMap((gpu) =>
    platforms
      .filter((platform) => isBalanced(platform, gpu ?? platform.partsBySlot.gpu, workload))
      .filter((platform, index) => index === 0 || !isCpuExcessive(platform, gpu ?? platform.partsBySlot.gpu, workload))
      .map((platform) => ({ platform, gpu })),
  );
  const needsFallback = pairs.length === 0 && platforms.length > 0 && gpus.length > 0;
  return needsFallback ? [{ platform: platforms.at(-1), gpu: gpus[0] }] : pairs;
}

function createTierBuilds(keptDraft, { cpus, gpus }, search) {
  const baseDraft = fillSlots(keptDraft, ['storage'], search);
  const cpuDrafts = baseDraft ? cpus.map((cpu) => (cpu ? addNewPart(baseDraft, cpu) : baseDraft)) : [];
  const platforms = prunePlatforms(
    cpuDrafts.flatMap((draft) => createPlatforms(draft, search)),
    search,
  );
  return pairProcessors(platforms, gpus, search.workload)
    .map(({ platform, gpu }) => completePlatform(platform, gpu, search))
    .filter((build) => build && build.score >= search.tier.minScore);
}

/** Returns the builds of the tier that may follow `lastStep`, which is undefined before the first step. */
function createBuildsAfter(lastStep, keptDraft, processors, search) {
  if (!lastStep) {
    return createTierBuilds(keptDraft, processors, search);
  }
  const builds = createTierBuilds(keptDraft, omitSlowerProcessors(processors, lastStep, search.workload), search);
  return findSuccessors(builds, lastStep, search.workload);
}

export function listParts(items) {
  return items.flatMap(({ part, quantity }) => times(quantity, () => part));
}

export function createSuggestion(build) {
  const items = sortBy(build.items, ({ slot }) => CATEGORIES.indexOf(slot));
  return { ...build, items, parts: listParts(items) };
}

/**
 * Returns every build that is the best one for some budget, cheapest first, as `{ parts, items, partsBySlot,
 * totalPriceJpy, score }`. `keptParts` cost nothing and are in each; two kits or cards are listed twice.
 */
export function createSuggestions(partsByCategory, workload, { keptParts = [], preferences = NO_PREFERENCES } = {}) {
  const keptDraft = createDraft(createKeptItems(keptParts));
  const offeredParts = omitUnsuitableParts(getOfferedParts(partsByCategory, preferences), keptDraft);
  const processors = findProcessors(offeredParts, keptDraft, workload);
  const keptPriceJpy = Math.min(sumReferencePrices(keptParts), MAX_COUNTED_KEPT_PRICE_JPY);
  let steps = [];

  for (const tier of workload.tiers) {
    const candidateLists = getCandidateLists(offeredParts, tier, preferences);
    const search = { workload, preferences, tier, candidateLists, reusableItems: [] };
    const lowerSteps = steps.filter(
      (step, index) => index === 0 || step.totalPriceJpy + keptPriceJpy < tier.minTotalJpy,
    );
    const builds = createBuildsAfter(lowerSteps.at(-1), keptDraft, processors, search);

    // A tier that the catalog cannot supply leaves the steps of the tier below in place.
    if (builds.length > 0) {
      steps = [...lowerSteps, ...selectSteps(builds, workload)];
    }
  }
  return steps.map(createSuggestion);
}

/** Returns the suggestion for `budgetJpy`, the next cheaper one and the next better one. Each may be null. */
export function findSuggestion(suggestions, budgetJpy) {
  const index = findLastIndex(suggestions, ({ totalPriceJpy }) => totalPriceJpy <= budgetJpy);
  return {
    suggestion: suggestions[index] ?? null,
    previousSuggestion: suggestions[index - 1] ?? null,
    nextSuggestion: suggestions[index + 1] ?? null,
  };
}
