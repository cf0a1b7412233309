import {
  createCase,
  createCooler,
  createCpu,
  createGpu,
  createItems,
  createMotherboard,
  createPsu,
} from '../../../test/partFactories';
import { evaluateBuild } from '../evaluateBuild';

function isAdvised(code, parts) {
  return evaluateBuild(createItems(parts)).advisories.some((advisory) => advisory.code === code);
}

describe('biosUpdate', () => {
  test.each([
    ['Ryzen 5000', 'B550', true],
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
