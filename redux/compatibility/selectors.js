import { createSelector } from '@reduxjs/toolkit';

import { evaluateBuild } from './evaluateBuild';
import { selectBuildItems } from '../builds/selectors';

/** `(state, buildId)`. The result keeps its identity as long as the build's items do. */
export const selectBuildEvaluation = createSelector([selectBuildItems], evaluateBuild);
