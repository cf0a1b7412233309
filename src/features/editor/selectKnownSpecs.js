import { createSelector } from '@reduxjs/toolkit';

import { selectPartsByCategory } from '../../../redux/catalog/selectors';

// DDR4 platforms that upgraders still own. They are offered even when the catalog has no part for them.
const OLDER_SOCKETS = ['AM4', 'LGA1151', 'LGA1200', 'LGA1700'];

function sortDistinct(values) {
  return [...new Set(values)].sort();
}

export const selectKnownSockets = createSelector([selectPartsByCategory], ({ cpu, motherboard }) =>
  sortDistinct([...OLDER_SOCKETS, ...[...cpu, ...motherboard].map((part) => part.specs.socket)]),
);

/** Returns the values that the catalog's parts of a category and socket have for a spec, such as their chipsets. */
export const selectKnownSpecValues = createSelector(
  [
    (state, category) => selectPartsByCategory(state)[category],
    (state, category, specName) => specName,
    (state, category, specName, socket) => socket,
  ],
  (parts, specName, socket) =>
    sortDistinct(parts.filter(({ specs }) => specs.socket === socket).map(({ specs }) => specs[specName])),
);
