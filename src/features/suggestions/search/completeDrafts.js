import { addNewPart, hasItem } from './draft';
import { buyPart, fillSlots, reuseItem } from './fillSlots';
import { findFrontier, preferOptions } from './frontier';
import { createPurchaseCheck } from './itemCheck';
import { getCpuScore, getWorkloadScore } from './scores';

// A platform is a draft with a CPU, memory, motherboard and cooler.

function listMemoryOptions(draft, search) {
  if (hasItem(draft, 'memory')) {
    return [draft];
  }
  const buyMemory = (type) => buyPart(draft, 'memory', search, (kit) => kit.specs.type === type);
  return [reuseItem(draft, 'memory', search), ...draft.partsBySlot.cpu.specs.memoryTypes.map(buyMemory)].filter(
    Boolean,
  );
}

/** Returns the cheapest platform around the CPU of `draft` for each type of memory that it can have. */
export function createPlatforms(draft, search) {
  return listMemoryOptions(draft, search)
    .map((memoryDraft) => fillSlots(memoryDraft, ['motherboard', 'cooler'], search))
    .filter(Boolean);
}

/** Returns each of `platforms` that outscores every cheaper one. */
export function prunePlatforms(platforms, { workload, tier }) {
  return findFrontier(
    preferOptions(platforms, ({ partsBySlot }) => partsBySlot.memory.specs.type === tier.memoryType),
    {
      getPriceJpy: (platform) => platform.totalPriceJpy,
      getScore: (platform) => getCpuScore(platform.partsBySlot.cpu, workload) ?? 0,
    },
  );
}

function addGpu(draft, gpu) {
  return createPurchaseCheck(draft, 'gpu')(gpu) ? addNewPart(draft, gpu) : null;
}

/**
 * Returns the complete build of `platform` and `newGpu`, which may be null, with its `score`; or null if there is none.
 */
export function completePlatform(platform, newGpu, search) {
  const build = fillSlots(newGpu ? addGpu(platform, newGpu) : platform, ['psu', 'case'], search);
  return build && { ...build, score: getWorkloadScore(build.partsBySlot, search.workload) };
}
