import max from 'lodash/max';
import min from 'lodash/min';

import { hasUserPrice } from '../../../redux/builds/itemPrice';
import { isBuildComplete } from '../../components/builds/isBuildComplete';
import { getUnpricedText } from '../../components/builds/priceTexts';
import { formatInteger, formatYen } from '../../infrastructure/formatters';

function getSlotPart({ items }, slot) {
  return items.find((item) => item.slot === slot)?.part;
}

function hasGpu(build) {
  return Boolean(getSlotPart(build, 'gpu'));
}

function hasUnpricedItems({ evaluation }) {
  return evaluation.unpricedItemCount > 0;
}

function getIncompleteNote(t, { items, evaluation }) {
  return !isBuildComplete(items, evaluation) && t('compare.notes.incomplete');
}

function getUncheckedNote(t, { otherItems }) {
  return otherItems.some(({ uncheckedCategory }) => uncheckedCategory) && t('compare.notes.omitsUnchecked');
}

/**
 * A metric's `getValue(build)` is null when unknown, and `getNotes(t, build)` qualifies a known value.
 * `isComparable(bestBuild, otherBuild)` is false when the best value may be best only for what it leaves out.
 */
export const BUILD_METRICS = [
  {
    name: 'price',
    hintKey: 'compare.hints.cheaper',
    getValue: ({ evaluation }) => evaluation.totalPriceJpy,
    getBestValue: min,
    formatValue: formatYen,
    getNotes: (t, build) => [
      getUnpricedText(t, build.evaluation),
      build.items.some(hasUserPrice) && t('compare.notes.adjustedTotal'),
      getIncompleteNote(t, build),
    ],
    isComparable: (bestBuild, otherBuild) => !hasUnpricedItems(bestBuild) || hasUnpricedItems(otherBuild),
  },
  {
    name: 'score',
    hintKey: 'compare.hints.estimate',
    getValue: ({ evaluation }) => evaluation.performanceScore,
    getBestValue: max,
    formatValue: formatInteger,
    getNotes: (t, build) => [!hasGpu(build) && t('compare.notes.cpuOnly'), getIncompleteNote(t, build)],
    isComparable: (bestBuild, otherBuild) => hasGpu(bestBuild) || !hasGpu(otherBuild),
  },
  {
    name: 'cores',
    hintKey: 'compare.hints.higher',
    getValue: ({ evaluation }) => evaluation.coreCount,
    getBestValue: max,
    formatValue: formatInteger,
    getNotes: (t, build) => [getIncompleteNote(t, build)],
  },
  {
    name: 'power',
    hintKey: 'compare.hints.lower',
    getValue: ({ items, evaluation }) => (items.length > 0 ? evaluation.estimatedPowerW : null),
    getBestValue: min,
    formatValue: (powerW) => `${formatInteger(powerW)} W`,
    getNotes: (t, build) => [getUncheckedNote(t, build), getIncompleteNote(t, build)],
  },
];

function createIndexMetric(name, getIndex) {
  return {
    name,
    hintKey: 'compare.hints.estimate',
    getValue: (build) => getIndex(build) ?? null,
    getBestValue: max,
    formatValue: formatInteger,
  };
}

/** Each describes one part, whatever else its build has. */
export const INDEX_METRICS = [
  createIndexMetric('gpuIndex', (build) => getSlotPart(build, 'gpu')?.perfScore),
  createIndexMetric('cpuGamingIndex', (build) => getSlotPart(build, 'cpu')?.perfScore),
  createIndexMetric('cpuMultiCoreIndex', (build) => getSlotPart(build, 'cpu')?.specs.multiCoreScore),
];
