const AMD_600_SERIES_CHIPSETS = ['A620', 'A620A', 'B650', 'B650E', 'X670', 'X670E'];

const OLDER_CHIPSETS_BY_GENERATION = new Map([
  ['Ryzen 5000', ['A520', 'B550']],
  ['Ryzen 8000', AMD_600_SERIES_CHIPSETS],
  ['Ryzen 9000', AMD_600_SERIES_CHIPSETS],
  ['Core 14th Gen', ['H610', 'B660', 'H670', 'Z690', 'B760', 'H770', 'Z790']],
  ['Core Ultra 200S Plus', ['H810', 'B860', 'Z890']],
]);

function createInfo(code, slots, messageParams) {
  return { code, severity: 'info', slots, messageParams };
}

export function isChipsetOlderThanCpu(motherboard, cpu) {
  return OLDER_CHIPSETS_BY_GENERATION.get(cpu.specs.generation)?.includes(motherboard.specs.chipset) ?? false;
}

function adviseBiosUpdate({ cpu, motherboard }, checks) {
  if (checks.socket.result !== 'pass' || !isChipsetOlderThanCpu(motherboard, cpu)) {
    return null;
  }
  const { chipset, hasBiosFlashback } = motherboard.specs;
  return createInfo('biosUpdate', ['motherboard', 'cpu'], {
    chipset,
    generation: cpu.specs.generation,
    hasBiosFlashback,
  });
}

function advisePsuBracket({ psu, case: pcCase }) {
  const isAtxOnlyCase = pcCase?.specs.psuFormFactors?.every((formFactor) => formFactor === 'ATX');
  if (!psu || psu.specs.formFactor === 'ATX' || !isAtxOnlyCase) {
    return null;
  }
  return createInfo('psuBracketRequired', ['psu', 'case'], { formFactor: psu.specs.formFactor });
}

export function isPsuBelowGpuRecommendation(psu, gpu) {
  return gpu.specs.recommendedPsuW !== null && psu.specs.wattage < gpu.specs.recommendedPsuW;
}

function adviseGpuRecommendation({ gpu, psu }, checks) {
  if (checks.psu.result !== 'pass' || !gpu || !isPsuBelowGpuRecommendation(psu, gpu)) {
    return null;
  }
  const messageParams = { wattage: psu.specs.wattage, recommendedPsuW: gpu.specs.recommendedPsuW };
  return createInfo('psuBelowGpuRecommendation', ['psu', 'gpu'], messageParams);
}

function isCoolerBelowPeakPower(cooler, cpu) {
  return cpu.specs.maxPowerW !== null && cooler.specs.maxTdpW < cpu.specs.maxPowerW;
}

function advisePeakPower({ cpu, cooler }, checks) {
  if (checks.cooler.result !== 'pass' || !isCoolerBelowPeakPower(cooler, cpu)) {
    return null;
  }
  const { maxTdpW, isTdpEstimated } = cooler.specs;
  return createInfo('coolerBelowPeakPower', ['cooler', 'cpu'], {
    maxTdpW,
    isTdpEstimated,
    maxPowerW: cpu.specs.maxPowerW,
  });
}

const INFO_RULES = [adviseBiosUpdate, advisePsuBracket, adviseGpuRecommendation, advisePeakPower];

export function findInfoAdvisories(parts, checks) {
  return INFO_RULES.map((advise) => advise(parts, checks)).filter(Boolean);
}
