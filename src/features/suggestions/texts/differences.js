import round from 'lodash/round';

import { formatSpecValue } from '../../../components/parts/specValue';
import { getCpuIndex, getMemoryGb, getStorageGb } from '../search/scores';
import { MAX_TIE_RATIO } from '../search/suggestionRules';

// A lower gain reads better as a percentage.
const MIN_MULTIPLE = 1.5;

/**
 * Returns `{ indexName, fromIndex, toIndex }` for the card and the CPU, each if it changes. `fromIndex` is null where
 * there was no card.
 */
export function getIndexChanges(from, to, workload) {
  const changes = [];
  if (from.gpu !== to.gpu) {
    changes.push({ indexName: 'gpu', fromIndex: from.gpu?.perfScore ?? null, toIndex: to.gpu.perfScore });
  }
  if (from.cpu !== to.cpu) {
    const [fromIndex, toIndex] = [from.cpu, to.cpu].map((cpu) => getCpuIndex(cpu, workload));
    changes.push({ indexName: workload.cpuIndex, fromIndex, toIndex });
  }
  return changes;
}

function isTie({ fromIndex, toIndex }) {
  return Math.max(fromIndex, toIndex) / Math.min(fromIndex, toIndex) < MAX_TIE_RATIO;
}

function getPercentChange({ fromIndex, toIndex }) {
  return Math.round((toIndex / fromIndex - 1) * 100);
}

function getIndexText(t, change) {
  const percent = getPercentChange(change);
  const difference = isTie(change) ? t('suggestions.neighbors.tie') : `${percent > 0 ? '+' : '−'}${Math.abs(percent)}%`;
  return `${t(`suggestions.neighbors.indexes.${change.indexName}`)} ${difference}`;
}

/** Returns 'memory' and 'storage', each if its capacity differs between two builds' parts. */
export function getResizedSlots(from, to) {
  return [
    getMemoryGb(from) !== getMemoryGb(to) && 'memory',
    getStorageGb(from) !== getStorageGb(to) && 'storage',
  ].filter(Boolean);
}

/** Returns the lines that say how the suggestion `to` differs from the suggestion `from`, apart from its price. */
export function getDifferenceTexts(t, from, to, workload) {
  const indexTexts = getIndexChanges(from.partsBySlot, to.partsBySlot, workload).map((change) =>
    getIndexText(t, change),
  );
  const capacityTexts = getResizedSlots(from.partsBySlot, to.partsBySlot).map((slot) => {
    const capacityGb = slot === 'memory' ? getMemoryGb(to.partsBySlot) : getStorageGb(to.partsBySlot);
    return t(`suggestions.neighbors.${slot}`, { capacity: formatSpecValue(t, slot, 'capacityGb', capacityGb) });
  });
  if (indexTexts.length > 0) {
    return [...indexTexts, ...capacityTexts];
  }
  const gradeText = t(`suggestions.neighbors.${to.totalPriceJpy > from.totalPriceJpy ? 'higherGrade' : 'lowerGrade'}`);
  return [t('suggestions.neighbors.sameSpeed'), ...(capacityTexts.length > 0 ? capacityTexts : [gradeText])];
}

/** Returns how much slower the new CPU is by the index that `workload` ignores, or null if it is not. */
export function getCpuLossText(t, from, to, workload) {
  const cpuIndex = workload.cpuIndex === 'cpuGaming' ? 'cpuMultiCore' : 'cpuGaming';
  const [fromIndex, toIndex] = [from.cpu, to.cpu].map((cpu) => getCpuIndex(cpu, { cpuIndex }));
  const change = { fromIndex, toIndex };
  if (toIndex === null || toIndex >= fromIndex || isTie(change)) {
    return null;
  }
  const index = t(`suggestions.upgrade.indexes.${cpuIndex}`);
  return t('suggestions.upgrade.loss', { index, percent: -getPercentChange(change) });
}

/** Returns "About 2.5× the graphics performance" for a change of `getIndexChanges`. */
export function getGainText(t, change) {
  const { indexName, fromIndex, toIndex } = change;
  if (fromIndex === null) {
    return t('suggestions.upgrade.gains.firstGpu');
  }
  const index = t(`suggestions.upgrade.indexes.${indexName}`);
  return toIndex / fromIndex >= MIN_MULTIPLE
    ? t('suggestions.upgrade.gains.multiple', { index, multiple: round(toIndex / fromIndex, 1) })
    : t('suggestions.upgrade.gains.percent', { index, percent: getPercentChange(change) });
}
