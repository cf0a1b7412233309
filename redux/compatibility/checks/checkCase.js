import { createFail, createPartsMissingResult, createPassResult, createProblemResult, createWarn } from './checkResult';

export function getGpuClearanceMm(gpu, pcCase) {
  return pcCase.specs.maxGpuLengthMm - gpu.specs.lengthMm;
}

export function checkCase({ motherboard, gpu, case: pcCase }) {
  if (!pcCase) {
    return createPartsMissingResult({ motherboard, case: pcCase });
  }

  const { supportedFormFactors, maxGpuLengthMm } = pcCase.specs;
  const formFactor = motherboard?.specs.formFactor;
  const problems = [];
  if (motherboard && !supportedFormFactors.includes(formFactor)) {
    problems.push(createFail('formFactorUnsupported', ['case', 'motherboard'], { formFactor, supportedFormFactors }));
  }
  if (gpu && gpu.specs.lengthMm > maxGpuLengthMm) {
    problems.push(createWarn('gpuLengthExceeded', ['case', 'gpu'], { lengthMm: gpu.specs.lengthMm, maxGpuLengthMm }));
  }

  if (problems.length > 0) {
    return createProblemResult(problems);
  }
  if (!motherboard) {
    return createPartsMissingResult({ motherboard });
  }
  if (!gpu) {
    return createPassResult('caseFitsMotherboard', { formFactor });
  }
  return createPassResult('caseFitsMotherboardAndGpu', { formFactor, clearanceMm: getGpuClearanceMm(gpu, pcCase) });
}
