import { evaluateParts } from '../../../test/createEvaluatedBuild';
import { createCpu, createMotherboard } from '../../../test/partFactories';

function checkSocket(partsBySlot) {
  return evaluateParts(Object.values(partsBySlot)).checks.socket;
}

test('passes when the sockets are equal', () => {
  const cpu = createCpu({ socket: 'AM5' });
  const motherboard = createMotherboard({ socket: 'AM5' });

  expect(checkSocket({ cpu, motherboard }).result).toBe('pass');
});

test('fails with both sockets when they differ', () => {
  const cpu = createCpu({ socket: 'AM5' });
  const motherboard = createMotherboard({ socket: 'LGA1700' });

  expect(checkSocket({ cpu, motherboard })).toMatchObject({
    result: 'fail',
    findings: [{ code: 'socketMismatch', messageParams: { cpuSocket: 'AM5', motherboardSocket: 'LGA1700' } }],
  });
});

test.each([
  [['motherboard'], { cpu: createCpu() }],
  [['cpu'], { motherboard: createMotherboard() }],
  [['cpu', 'motherboard'], {}],
])('is not checked without %j', (missingParts, parts) => {
  expect(checkSocket(parts)).toMatchObject({ result: 'notChecked', findings: [{ messageParams: { missingParts } }] });
});
