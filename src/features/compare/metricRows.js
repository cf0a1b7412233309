import max from 'lodash/max';

function isEmptyBuild({ items, otherItems }) {
  return items.length === 0 && otherItems.length === 0;
}

/** Returns no build when all values are equal. An empty build or an unknown value is never the best. */
function findBestBuilds({ getValue, getBestValue }, builds) {
  if (new Set(builds.map(getValue)).size === 1) {
    return [];
  }
  const candidates = builds.filter((build) => !isEmptyBuild(build) && getValue(build) !== null);
  const bestValue = getBestValue(candidates.map(getValue));
  return candidates.filter((build) => getValue(build) === bestValue);
}

function createMetricRow(t, metric, builds) {
  const { name, hintKey, getValue, formatValue, getNotes = () => [], isComparable = () => true } = metric;
  const bestBuilds = findBestBuilds(metric, builds);
  const isBestComparable = bestBuilds.every((bestBuild) =>
    builds.every((build) => isEmptyBuild(build) || isComparable(bestBuild, build)),
  );
  const maxValue = max(builds.map(getValue));

  function createCell(build) {
    const value = getValue(build);
    return {
      build,
      valueText: value === null ? null : formatValue(value),
      barFraction: value ? value / maxValue : 0,
      isBest: isBestComparable && bestBuilds.includes(build),
      notes: value === null ? [] : getNotes(t, build).filter(Boolean),
    };
  }

  return {
    name,
    title: t(`compare.metrics.${name}`),
    hint: t(hintKey),
    cells: builds.map(createCell),
    noBestReason: isBestComparable ? null : t(`compare.noBestReasons.${name}`),
  };
}

/** Returns one row for each of `metrics`, with one cell for each of `builds`. `barFraction` is measured from zero. */
export function createMetricRows(t, metrics, builds) {
  return metrics.map((metric) => createMetricRow(t, metric, builds));
}
