import groupBy from 'lodash/groupBy';

import { hasReferencePrice } from '../../../../redux/builds/itemPrice';

const GROUP_ORDER = ['current', 'fits', 'unconfirmed', 'unpriced fits', 'unpriced unconfirmed', 'problem'];

/**
 * Moves the parts that cause a problem to the end. While `isBrowsing`, the part in the slot leads, and confirmed fits
 * precede unconfirmed ones among the priced and among the unpriced parts. Otherwise `parts` keep their order.
 */
export function orderByFit(parts, { getFit, currentPartId, isBrowsing }) {
  function getGroupName(part) {
    const fit = getFit(part);
    if (!isBrowsing) {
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
