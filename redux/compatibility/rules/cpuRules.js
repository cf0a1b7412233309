import {
  ENTRY_CHIPSETS,
  GENERATIONS_WITHOUT_RESIZABLE_BAR,
  isChipsetOlderThanCpu,
  isChipsetUnsupported,
  SOCKETS_WITH_CHIPSET_LIMITS,
} from './chipsets';

const MAX_ENTRY_CHIPSET_POWER_W = 170;

function hasSameSocket({ cpu, motherboard }) {
  return cpu.specs.socket === motherboard.specs.socket;
}

/** @type {import('./rules').Rule[]} */
export const CPU_RULES = [
  {
    code: 'socketMismatch',
    severity: 'fail',
    checkName: 'socket',
    slots: ['motherboard', 'cpu'],
    getValues: ({ cpu, motherboard }) => ({ cpuSocket: cpu.specs.socket, motherboardSocket: motherboard.specs.socket }),
    isViolated: ({ cpuSocket, motherboardSocket }) => cpuSocket !== motherboardSocket,
  },
  {
    code: 'cpuUnsupportedByChipset',
    severity: 'conflict',
    slots: ['motherboard', 'cpu'],
    requiredSpecs: { motherboard: 'chipset', cpu: 'generation' },
    isApplicable: (partsBySlot) =>
      hasSameSocket(partsBySlot) && SOCKETS_WITH_CHIPSET_LIMITS.includes(partsBySlot.cpu.specs.socket),
    getValues: ({ cpu, motherboard }) => ({
      chipset: motherboard.specs.chipset,
      generation: cpu.specs.generation,
      cpuSocket: cpu.specs.socket,
    }),
    isViolated: isChipsetUnsupported,
  },
  {
    code: 'biosUpdate',
    severity: 'info',
    slots: ['motherboard', 'cpu'],
    isApplicable: hasSameSocket,
    getValues: ({ cpu, motherboard }) => ({
      chipset: motherboard.specs.chipset,
      generation: cpu.specs.generation,
      hasBiosFlashback: motherboard.specs.hasBiosFlashback,
    }),
    isViolated: isChipsetOlderThanCpu,
  },
  {
    code: 'entryChipset',
    severity: 'info',
    slots: ['motherboard', 'cpu'],
    isApplicable: hasSameSocket,
    getValues: ({ cpu, motherboard }) => ({ chipset: motherboard.specs.chipset, maxPowerW: cpu.specs.maxPowerW }),
    isViolated: ({ chipset, maxPowerW }) =>
      maxPowerW !== null && maxPowerW > MAX_ENTRY_CHIPSET_POWER_W && ENTRY_CHIPSETS.includes(chipset),
  },
  {
    code: 'resizableBarRequired',
    severity: 'info',
    slots: ['gpu', 'cpu'],
    // A custom card has no chipset, so its name stands in.
    isApplicable: ({ gpu }) => /\bArc(\b|[AB]\d)/i.test(gpu.specs.chipset ?? gpu.name.normalize('NFKC')),
    getValues: ({ cpu }) => ({ generation: cpu.specs.generation }),
    isViolated: ({ generation }) => GENERATIONS_WITHOUT_RESIZABLE_BAR.includes(generation),
  },
];
