import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import minBy from 'lodash/minBy';

import * as rules from './suggestionRules';

function sortByPrice(parts) {
  return [...parts].sort((a, b) => a.priceJpy - b.priceJpy);
}

function findCheapest(parts) {
  return minBy(parts, (part) => part.priceJpy);
}

function findParetoFrontier(parts) {
  const cheapestPerScore = Object.values(groupBy(parts, (part) => part.perfScore)).map(findCheapest);
  return cheapestPerScore.filter(
    (part) => !cheapestPerScore.some((other) => other.perfScore > part.perfScore && other.priceJpy <= part.priceJpy),
  );
}

function isEligibleCpu({ perfScore, specs }, workload) {
  return (
    perfScore !== null &&
    specs.cores >= rules.MIN_CPU_CORE_COUNT &&
    specs.maxPowerW !== null &&
    specs.maxPowerW <= workload.cpu.maxPowerW &&
    (workload.gpu !== null || specs.hasIgpu)
  );
}

function isEligibleGpu({ perfScore, specs }, workload) {
  return perfScore !== null && specs.vramGb >= workload.gpu.minVramGb;
}

export function getEligibleProcessors(partsByCategory, workload) {
  return {
    cpus: partsByCategory.cpu.filter((cpu) => isEligibleCpu(cpu, workload)),
    gpus: workload.gpu ? partsByCategory.gpu.filter((gpu) => isEligibleGpu(gpu, workload)) : [],
  };
}

/** Keeps each GPU that outscores every cheaper one, and each CPU that does so within its socket. */
export function pruneProcessors({ cpus, gpus }) {
  return {
    cpus: Object.values(groupBy(cpus, (cpu) => cpu.specs.socket)).flatMap(findParetoFrontier),
    gpus: findParetoFrontier(gpus),
  };
}

function isEligibleMotherboard({ specs }) {
  return specs.m2Slots >= rules.MIN_M2_SLOT_COUNT && rules.MOTHERBOARD_FORM_FACTORS.includes(specs.formFactor);
}

/** Returns the parts that may complete a CPU and GPU pair, by slot and cheapest first. */
export function getSupportingParts(partsByCategory) {
  return {
    motherboard: sortByPrice(partsByCategory.motherboard.filter(isEligibleMotherboard)),
    cooler: sortByPrice(partsByCategory.cooler),
    psu: sortByPrice(partsByCategory.psu.filter(({ specs }) => specs.formFactor === rules.PSU_FORM_FACTOR)),
    case: sortByPrice(partsByCategory.case.filter(({ color }) => rules.CASE_COLORS.includes(color))),
  };
}

/** Returns the cheapest memory kit of each type and the cheapest drive that meet `tier`. */
export function getTierParts(partsByCategory, tier) {
  const kits = partsByCategory.memory.filter(
    ({ specs }) =>
      specs.capacityGb >= tier.memoryGb &&
      specs.modules === rules.MEMORY_MODULE_COUNT &&
      specs.speedMts >= rules.MIN_MEMORY_SPEEDS_MTS[specs.type],
  );
  const drives = partsByCategory.storage.filter(
    ({ specs }) =>
      specs.kind === 'NVMe' && specs.capacityGb >= tier.driveGb && (specs.readSpeedMbPerS ?? 0) >= tier.readSpeedMbPerS,
  );
  return {
    memoryByType: mapValues(
      groupBy(kits, (kit) => kit.specs.type),
      findCheapest,
    ),
    drive: findCheapest(drives),
  };
}
