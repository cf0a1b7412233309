import compact from 'lodash/compact';
import findLast from 'lodash/findLast';
import groupBy from 'lodash/groupBy';
import minBy from 'lodash/minBy';
import orderBy from 'lodash/orderBy';

import { getCandidateLists, getOfferedParts } from './candidates';
import { completePlatform, createPlatforms, prunePlatforms } from './completeDrafts';
import { addNewPart, createDraft, createKeptItem, isKept, omitSlots } from './draft';
import { findFrontier } from './frontier';
import { NO_PREFERENCES } from './preferences';
import { findCpus, findGpus, isBalanced, isCpuExcessive } from './processors';
import { getCpuScore, getGpuIndex, getMemoryGb, getWorkloadScore } from './scores';
import * as rules from './suggestionRules';
import { createSuggestion } from './suggestions';
import { isRuleViolated } from '../../../../redux/compatibility/rules/runRules';

// A part without a score is never replaced, because nothing is known to be faster.
function isFaster(score, currentScore, minRatio) {
  return score !== null && currentScore !== null && score >= currentScore * minRatio;
}

/** A new board keeps the Wi-Fi, and new memory the capacity, that the PC has. */
function createSearch({ items, partsBySlot }, partsByCategory, workload) {
  const preferences = { ...NO_PREFERENCES, hasWifi: partsBySlot.motherboard.specs.hasWifi };
  const [lowestTier] = workload.tiers;
  const tier = { ...lowestTier, memoryGb: Math.max(lowestTier.memoryGb, getMemoryGb(partsBySlot)) };
  const offeredParts = getOfferedParts(partsByCategory, preferences);
  const candidateLists = getCandidateLists(offeredParts, tier, preferences);
  return { workload, preferences, tier, offeredParts, candidateLists, reusableItems: items };
}

function isWorthNewBoard({ partsBySlot: { cpu, memory } }) {
  return memory.specs.type !== 'DDR4' || cpu.priceJpy <= rules.MAX_DDR4_PLATFORM_CPU_PRICE_JPY;
}

/**
 * Returns the platforms with a faster CPU: on the current board, and on a new one where that buys more speed or another
 * type of memory.
 */
function findFasterPlatforms(currentDraft, search) {
  const { workload, offeredParts } = search;
  const currentScore = getCpuScore(currentDraft.partsBySlot.cpu, workload);

  function replaceSlots(slots, minRatio) {
    const cpus = offeredParts.cpu.filter((cpu) => isFaster(getCpuScore(cpu, workload), currentScore, minRatio));
    const draft = omitSlots(currentDraft, ['cpu', 'cooler', 'psu', ...slots]);
    return findCpus(cpus, draft, workload).flatMap((cpu) => createPlatforms(addNewPart(draft, cpu), search));
  }

  const currentBoardPlatforms = prunePlatforms(replaceSlots([], rules.MIN_UPGRADE_RATIOS.cpu), search);
  const platforms = [
    ...currentBoardPlatforms,
    ...replaceSlots(['motherboard', 'memory'], rules.MIN_UPGRADE_RATIOS.cpuOnNewBoard).filter(isWorthNewBoard),
  ];
  const newBoardPlatforms = Object.values(groupBy(platforms, ({ partsBySlot }) => partsBySlot.memory.specs.type))
    .flatMap((sameTypePlatforms) => prunePlatforms(sameTypePlatforms, search))
    .filter((platform) => !isKept(platform, 'motherboard'));
  return [...currentBoardPlatforms, ...newBoardPlatforms];
}

function addFasterGpus(platform, fasterGpus, search) {
  const draft = omitSlots(platform, ['gpu']);
  return fasterGpus
    .filter((gpu) => isBalanced(draft, gpu, search.workload))
    .map((gpu) => completePlatform(draft, gpu, search));
}

/**
 * Returns the cards that are clearly faster, have no less VRAM, and fit the PC without `omittedSlots`. A card that ties
 * with a cheaper one is left out, even if the cheaper one is not clearly faster.
 */
function findFasterGpus(currentDraft, omittedSlots, { workload, offeredParts }) {
  const { gpu: currentGpu } = currentDraft.partsBySlot;
  const gpus = workload.gpu
    ? offeredParts.gpu.filter((gpu) => gpu.specs.vramGb >= (currentGpu?.specs.vramGb ?? 0))
    : [];
  const draft = omitSlots(currentDraft, ['gpu', 'psu', ...omittedSlots]);
  return findGpus(gpus, draft, workload, rules.MAX_TIE_RATIO).filter((gpu) =>
    isFaster(gpu.perfScore, getGpuIndex(currentGpu), rules.MIN_UPGRADE_RATIOS.gpu),
  );
}

function getKind(build) {
  if (!isKept(build, 'motherboard')) {
    return 'platform';
  }
  if (isKept(build, 'cpu')) {
    return 'gpu';
  }
  return !build.partsBySlot.gpu || isKept(build, 'gpu') ? 'cpu' : 'both';
}

/**
 * Returns the worthwhile upgrades of the complete build `items`. Each is a suggestion whose kept items are "Already
 * own", with a `kind`: 'gpu', 'cpu', 'both' or 'platform'. Within a kind they are cheapest first, and each is the best
 * for some budget.
 */
export function createUpgrades(partsByCategory, buildWorkload, items) {
  const workload = { ...buildWorkload, maxCpuScore: buildWorkload.maxUpgradeCpuScore };
  const currentDraft = createDraft(items.map(createKeptItem));
  const search = createSearch(currentDraft, partsByCategory, workload);
  const gpusForNewCpu = findFasterGpus(currentDraft, ['cpu'], search);
  const builds = compact([
    ...addFasterGpus(omitSlots(currentDraft, ['psu']), findFasterGpus(currentDraft, [], search), search),
    ...findFasterPlatforms(currentDraft, search).flatMap((platform) => [
      completePlatform(platform, null, search),
      ...addFasterGpus(
        platform,
        gpusForNewCpu.filter((gpu) => !isCpuExcessive(platform, gpu, workload)),
        search,
      ),
    ]),
  ]);
  const minScore = getWorkloadScore(currentDraft.partsBySlot, workload) * rules.MIN_UPGRADE_RATIOS.workload;
  const worthwhileBuilds = builds.filter(
    (build) => build.score >= minScore && !isRuleViolated('noVideoOutput', build.partsBySlot),
  );

  return Object.entries(groupBy(worthwhileBuilds, getKind)).flatMap(([kind, kindBuilds]) =>
    findFrontier(kindBuilds, {
      getPriceJpy: (build) => build.totalPriceJpy,
      getScore: (build) => build.score,
      minRatio: rules.MAX_TIE_RATIO,
    }).map((build) => ({ ...createSuggestion(build), kind })),
  );
}

/** Returns whether `upgrade` costs more than `otherUpgrade`, gains no more, and replaces no fewer parts. */
function isDominatedBy(upgrade, otherUpgrade) {
  return (
    upgrade.totalPriceJpy > otherUpgrade.totalPriceJpy &&
    upgrade.score < otherUpgrade.score * rules.MIN_STEP_RATIOS.score &&
    upgrade.newSlots.length >= otherUpgrade.newSlots.length
  );
}

/** Returns the best upgrade of each kind within `budgetJpy`, highest gain first, and the cheapest one at any budget. */
export function findUpgrades(upgrades, budgetJpy) {
  const bestUpgrades = Object.values(groupBy(upgrades, 'kind')).flatMap(
    (kindUpgrades) => findLast(kindUpgrades, ({ totalPriceJpy }) => totalPriceJpy <= budgetJpy) ?? [],
  );
  const worthwhileUpgrades = bestUpgrades.filter(
    (upgrade) => !bestUpgrades.some((otherUpgrade) => isDominatedBy(upgrade, otherUpgrade)),
  );
  return {
    upgrades: orderBy(worthwhileUpgrades, ['score', 'totalPriceJpy'], ['desc', 'asc']).slice(
      0,
      rules.MAX_UPGRADE_COUNT,
    ),
    cheapestUpgrade: minBy(upgrades, 'totalPriceJpy') ?? null,
  };
}
