import difference from 'lodash/difference';

import { filterParts } from './filterParts';
import { hasReferencePrice } from '../../../../redux/builds/itemPrice';

// A toggle is a chip that keeps only some parts. `toggles` maps each name to its predicate.

export const COMMON_TOGGLES = { pricedOnly: hasReferencePrice };

export function applyToggles(parts, toggles, toggleNames) {
  return toggleNames.reduce((remainingParts, name) => remainingParts.filter(toggles[name]), parts);
}

/**
 * For an empty list, returns the toggles that hide its best match, and the parts that it lists without them.
 * Returns null if the list is empty without any toggle too.
 */
export function findHiddenMatches({ categoryMatches, filters, toggles, options: { criteria, toggleNames } }) {
  const matches = filterParts(categoryMatches, filters, criteria);
  if (matches.length === 0) {
    return null;
  }
  const hidingToggleNames = toggleNames.filter((name) => !toggles[name](matches[0]));
  const remainingToggleNames = difference(toggleNames, hidingToggleNames);
  return { hidingToggleNames, remainingToggleNames, parts: applyToggles(matches, toggles, remainingToggleNames) };
}
