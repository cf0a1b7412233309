import { evaluateParts } from '../../../test/createEvaluatedBuild';
import {
  createCase,
  createCooler,
  createCpu,
  createGpu,
  createMotherboard,
  createMemory,
  createPsu,
  createStorage,
} from '../../../test/partFactories';

function isAdvised(code, parts, quantities) {
  return evaluateParts(parts, quantities).advisories.some((advisory) => advisory.code === code);
}

describe('biosUpdate', () => {
  test.each([
    ['Ryzen 5000', 'B550', true],
    ['Ryzen 5000', 'B450', true],
    ['Ryzen 3000', 'X570', false],
    ['Core 9th Gen', 'Z370', true],
    ['Core 9th Gen', 'Z390', false],
    ['Core 13th Gen', 'B660', true],
    ['Core 13th Gen', 'B760', false],
    ['Ryzen 7000', 'B650', false],
    ['Ryzen 8000', 'A620A', true],
    ['Ryzen 9000', 'X670E', true],
    ['Ryzen 9000', 'B850', false],
    ['Core 14th Gen', 'B760', true],
    ['Core Ultra 200S', 'Z890', false],
    ['Core Ultra 200S Plus', 'Z890', true],
    [null, 'B650', false],
    ['Ryzen 9000', null, false],
  ])('generation %s on chipset %s: %s', (generation, chipset, expected) => {
    expect(isAdvised('biosUpdate', [createCpu({ generation }), createMotherboard({ chipset })])).toBe(expected);
  });

  test('is not raised while the socket check fails', () => {
    const cpu = createCpu({ generation: 'Ryzen 9000', socket: 'AM5' });
    const motherboard = createMotherboard({ chipset: 'B650', socket: 'AM4' });

    expect(isAdvised('biosUpdate', [cpu, motherboard])).toBe(false);
  });
});

describe('psuBracketRequired', () => {
  test.each([
    ['SFX', ['ATX'], true],
    ['SFX-L', ['ATX'], true],
    ['SFX', ['ATX', 'SFX'], false],
    ['ATX', ['ATX'], false],
    ['SFX', null, false],
  ])('formFactor %s with psuFormFactors %j: %s', (formFactor, psuFormFactors, expected) => {
    expect(isAdvised('psuBracketRequired', [createPsu({ formFactor }), createCase({ psuFormFactors })])).toBe(expected);
  });
});

describe('psuBelowGpuRecommendation', () => {
  test.each([
    [749, 750, true],
    [750, 750, false],
    [749, null, false],
  ])('wattage %s with recommendedPsuW %s: %s', (wattage, recommendedPsuW, expected) => {
    const parts = [createPsu({ wattage }), createGpu({ recommendedPsuW })];

    expect(isAdvised('psuBelowGpuRecommendation', parts)).toBe(expected);
  });

  test('is not raised while the PSU check warns', () => {
    const parts = [createPsu({ wattage: 400 }), createGpu({ boardPowerW: 300, recommendedPsuW: 750 })];

    expect(isAdvised('psuBelowGpuRecommendation', parts)).toBe(false);
  });
});

describe('coolerBelowPeakPower', () => {
  test.each([
    [249, 250, true],
    [250, 250, false],
    [249, null, false],
  ])('maxTdpW %s with maxPowerW %s: %s', (maxTdpW, maxPowerW, expected) => {
    expect(isAdvised('coolerBelowPeakPower', [createCooler({ maxTdpW }), createCpu({ maxPowerW })])).toBe(expected);
  });

  test('is not raised while the cooler check warns', () => {
    const parts = [createCooler({ maxTdpW: 130 }), createCpu({ tdpW: 125, maxPowerW: 250 })];

    expect(isAdvised('coolerBelowPeakPower', parts)).toBe(false);
  });
});

describe('psuBelowPeakPower', () => {
  test.each([
    [359, 250, true],
    [360, 250, false],
    [359, null, false],
  ])('wattage %s with maxPowerW %s and 50 W of other draw: %s', (wattage, maxPowerW, expected) => {
    expect(isAdvised('psuBelowPeakPower', [createPsu({ wattage }), createCpu({ maxPowerW })])).toBe(expected);
  });

  test('is not raised while the PSU check warns', () => {
    const parts = [createPsu({ wattage: 200 }), createCpu({ tdpW: 125, maxPowerW: 250 })];

    expect(isAdvised('psuBelowPeakPower', parts)).toBe(false);
  });
});

test.each([
  [{ has16Pin: true }, { has16Pin: true }, false],
  [{ has16Pin: true }, { has16Pin: false }, true],
  [{ has16Pin: true }, { has16Pin: null }, true],
  [{ has16Pin: null }, { has16Pin: null }, false],
  [{ pcie8PinCount: 3 }, { pcie8PinCount: null }, true],
  [{ pcie8PinCount: 2 }, { pcie8PinCount: null }, false],
  [{ pcie8PinCount: 3 }, { pcie8PinCount: 3 }, false],
])('gpuPowerCablesUnconfirmed for a card with %j and a PSU with %j: %s', (gpuSpecs, psuSpecs, expected) => {
  expect(isAdvised('gpuPowerCablesUnconfirmed', [createGpu(gpuSpecs), createPsu(psuSpecs)])).toBe(expected);
});

test.each([
  [171, 'A620', true],
  [170, 'A620', false],
  [null, 'A620', false],
  [171, 'B650', false],
])('entryChipset for maxPowerW %s on %s: %s', (maxPowerW, chipset, expected) => {
  expect(isAdvised('entryChipset', [createCpu({ maxPowerW }), createMotherboard({ chipset })])).toBe(expected);
});

test.each([
  [1, 1, true],
  [2, 1, false],
  [1, 2, false],
])('singleChannelMemory for %i kits of %i modules: %s', (memoryQuantity, modules, expected) => {
  expect(isAdvised('singleChannelMemory', [createMemory({ modules })], { memoryQuantity })).toBe(expected);
});

test.each([
  [['HDD', 'HDD'], true],
  [['HDD', 'SATA SSD'], false],
  [[], false],
])('noSsd for the drives %j: %s', (kinds, expected) => {
  expect(
    isAdvised(
      'noSsd',
      kinds.map((kind) => createStorage({ kind })),
    ),
  ).toBe(expected);
});

test.each([
  [{ chipset: 'Arc B580' }, 'Core 9th Gen', true],
  [{ chipset: 'Arc B580' }, 'Ryzen 3000G', true],
  [{ chipset: 'Arc B580' }, 'Ryzen 3000', false],
  [{ chipset: 'Arc B580' }, null, false],
  [{ chipset: 'Radeon RX 7600', name: 'Arctic Edition' }, 'Core 9th Gen', false],
  [{ chipset: null, name: 'Intel ARC A750' }, 'Core 9th Gen', true],
  [{ chipset: null, name: 'インテルＡｒｃ　Ｂ５８０' }, 'Core 9th Gen', true],
  [{ chipset: null, name: 'ArcB580' }, 'Core 9th Gen', true],
  [{ chipset: null, name: 'RX 7600 Arctic' }, 'Core 9th Gen', false],
])('resizableBarRequired for a card with %j and generation %s: %s', (gpuFields, generation, expected) => {
  expect(isAdvised('resizableBarRequired', [createGpu(gpuFields), createCpu({ generation })])).toBe(expected);
});
