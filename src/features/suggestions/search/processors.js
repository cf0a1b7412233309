import groupBy from 'lodash/groupBy';

import { isKept } from './draft';
import { findFrontier, preferOptions } from './frontier';
import { createPurchaseCheck } from './itemCheck';
import { isGpuOfMaker } from './preferences';
import { getCpuIndex, getCpuScore, getGpuScore } from './scores';
import * as rules from './suggestionRules';

function findFittingFrontier(parts, getScore, isAcceptable, minRatio = rules.MIN_STEP_RATIOS.score) {
  return findFrontier(parts, { getPriceJpy: (part) => part.priceJpy, getScore, isAcceptable, minRatio });
}

function isEligibleCpu(cpu, { gpu }, workload) {
  const { cores, generation, hasIgpu } = cpu.specs;
  const suitsGraphics = workload.gpu ? !rules.CPU_GENERATIONS_UNSUITED_TO_GPU.includes(generation) : gpu || hasIgpu;
  return getCpuScore(cpu, workload) !== null && cores >= rules.MIN_CPU_CORE_COUNT && suitsGraphics;
}

/** Returns each of `cpus` that fits `draft` and outscores every cheaper one of its socket. */
export function findCpus(cpus, draft, workload) {
  const eligibleCpus = cpus.filter((cpu) => isEligibleCpu(cpu, draft.partsBySlot, workload));
  const isAcceptable = createPurchaseCheck(draft, 'cpu');
  return Object.values(groupBy(eligibleCpus, (cpu) => cpu.specs.socket)).flatMap((socketCpus) =>
    findFittingFrontier(
      // The board is chosen later, and its support for a CPU of unknown generation might not be confirmable.
      preferOptions(socketCpus, (cpu) => cpu.specs.generation !== null),
      (cpu) => getCpuScore(cpu, workload),
      isAcceptable,
    ),
  );
}

function isEligibleGpu({ perfScore, specs }, workload) {
  const isShortOfVram = perfScore >= rules.FAST_GPU.minPerfScore && specs.vramGb < rules.FAST_GPU.minVramGb;
  return perfScore !== null && specs.vramGb >= (workload.gpu?.minVramGb ?? 0) && !isShortOfVram;
}

/** Returns each of `gpus` that fits `draft` and outscores every cheaper one by `minRatio`. */
export function findGpus(gpus, draft, workload, minRatio) {
  const eligibleGpus = gpus.filter((gpu) => isEligibleGpu(gpu, workload));
  const { cpu } = draft.partsBySlot;
  return findFittingFrontier(
    preferOptions(eligibleGpus, (gpu) => !cpu || !hasDriverBottleneck(cpu, gpu, workload)),
    (gpu) => getGpuScore(gpu, workload),
    createPurchaseCheck(draft, 'gpu'),
    minRatio,
  );
}

function hasDriverBottleneck(cpu, gpu, workload) {
  return (
    workload.cpuIndex === 'cpuGaming' &&
    cpu.perfScore !== null &&
    cpu.perfScore < rules.MIN_CPU_GAMING_SCORE_FOR_ARC &&
    isGpuOfMaker(gpu, 'intel')
  );
}

/** Returns whether the CPU is known to be as fast as a new build's would be beside the card. */
export function keepsUpWithGpu({ cpu, gpu }, workload) {
  return (
    Boolean(workload.gpu && gpu?.perfScore) && getCpuIndex(cpu, workload) >= gpu.perfScore * workload.gpu.minCpuRatio
  );
}

/** Returns whether the new CPU of `draft` is faster than `gpu` can make use of. */
export function isCpuExcessive(draft, gpu, workload) {
  return (
    Boolean(workload.gpu && gpu?.perfScore) &&
    !isKept(draft, 'cpu') &&
    getCpuIndex(draft.partsBySlot.cpu, workload) > gpu.perfScore * workload.gpu.maxCpuRatio
  );
}

/**
 * Returns whether the CPU of `draft` is fast enough to pair with `gpu`. Without both scores there is no reason to doubt
 * it.
 */
export function isBalanced(draft, gpu, workload) {
  const { cpu } = draft.partsBySlot;
  const cpuIndex = getCpuIndex(cpu, workload);
  if (!workload.gpu || !gpu || cpuIndex === null || gpu.perfScore === null) {
    return true;
  }
  const hasKeptProcessor = isKept(draft, 'cpu') || isKept(draft, 'gpu');
  const minCpuRatio = hasKeptProcessor ? workload.gpu.minKeptCpuRatio : workload.gpu.minCpuRatio;
  return cpuIndex >= gpu.perfScore * minCpuRatio && !hasDriverBottleneck(cpu, gpu, workload);
}
