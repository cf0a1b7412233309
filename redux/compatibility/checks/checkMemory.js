import { countModules } from '../buildParts';
import { createFail, createPartsMissingResult, createPassResult, createProblemResult, createWarn } from './checkResult';

export function checkMemory(parts) {
  const { cpu, motherboard, memory } = parts;
  if (!memory) {
    return createPartsMissingResult({ motherboard, memory });
  }

  const memoryType = memory.specs.type;
  const moduleCount = countModules(parts);
  const problems = [];
  if (motherboard && memoryType !== motherboard.specs.memoryType) {
    const messageParams = { memoryType, motherboardMemoryType: motherboard.specs.memoryType };
    problems.push(createFail('memoryUnsupportedByMotherboard', ['memory', 'motherboard'], messageParams));
  }
  if (cpu && !cpu.specs.memoryTypes.includes(memoryType)) {
    const messageParams = { memoryType, cpuMemoryTypes: cpu.specs.memoryTypes };
    problems.push(createFail('memoryUnsupportedByCpu', ['memory', 'cpu'], messageParams));
  }
  if (motherboard && moduleCount > motherboard.specs.memorySlots) {
    const messageParams = { moduleCount, memorySlots: motherboard.specs.memorySlots };
    problems.push(createWarn('memorySlotsExceeded', ['memory', 'motherboard'], messageParams));
  }

  if (problems.length > 0) {
    return createProblemResult(problems);
  }
  if (!motherboard) {
    return createPartsMissingResult({ motherboard });
  }
  return createPassResult('memoryMatch', { memoryType, moduleCount, memorySlots: motherboard.specs.memorySlots });
}
