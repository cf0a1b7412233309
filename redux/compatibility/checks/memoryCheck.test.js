import { evaluateParts } from '../../../test/createEvaluatedBuild';
import { createCpu, createMemory, createMotherboard } from '../../../test/partFactories';

function checkParts(parts, options) {
  return evaluateParts(parts, options).checks.memory;
}

test('passes without a CPU when the motherboard takes the type', () => {
  const parts = [createMemory({ type: 'DDR5' }), createMotherboard({ memoryType: 'DDR5' })];

  expect(checkParts(parts).result).toBe('pass');
});

test('passes when the type is one of several that the CPU supports', () => {
  const parts = [createMemory({ type: 'DDR5' }), createCpu({ memoryTypes: ['DDR4', 'DDR5'] }), createMotherboard()];

  expect(checkParts(parts).result).toBe('pass');
});

test('fails when the motherboard takes another type', () => {
  const parts = [createMemory({ type: 'DDR4' }), createMotherboard({ memoryType: 'DDR5' })];

  expect(checkParts(parts)).toMatchObject({ result: 'fail', findings: [{ code: 'memoryUnsupportedByMotherboard' }] });
});

test('fails before a motherboard is chosen when the CPU does not support the type', () => {
  const parts = [createMemory({ type: 'DDR4' }), createCpu({ memoryTypes: ['DDR5'] })];

  expect(checkParts(parts)).toMatchObject({ result: 'fail', findings: [{ code: 'memoryUnsupportedByCpu' }] });
});

test.each([
  { modules: 1, memoryQuantity: 4, expected: 'pass' },
  { modules: 1, memoryQuantity: 5, expected: 'warn' },
  { modules: 2, memoryQuantity: 2, expected: 'pass' },
  { modules: 2, memoryQuantity: 3, expected: 'warn' },
])('$memoryQuantity kits of $modules modules in 4 slots is a $expected', ({ modules, memoryQuantity, expected }) => {
  const parts = [createMemory({ modules }), createMotherboard({ memorySlots: 4 })];

  expect(checkParts(parts, { memoryQuantity }).result).toBe(expected);
});

test('reports each of several problems under the worst result', () => {
  const parts = [createMemory({ type: 'DDR4', modules: 4 }), createMotherboard({ memoryType: 'DDR5', memorySlots: 2 })];

  expect(checkParts(parts)).toMatchObject({
    result: 'fail',
    findings: [{ code: 'memoryUnsupportedByMotherboard' }, { code: 'memorySlotsExceeded' }],
  });
});

test.each([
  [['motherboard'], [createMemory(), createCpu()]],
  [['memory'], [createMotherboard()]],
  [['motherboard', 'memory'], []],
])('is not checked without %j', (missingParts, parts) => {
  expect(checkParts(parts)).toMatchObject({ result: 'notChecked', findings: [{ messageParams: { missingParts } }] });
});
