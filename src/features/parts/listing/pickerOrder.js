import groupBy from 'lodash/groupBy';

import { hasReferencePrice } from '../../../../redux/builds/itemPrice';

const GROUP_ORDER = ['current', 'fits', 'unconfirmed', 'unpriced fits', 'unpriced unconfirmed', 'problem'];

/**
 * Moves the parts that cause a problem to the end. Without a query, the part in the slot leads, and confirmed fits
 * precede unconfirmed ones among the priced and among the unpriced parts. A query keeps its own ranking instead.
 */
export function orderByFit(parts, { getFit, currentPartId, hasQuery }) {
  function getGroupName(part) {
    const fit = getFit(part);
    if (hasQuery) {
      return fit === 'problem' ? 'problem' : 'fits';
    }
    if (part.id === currentPartId) {
      return 'current';
    }
    return fit === 'problem' || hasReferencePrice(part) ? fit : `unpriced ${fit}`;
  }

  const groups = groupBy(parts, getGroupName);
  return GROUP_ORDER.flatMap((groupName) => groups[groupName] ?? []);
}
