import { createSelector } from '@reduxjs/toolkit';

import { selectBuildItems } from '../builds/selectors';
import { evaluateBuild } from './evaluateBuild';

/** `(state, buildId)`. The result keeps its identity as long as the build's items do. */
export const selectBuildEvaluation = createSelector([selectBuildItems], evaluateBuild);
