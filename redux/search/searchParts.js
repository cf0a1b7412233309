import isEqual from 'lodash/isEqual';

import { matchWords } from './matchWords';
import { normalizeText } from './normalizeText';
import { identifyProduct } from './products/identifyProduct';
import { correctTypo } from './spelling';
import { splitQuery } from './splitQuery';

export { createSearchIndex } from './searchIndex';

function matchCorrectedWords(searchIndex, words) {
  const correctedWords = words.map((word) => correctTypo(word, searchIndex.vocabulary));
  return isEqual(correctedWords, words) ? [] : matchWords(searchIndex, correctedWords);
}

/**
 * Returns the parts that match every word of `query`, best match first. Without such a part, it corrects typos, and
 * then reads `query` as a product's name among other words. A blank query matches all parts, and one of symbols
 * alone matches none.
 */
export function searchParts(searchIndex, query) {
  if (normalizeText(query) === '') {
    return query.trim() === '' ? searchIndex.parts : [];
  }
  const words = splitQuery(query);
  if (words.length === 0) {
    return searchIndex.parts;
  }

  const matchingParts = matchWords(searchIndex, words);
  if (matchingParts.length > 0) {
    return matchingParts;
  }
  const correctedParts = matchCorrectedWords(searchIndex, words);
  return correctedParts.length > 0 ? correctedParts : identifyProduct(searchIndex, query).variants;
}

/** Returns the parts whose names are closest to `query`, best first. None has another model number. */
export function findClosestParts(searchIndex, query) {
  return identifyProduct(searchIndex, query).closestParts;
}
