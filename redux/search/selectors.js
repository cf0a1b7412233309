import { createSelector } from '@reduxjs/toolkit';

import { getPartsInDefaultOrder } from './defaultOrder';
import { selectPartsByCategory } from '../catalog/selectors';

export const selectPartsInDefaultOrder = createSelector([selectPartsByCategory], getPartsInDefaultOrder);
