import {
  createFail,
  createNotCheckedResult,
  createPartsMissingResult,
  createPassResult,
  createProblemResult,
  createWarn,
} from './checkResult';

const MAX_WARNING_MARGIN_W = 10;

export function checkCooler({ cpu, cooler }) {
  if (!cooler && cpu?.specs.includesCooler) {
    return createNotCheckedResult('coolerIncluded');
  }
  if (!cpu || !cooler) {
    return createPartsMissingResult({ cpu, cooler });
  }

  const { socket: cpuSocket, tdpW } = cpu.specs;
  const { sockets: coolerSockets, maxTdpW, isTdpEstimated } = cooler.specs;
  const ratingParams = { tdpW, maxTdpW, isTdpEstimated, warningLimitW: tdpW + MAX_WARNING_MARGIN_W };
  const problems = [];
  if (!coolerSockets.includes(cpuSocket)) {
    problems.push(createFail('coolerSocketUnsupported', ['cooler', 'cpu'], { cpuSocket, coolerSockets }));
  }
  if (maxTdpW < tdpW) {
    problems.push(createFail('coolerInsufficient', ['cooler', 'cpu'], ratingParams));
  } else if (maxTdpW <= ratingParams.warningLimitW) {
    problems.push(createWarn('coolerLowHeadroom', ['cooler', 'cpu'], ratingParams));
  }

  if (problems.length > 0) {
    return createProblemResult(problems);
  }
  return createPassResult('coolerSufficient', { cpuSocket, tdpW, maxTdpW, isTdpEstimated });
}
