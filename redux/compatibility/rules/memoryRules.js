import { countModules } from '../buildParts';

/** @type {import('./rules').Rule[]} */
export const MEMORY_RULES = [
  {
    code: 'memoryUnsupportedByMotherboard',
    severity: 'fail',
    checkName: 'memory',
    slots: ['memory', 'motherboard'],
    getValues: ({ memory, motherboard }) => ({
      memoryType: memory.specs.type,
      motherboardMemoryType: motherboard.specs.memoryType,
    }),
    isViolated: ({ memoryType, motherboardMemoryType }) => memoryType !== motherboardMemoryType,
  },
  {
    code: 'memoryUnsupportedByCpu',
    severity: 'fail',
    checkName: 'memory',
    slots: ['memory', 'cpu'],
    getValues: ({ memory, cpu }) => ({ memoryType: memory.specs.type, cpuMemoryTypes: cpu.specs.memoryTypes }),
    isViolated: ({ memoryType, cpuMemoryTypes }) => !cpuMemoryTypes.includes(memoryType),
  },
  {
    code: 'memorySlotsExceeded',
    severity: 'warn',
    checkName: 'memory',
    slots: ['memory', 'motherboard'],
    getValues: (partsBySlot) => ({
      moduleCount: countModules(partsBySlot),
      memorySlots: partsBySlot.motherboard.specs.memorySlots,
    }),
    isViolated: ({ moduleCount, memorySlots }) => moduleCount > memorySlots,
  },
  {
    code: 'singleChannelMemory',
    severity: 'info',
    slots: ['memory'],
    isApplicable: ({ uncheckedSlots }) => !uncheckedSlots.includes('memory'),
    getValues: (partsBySlot) => ({ moduleCount: countModules(partsBySlot) }),
    isViolated: ({ moduleCount }) => moduleCount === 1,
  },
];
