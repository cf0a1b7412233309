import memoize from 'lodash/memoize';
import sortedIndexBy from 'lodash/sortedIndexBy';

import * as rules from './suggestionRules';
import { findSkippedFits } from '../../../../redux/compatibility/advisories/fits';
import {
  isChipsetOlderThanCpu,
  isPsuBelowGpuRecommendation,
} from '../../../../redux/compatibility/advisories/infoAdvisories';
import { putPart } from '../../../../redux/compatibility/buildParts';
import { getGpuClearanceMm } from '../../../../redux/compatibility/checks/checkCase';
import { getPowerDraw, sumPowerDraw } from '../../../../redux/compatibility/power';
import { createProblemFinder } from '../../../../redux/compatibility/problems';

// Each add function returns `parts` with the cheapest acceptable part in one more slot, or null if there is none.

const getProblemFinder = memoize(createProblemFinder);
const getPsuGradeIndex = memoize((rating) => rules.PSU_GRADES.findIndex((grade) => rating.includes(grade)));

function getPercentage(value, percent) {
  return (value * percent) / 100;
}

function getCpuAndGpuPriceJpy({ cpu, gpu }) {
  return cpu.priceJpy + (gpu?.priceJpy ?? 0);
}

function isHighPowerCpu(cpu) {
  return cpu.specs.maxPowerW > rules.HIGH_CPU_POWER_W;
}

function addCheapestPart(parts, supportingParts, { slot, minPriceJpy, isAcceptable }) {
  const candidates = supportingParts[slot];
  const findProblems = getProblemFinder(slot);
  const startIndex = sortedIndexBy(candidates, { priceJpy: minPriceJpy }, (part) => part.priceJpy);

  for (let index = startIndex; index < candidates.length; index += 1) {
    const nextParts = isAcceptable(candidates[index]) && putPart(parts, { slot }, candidates[index]);
    if (nextParts && findProblems(nextParts).length === 0 && findSkippedFits(nextParts).length === 0) {
      return nextParts;
    }
  }
  return null;
}

export function addMotherboard(parts, supportingParts) {
  const { cpu, memory } = parts;
  return addCheapestPart(parts, supportingParts, {
    slot: 'motherboard',
    minPriceJpy: getPercentage(cpu.priceJpy, rules.MIN_MOTHERBOARD_PRICE_PERCENT_OF_CPU),
    isAcceptable: (motherboard) =>
      motherboard.specs.socket === cpu.specs.socket &&
      motherboard.specs.memoryType === memory.specs.type &&
      !(isHighPowerCpu(cpu) && rules.ENTRY_CHIPSETS.includes(motherboard.specs.chipset)) &&
      (motherboard.specs.hasBiosFlashback || !isChipsetOlderThanCpu(motherboard, cpu)),
  });
}

export function addCooler(parts, supportingParts) {
  const { cpu } = parts;
  if (cpu.specs.includesCooler && !isHighPowerCpu(cpu)) {
    return parts;
  }
  const minRatingW = getPercentage(cpu.specs.maxPowerW, rules.MIN_COOLER_RATING_PERCENT_OF_CPU_PEAK);
  return addCheapestPart(parts, supportingParts, {
    slot: 'cooler',
    minPriceJpy: getPercentage(cpu.priceJpy, rules.MIN_COOLER_PRICE_PERCENT_OF_CPU),
    isAcceptable: (cooler) => cooler.specs.maxTdpW >= minRatingW,
  });
}

export function addPsu(parts, supportingParts) {
  const { gpu } = parts;
  const isHighPowerBuild = sumPowerDraw(getPowerDraw(parts)) >= rules.HIGH_BUILD_POWER_W;
  const minGradeIndex = isHighPowerBuild ? getPsuGradeIndex(rules.MIN_HIGH_POWER_PSU_GRADE) : 0;
  return addCheapestPart(parts, supportingParts, {
    slot: 'psu',
    minPriceJpy: getPercentage(getCpuAndGpuPriceJpy(parts), rules.MIN_PSU_PRICE_PERCENT_OF_CPU_AND_GPU),
    isAcceptable: (psu) =>
      !(gpu && isPsuBelowGpuRecommendation(psu, gpu)) && getPsuGradeIndex(psu.specs.rating) >= minGradeIndex,
  });
}

export function addCase(parts, supportingParts) {
  const { gpu } = parts;
  return addCheapestPart(parts, supportingParts, {
    slot: 'case',
    minPriceJpy: getPercentage(getCpuAndGpuPriceJpy(parts), rules.MIN_CASE_PRICE_PERCENT_OF_CPU_AND_GPU),
    isAcceptable: (pcCase) => !gpu || getGpuClearanceMm(gpu, pcCase) >= rules.MIN_GPU_CLEARANCE_MM,
  });
}
