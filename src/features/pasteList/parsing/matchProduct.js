import memoize from 'lodash/memoize';

import { guessCategory, isAccessory } from './guessCategory';
import { EXTRA } from './labelPatterns';
import { hasDigit } from '../../../../redux/search/normalizeText';
import { identifyProduct } from '../../../../redux/search/products/identifyProduct';

const CANDIDATE_COUNT = 3;
// Without a label or a telling word, a text is about a part only if a name has most of its words.
const MIN_COVERAGE = 0.6;
// One common word or a bare number could be the name of a part by chance.
const SPECIFIC_TEXT_PATTERN = /[a-z]\d|\d[a-z]|\S \S|[^ -~]/i;

function matchInCategory(searchIndex, name, category) {
  const { variants, closestParts, ...evidence } = identifyProduct(searchIndex, name, category);
  return { ...evidence, category, part: variants[0] ?? null, candidates: closestParts.slice(0, CANDIDATE_COUNT) };
}

function createEmptyMatch(category) {
  return { category, part: null, candidates: [] };
}

function resemblesPart(name, { candidates, coverage, namesMaker }) {
  return candidates.length > 0 && (coverage >= MIN_COVERAGE || (namesMaker && hasDigit(name)));
}

function matchUnlabelled(searchIndex, name) {
  const guessedCategory = guessCategory(name);
  const guessedMatch = [null, EXTRA].includes(guessedCategory)
    ? createEmptyMatch(guessedCategory)
    : matchInCategory(searchIndex, name, guessedCategory);
  if (guessedMatch.part || !SPECIFIC_TEXT_PATTERN.test(name)) {
    return guessedMatch;
  }
  const match = matchInCategory(searchIndex, name, null);
  const isBetter = match.part || (!guessedCategory && resemblesPart(name, match));
  return isBetter ? { ...match, category: match.candidates[0].category } : guessedMatch;
}

/**
 * Returns `matchProduct(name, category)`, which gives the `{ category, part, candidates }` of a product's `name`.
 * `category` is its label's, or null.
 */
export function createProductMatcher(searchIndex) {
  function matchProduct(name, category) {
    if (category === EXTRA || (!category && isAccessory(name))) {
      return createEmptyMatch(EXTRA);
    }
    return category ? matchInCategory(searchIndex, name, category) : matchUnlabelled(searchIndex, name);
  }
  return memoize(matchProduct, (name, category) => `${category} ${name}`);
}
