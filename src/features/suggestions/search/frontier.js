/**
 * Returns each of `options` that outscores every cheaper one by more than `minRatio`, cheapest first. `isAcceptable` is
 * asked only about the options that would, so it may be costly.
 */
export function findFrontier(options, { getPriceJpy, getScore, minRatio = 1, isAcceptable = () => true }) {
  const sortedOptions = [...options].sort((a, b) => getPriceJpy(a) - getPriceJpy(b) || getScore(b) - getScore(a));
  const frontier = [];
  let scoreToBeat = -Infinity;
  for (const option of sortedOptions) {
    if (getScore(option) > scoreToBeat && isAcceptable(option)) {
      frontier.push(option);
      scoreToBeat = getScore(option) * minRatio;
    }
  }
  return frontier;
}

/** Returns the options that satisfy `isPreferred`, or all of them if none does. */
export function preferOptions(options, isPreferred) {
  const preferredOptions = options.filter(isPreferred);
  return preferredOptions.length > 0 ? preferredOptions : options;
}
