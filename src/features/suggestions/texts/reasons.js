import { getGpuUseCase } from '../../../../redux/catalog/derivedSpecs';
import { getEstimatedPowerW } from '../../../../redux/compatibility/power';
import { getGpuClearanceMm } from '../../../../redux/compatibility/rules/caseRules';
import { formatSpecValue } from '../../../components/parts/specValue';
import { isGpuOfMaker } from '../search/preferences';
import { keepsUpWithGpu } from '../search/processors';
import { getCpuPeakPowerW } from '../search/slotCriteria';
import { AMPLE_MEMORY_GB, WORKLOADS } from '../search/suggestionRules';

function describeCpu({ cpu, gpu }, workloadName) {
  if (workloadName === 'creative') {
    return ['cpuCreative', { cores: cpu.specs.cores }];
  }
  if (!gpu) {
    return ['cpuIntegrated'];
  }
  const isMatched = keepsUpWithGpu({ cpu, gpu }, WORKLOADS[workloadName]);
  return [isMatched ? 'cpuMatched' : 'cpuIndex', { score: cpu.perfScore }];
}

function describeGpu({ gpu }, workloadName, t) {
  const values = { vram: gpu.specs.vramGb, useCase: t(`specs.gpuUseCases.${getGpuUseCase(gpu)}`) };
  if (workloadName === 'creative') {
    return [isGpuOfMaker(gpu, 'nvidia') ? 'gpuCuda' : 'gpuCreative', values];
  }
  return [workloadName === 'gaming' ? 'gpuGaming' : 'gpuDisplay', values];
}

function describeMemory({ memory }, workloadName) {
  const amount = memory.specs.capacityGb >= AMPLE_MEMORY_GB[workloadName] ? 'ample' : 'sufficient';
  return [`memory.${workloadName}.${amount}`];
}

// Each returns the key of a reason and its values.
const REASON_DESCRIBERS = {
  cpu: describeCpu,
  gpu: describeGpu,
  memory: describeMemory,
  motherboard: ({ motherboard: { specs } }) => [
    specs.hasWifi ? 'motherboardWifi' : 'motherboard',
    { memorySlots: specs.memorySlots, m2Slots: specs.m2Slots },
  ],
  storage: ({ drives: [drive] }, workloadName, t) => [
    'storage',
    { capacity: formatSpecValue(t, 'storage', 'capacityGb', drive.specs.capacityGb) },
  ],
  psu: (partsBySlot) => ['psu', { wattage: partsBySlot.psu.specs.wattage, powerW: getEstimatedPowerW(partsBySlot) }],
  cooler: ({ cpu }) => ['cooler', { powerW: getCpuPeakPowerW(cpu) }],
  case: ({ gpu, motherboard, case: pcCase }) =>
    gpu
      ? ['caseGpu', { clearanceMm: getGpuClearanceMm(gpu, pcCase) }]
      : ['case', { formFactor: motherboard.specs.formFactor }],
};

/** Returns one line on why a suggestion has the new part in `slot`. */
export function getReasonText(t, slot, partsBySlot, workloadName) {
  const [key, values] = REASON_DESCRIBERS[slot](partsBySlot, workloadName, t);
  return t(`suggestions.reasons.${key}`, values);
}

/** Returns one line on why an upgrade has the new part in `slot`. */
export function getUpgradeReasonText(t, slot, { currentPartsBySlot, partsBySlot }, workloadName) {
  if (slot === 'cpu' || slot === 'gpu') {
    return getReasonText(t, slot, partsBySlot, workloadName);
  }
  const key = slot === 'cooler' && !currentPartsBySlot.cooler ? 'firstCooler' : slot;
  return t(`suggestions.upgrade.reasons.${key}`, { wattage: currentPartsBySlot.psu.specs.wattage });
}
