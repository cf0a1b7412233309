import { weakMapMemoize } from '@reduxjs/toolkit';

import { evaluateBuild } from './evaluateBuild';
import { selectBuildItems, selectOtherItems } from '../builds/selectors';

const evaluateItems = weakMapMemoize(evaluateBuild);

/** The result keeps its identity as long as the build's items do. */
export function selectBuildEvaluation(state, buildId) {
  return evaluateItems(selectBuildItems(state, buildId), selectOtherItems(state, buildId));
}
