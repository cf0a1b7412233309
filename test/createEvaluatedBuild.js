import uniqueId from 'lodash/uniqueId';

import { createItems } from './partFactories';
import { evaluateBuild } from '../redux/compatibility/evaluateBuild';

/** Returns a build as Compare and the share texts take it. `itemFields` maps a slot to further fields of its items. */
export function createEvaluatedBuild(parts, { name = 'Test build', itemFields = {}, otherItems = [] } = {}) {
  const items = createItems(parts).map((item) => ({ ...item, ...itemFields[item.slot] }));
  return { id: uniqueId('build-'), name, items, otherItems, evaluation: evaluateBuild(items, otherItems) };
}

/** `quantities` are the options of `createItems`. */
export function evaluateParts(parts, quantities) {
  return evaluateBuild(createItems(parts, quantities));
}
