import { evaluateParts } from '../../../test/createEvaluatedBuild';
import { createCase, createGpu, createMotherboard } from '../../../test/partFactories';

function checkCase(partsBySlot) {
  return evaluateParts(Object.values(partsBySlot)).checks.case;
}

test.each([
  ['microATX', 'pass'],
  ['ATX', 'fail'],
])('%s in a microATX case is a %s', (formFactor, expected) => {
  const parts = {
    motherboard: createMotherboard({ formFactor }),
    case: createCase({ supportedFormFactors: ['microATX', 'Mini-ITX'] }),
  };

  expect(checkCase(parts).result).toBe(expected);
});

test.each([
  [300, 'pass'],
  [301, 'warn'],
])('a GPU of %i mm in a case for 300 mm is a %s', (lengthMm, expected) => {
  const parts = {
    motherboard: createMotherboard(),
    gpu: createGpu({ lengthMm }),
    case: createCase({ maxGpuLengthMm: 300 }),
  };

  expect(checkCase(parts).result).toBe(expected);
});

test('warns of an overlong GPU before a motherboard is chosen', () => {
  const parts = { gpu: createGpu({ lengthMm: 301 }), case: createCase({ maxGpuLengthMm: 300 }) };

  expect(checkCase(parts)).toMatchObject({ result: 'warn', findings: [{ code: 'gpuLengthExceeded' }] });
});

test('reports each of several problems under the worst result', () => {
  const parts = {
    motherboard: createMotherboard({ formFactor: 'ATX' }),
    gpu: createGpu({ lengthMm: 301 }),
    case: createCase({ supportedFormFactors: ['Mini-ITX'], maxGpuLengthMm: 300 }),
  };

  expect(checkCase(parts)).toMatchObject({
    result: 'fail',
    findings: [{ code: 'formFactorUnsupported' }, { code: 'gpuLengthExceeded' }],
  });
});

test.each([
  [['motherboard'], { case: createCase(), gpu: createGpu() }],
  [['case'], { motherboard: createMotherboard() }],
  [['motherboard', 'case'], {}],
])('is not checked without %j', (missingParts, parts) => {
  expect(checkCase(parts)).toMatchObject({ result: 'notChecked', findings: [{ messageParams: { missingParts } }] });
});
