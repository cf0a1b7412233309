import { evaluateParts } from '../../../test/createEvaluatedBuild';
import {
  createCase,
  createCooler,
  createCpu,
  createGpu,
  createMemory,
  createMotherboard,
  createPsu,
  createStorage,
} from '../../../test/partFactories';

function findAdvisories(parts) {
  return evaluateParts(parts).advisories;
}

const otherCoreParts = [createMotherboard(), createMemory(), createPsu(), createCase()];
const drive = createStorage();

test('asks for a GPU when the CPU has no integrated graphics', () => {
  const advisories = findAdvisories([createCpu({ hasIgpu: false }), drive, ...otherCoreParts]);

  expect(advisories).toMatchObject([{ code: 'noVideoOutput', slots: ['gpu'] }]);
});

test('asks for a cooler when the CPU includes none', () => {
  const advisories = findAdvisories([createCpu({ includesCooler: false }), drive, ...otherCoreParts]);

  expect(advisories).toMatchObject([{ code: 'noCooler', slots: ['cooler'] }]);
});

test('asks for a drive when there is none', () => {
  expect(findAdvisories([createCpu(), ...otherCoreParts])).toMatchObject([{ code: 'noStorage', slots: ['storage'] }]);
});

test('asks for nothing once those slots are filled', () => {
  const cpu = createCpu({ hasIgpu: false, includesCooler: false });

  expect(findAdvisories([cpu, createGpu(), createCooler(), drive, ...otherCoreParts])).toEqual([]);
});

test('reports a skipped fit instead of a missing cooler when includesCooler is unknown', () => {
  expect(evaluateParts([createCpu({ includesCooler: null }), drive, ...otherCoreParts])).toMatchObject({
    advisories: [],
    skippedFits: [{ code: 'noCooler', unknownSlots: ['cpu'] }],
  });
});

test('asks for nothing while a core slot is empty', () => {
  expect(findAdvisories([createCpu({ hasIgpu: false }), ...otherCoreParts.slice(1)])).toEqual([]);
});
