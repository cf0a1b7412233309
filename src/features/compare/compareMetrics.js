import max from 'lodash/max';
import min from 'lodash/min';

import { hasUserPrice } from '../../../redux/builds/itemPrice';
import { formatInteger, formatYen } from '../../infrastructure/formatters';

function isEmptyBuild({ items }) {
  return items.length === 0;
}

function hasCpuOnlyScore({ items, evaluation }) {
  return evaluation.performanceScore !== null && !items.some((item) => item.slot === 'gpu');
}

const METRICS = [
  {
    name: 'price',
    hintKey: 'compare.hints.lower',
    getValue: (build) => build.evaluation.totalPriceJpy,
    getBestValue: min,
    formatValue: formatYen,
    getNoteKey: (build) => (build.items.some(hasUserPrice) ? 'compare.adjustedTotal' : null),
  },
  {
    name: 'score',
    hintKey: 'compare.hints.estimate',
    getValue: (build) => build.evaluation.performanceScore,
    getBestValue: max,
    formatValue: formatInteger,
    getNoteKey: (build) => (hasCpuOnlyScore(build) ? 'compare.cpuOnly' : null),
  },
  {
    name: 'cores',
    hintKey: 'compare.hints.higher',
    getValue: (build) => build.evaluation.coreCount,
    getBestValue: max,
    formatValue: formatInteger,
  },
  {
    name: 'power',
    hintKey: 'compare.hints.lower',
    getValue: (build) => (isEmptyBuild(build) ? null : build.evaluation.estimatedPowerW),
    getBestValue: min,
    formatValue: (powerW) => `${formatInteger(powerW)} W`,
  },
];

function createCells({ getValue, getBestValue, formatValue, getNoteKey }, builds) {
  const values = builds.map(getValue);
  const canWin = (build) => !isEmptyBuild(build) && getValue(build) !== null;
  const bestValue = getBestValue(builds.filter(canWin).map(getValue));
  const hasDifference = values.some((value) => value !== values[0]);
  const maxValue = max(values);

  return builds.map((build, index) => {
    const value = values[index];
    return {
      build,
      valueText: value === null ? null : formatValue(value),
      barFraction: value ? value / maxValue : 0,
      isBest: hasDifference && canWin(build) && value === bestValue,
      noteKey: getNoteKey?.(build) ?? null,
    };
  });
}

/** Returns one row a metric, with one cell for each of `builds`. `barFraction` is measured from zero. */
export function compareMetrics(builds) {
  return METRICS.map((metric) => ({ name: metric.name, hintKey: metric.hintKey, cells: createCells(metric, builds) }));
}
