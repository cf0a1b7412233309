import sumBy from 'lodash/sumBy';

import { isGpuOfMaker } from './preferences';
import { INTEGRATED_GPU_SCORE } from './suggestionRules';

// A score is null for a part that has none, such as a custom one.

export function getCpuIndex(cpu, workload) {
  return workload.cpuIndex === 'cpuMultiCore' ? (cpu.specs.multiCoreScore ?? null) : cpu.perfScore;
}

export function getCpuScore(cpu, workload) {
  const cpuIndex = getCpuIndex(cpu, workload);
  return cpuIndex === null ? null : Math.min(cpuIndex, workload.maxCpuScore);
}

export function getGpuIndex(gpu) {
  return gpu ? gpu.perfScore : INTEGRATED_GPU_SCORE;
}

export function getGpuScore(gpu, workload) {
  const isWeighted = gpu && workload.gpu && gpu.perfScore !== null && isGpuOfMaker(gpu, 'nvidia');
  return isWeighted ? gpu.perfScore * workload.gpu.geForceFactor : getGpuIndex(gpu);
}

/**
 * Returns the weighted harmonic mean of the CPU's and the card's scores: their times add up, so the slower part holds
 * the other back. A part without a score is left out, and the result is 1 if both are.
 */
export function getWorkloadScore({ cpu, gpu }, workload) {
  const gpuWeight = workload.gpu?.weight ?? 0;
  const terms = [
    { weight: 1 - gpuWeight, score: getCpuScore(cpu, workload) },
    { weight: gpuWeight, score: getGpuScore(gpu, workload) },
  ].filter(({ weight, score }) => weight > 0 && score !== null);
  return terms.length === 0 ? 1 : sumBy(terms, 'weight') / sumBy(terms, ({ weight, score }) => weight / score);
}

export function getMemoryGb({ memory, memoryQuantity }) {
  return memory.specs.capacityGb * memoryQuantity;
}

export function getStorageGb({ drives }) {
  return sumBy(drives, (drive) => drive.specs.capacityGb);
}

/** Returns 'cpu' and 'gpu', each if the workload needs its score and its part has none. */
export function findUnscoredSlots({ cpu, gpu }, workload) {
  return [getCpuIndex(cpu, workload) === null && 'cpu', workload.gpu && getGpuIndex(gpu) === null && 'gpu'].filter(
    Boolean,
  );
}
