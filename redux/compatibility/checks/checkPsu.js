import { getPowerDraw, getRecommendedPsuW, getSufficientPsuW, sumPowerDraw } from '../power';
import { createNotCheckedResult, createPartsMissingResult, createPassResult, createProblemResult } from './checkResult';

const PROBLEM_CODES = { fail: 'psuInsufficient', warn: 'psuLowHeadroom' };

function rateWattage(wattage, estimatedPowerW) {
  if (wattage < estimatedPowerW) {
    return 'fail';
  }
  return wattage < getSufficientPsuW(estimatedPowerW) ? 'warn' : 'pass';
}

/**
 * A PSU problem belongs to the PSU alone. Its `contributingSlots` hold the GPU and the CPU, each only if the result
 * would be better without its draw.
 */
export function checkPsu(parts) {
  const { cpu, gpu, psu } = parts;
  if (!cpu && !gpu) {
    return createPartsMissingResult({ psu, cpuOrGpu: null });
  }

  const powerDraw = getPowerDraw(parts);
  const estimatedPowerW = sumPowerDraw(powerDraw);
  if (!psu) {
    return createNotCheckedResult('psuMissing', {
      estimatedPowerW,
      recommendedPsuW: getRecommendedPsuW(estimatedPowerW),
    });
  }

  const { wattage } = psu.specs;
  const result = rateWattage(wattage, estimatedPowerW);
  if (result === 'pass') {
    return createPassResult('psuSufficient', { wattage, estimatedPowerW });
  }

  const contributingSlots = [];
  if (rateWattage(wattage, estimatedPowerW - powerDraw.gpuW) !== result) {
    contributingSlots.push('gpu');
  }
  if (rateWattage(wattage, estimatedPowerW - powerDraw.cpuW) !== result) {
    contributingSlots.push('cpu');
  }
  const messageParams = { wattage, estimatedPowerW, recommendedPsuW: getRecommendedPsuW(estimatedPowerW) };
  return createProblemResult([
    { code: PROBLEM_CODES[result], result, slots: ['psu'], messageParams, contributingSlots },
  ]);
}
