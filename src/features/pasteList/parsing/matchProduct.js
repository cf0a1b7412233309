import memoize from 'lodash/memoize';

import { guessCategory } from './guessCategory';
import { EXTRA } from './labels';
import { identifyProduct } from '../../../../redux/search/products/identifyProduct';

const CANDIDATE_COUNT = 3;
// Without a label or a telling word, a text is about a part only if a name has most of its words.
const MIN_COVERAGE = 0.6;
// One common word or a bare number could be the name of a part by chance.
const SPECIFIC_TEXT_PATTERN = /[a-z]\d|\d[a-z]|\S \S|[^ -~]/i;

function matchInCategory(searchIndex, name, category) {
  const { variants, closestParts, coverage, namesMaker, statedSpecs } = identifyProduct(searchIndex, name, category);
  return {
    category,
    part: variants[0] ?? null,
    candidates: closestParts.slice(0, CANDIDATE_COUNT),
    coverage,
    statedSpecs,
  };
}

function matchUnlabelled(searchIndex, name) {
  const guessedCategory = guessCategory(name);
  const guessedMatch =
    guessedCategory && guessedCategory !== EXTRA && matchInCategory(searchIndex, name, guessedCategory);
  if (guessedMatch && (guessedMatch.part || guessedMatch.coverage === 1)) {
    return guessedMatch;
  }
  const match = SPECIFIC_TEXT_PATTERN.test(name) && matchInCategory(searchIndex, name, null);
  if (match?.part) {
    return { ...match, category: match.part.category };
  }
  if (
    !guessedCategory &&
    match &&
    (match.coverage >= MIN_COVERAGE || (match.namesMaker && /\d/.test(name))) &&
    match.candidates.length > 0
  ) {
    return { ...match, category: match.candidates[0].category };
  }
  return guessedMatch || { category: guessedCategory, part: null, candidates: [] };
}

/**
 * Returns `matchProduct(name, category)`, which gives the `{ category, part, candidates }` of a product's `name`.
 * `category` is its label's, or null.
 */
export function createProductMatcher(searchIndex) {
  function matchProduct(name, category) {
    if (category === EXTRA) {
      return { category, part: null, candidates: [] };
    }
    return category ? matchInCategory(searchIndex, name, category) : matchUnlabelled(searchIndex, name);
  }
  return memoize(matchProduct, (name, category) => `${category} ${name}`);
}
