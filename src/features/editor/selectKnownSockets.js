import { createSelector } from '@reduxjs/toolkit';

import { selectPartsByCategory } from '../../../redux/catalog/selectors';

// DDR4 platforms that upgraders still own. They are offered even when the catalog has no part for them.
const OLDER_SOCKETS = ['AM4', 'LGA1151', 'LGA1200', 'LGA1700'];

export const selectKnownSockets = createSelector([selectPartsByCategory], ({ cpu, motherboard }) => {
  const catalogSockets = [...cpu, ...motherboard].map((part) => part.specs.socket);
  return [...new Set([...OLDER_SOCKETS, ...catalogSockets])].sort();
});
