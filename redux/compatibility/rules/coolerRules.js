const MAX_WARNING_MARGIN_W = 10;

function getSocketValues({ cpu, cooler }) {
  return { cpuSocket: cpu.specs.socket, coolerSockets: cooler.specs.sockets };
}

function lacksMount({ cpuSocket, coolerSockets }) {
  return !coolerSockets.includes(cpuSocket);
}

function getRatingValues({ cpu, cooler }) {
  const { tdpW } = cpu.specs;
  const { maxTdpW, isTdpEstimated } = cooler.specs;
  return { tdpW, maxTdpW, isTdpEstimated, warningLimitW: tdpW + MAX_WARNING_MARGIN_W };
}

function passesCoolerCheck(partsBySlot) {
  const { maxTdpW, warningLimitW } = getRatingValues(partsBySlot);
  return maxTdpW > warningLimitW && !lacksMount(getSocketValues(partsBySlot));
}

/** @type {import('./rules').Rule[]} */
export const COOLER_RULES = [
  {
    code: 'coolerSocketUnsupported',
    severity: 'fail',
    checkName: 'cooler',
    slots: ['cooler', 'cpu'],
    getValues: getSocketValues,
    isViolated: lacksMount,
  },
  {
    code: 'coolerInsufficient',
    severity: 'fail',
    checkName: 'cooler',
    slots: ['cooler', 'cpu'],
    getValues: getRatingValues,
    isViolated: ({ tdpW, maxTdpW }) => maxTdpW < tdpW,
  },
  {
    code: 'coolerLowHeadroom',
    severity: 'warn',
    checkName: 'cooler',
    slots: ['cooler', 'cpu'],
    getValues: getRatingValues,
    isViolated: ({ tdpW, maxTdpW, warningLimitW }) => maxTdpW >= tdpW && maxTdpW <= warningLimitW,
  },
  {
    code: 'coolerBelowPeakPower',
    severity: 'info',
    slots: ['cooler', 'cpu'],
    isApplicable: passesCoolerCheck,
    getValues: ({ cpu, cooler }) => ({
      maxTdpW: cooler.specs.maxTdpW,
      isTdpEstimated: cooler.specs.isTdpEstimated,
      maxPowerW: cpu.specs.maxPowerW,
    }),
    isViolated: ({ maxTdpW, maxPowerW }) => maxPowerW !== null && maxTdpW < maxPowerW,
  },
];
