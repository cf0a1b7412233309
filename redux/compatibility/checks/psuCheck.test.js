import { evaluateParts } from '../../../test/createEvaluatedBuild';
import { createCpu, createGpu, createPsu } from '../../../test/partFactories';

function checkParts(parts) {
  return evaluateParts(parts).checks.psu;
}

describe('with an estimate of 500 W', () => {
  const cpu = createCpu({ tdpW: 100 });
  const gpu = createGpu({ boardPowerW: 350 });

  test.each([
    [499, 'fail'],
    [500, 'warn'],
    [649, 'warn'],
    [650, 'pass'],
  ])('%i W is a %s', (wattage, expected) => {
    expect(checkParts([cpu, gpu, createPsu({ wattage })]).result).toBe(expected);
  });

  test.each([
    [149, []],
    [399, ['gpu']],
    [400, ['gpu', 'cpu']],
  ])('at %i W the result depends on the draw of %j', (wattage, expectedSlots) => {
    const [problem] = checkParts([cpu, gpu, createPsu({ wattage })]).findings;

    expect(problem.contributingSlots).toEqual(expectedSlots);
  });

  test('recommends a wattage until a PSU is chosen', () => {
    expect(checkParts([cpu, gpu])).toMatchObject({
      result: 'notChecked',
      findings: [{ code: 'psuMissing', messageParams: { recommendedPsuW: 650 } }],
    });
  });
});

test.each([
  [651, 'warn'],
  [652, 'pass'],
])('%i W is a %s when 1.3 times the estimate is 651.3 W', (wattage, expected) => {
  expect(checkParts([createGpu({ boardPowerW: 451 }), createPsu({ wattage })]).result).toBe(expected);
});

test.each([
  [['cpuOrGpu'], [createPsu()]],
  [['psu', 'cpuOrGpu'], []],
])('is not checked without %j', (missingParts, parts) => {
  expect(checkParts(parts)).toMatchObject({ result: 'notChecked', findings: [{ messageParams: { missingParts } }] });
});
