import { CHIP_SUFFIXES, isModelNumber } from './productWords';
import { hasSpecRules, matchesStatedSpecs } from './statedSpecs';
import { hasDigit, isNumber } from '../normalizeText';

/** Returns the numbers of the text that are neither in the match's name nor a spec or a description. */
function findUnmatchedNumbers({ tokens }, { significantTokens, conflictingTokens }) {
  return tokens
    .filter((token) => !token.isNoise && isNumber(token.text) && !significantTokens.includes(token))
    .filter((token) => token.word.text.length > 1 || conflictingTokens.includes(token));
}

function hasOtherModelNumber(productText, match) {
  const { part, nameWords, nameTokens, missingWords, conflictingTokens } = match;
  if (part.category === 'gpu' && [...nameTokens].some(({ text }) => isModelNumber(text))) {
    return [...missingWords, ...conflictingTokens.map(({ text }) => text)].some((word) => CHIP_SUFFIXES.has(word));
  }
  if (part.category === 'memory') {
    // Its name has no model number, and its specs have been compared.
    return conflictingTokens.some(({ text }) => isNumber(text));
  }
  const sharesOnlyMaker = nameTokens.size === 0 && nameWords.length > 0;
  return findUnmatchedNumbers(productText, match).some(
    (token) => nameTokens.has(token) || missingWords.some(hasDigit) || sharesOnlyMaker,
  );
}

/** Tells whether the match has a whole word of the text, and more than one character of it. */
function sharesWord({ tokens }, { significantTokens }) {
  return significantTokens.some(
    ({ word }) =>
      word.text.length > 1 &&
      tokens.every((token) => token.word !== word || token.isNoise || significantTokens.includes(token)),
  );
}

/** Tells whether the text has a spec and no model number, as "DDR4 16GB" does. */
function statesOnlySpecs({ tokens, specs }) {
  const isModelToken = ({ isNoise, word }) =>
    !isNoise && word.text.length > 2 && hasDigit(word.text) && Number(word.text) !== specs.bareSpeedMts;
  return tokens.some((token) => token.specs) && !tokens.some(isModelToken);
}

/** Returns the parts that `productText` may mean, best first. None has another model number. */
export function selectClosestParts(searchIndex, productText, matches, category) {
  const closeMatches = matches.filter(
    (match) => sharesWord(productText, match) && !hasOtherModelNumber(productText, match),
  );
  if (closeMatches.length === 0 && hasSpecRules(category) && statesOnlySpecs(productText)) {
    return searchIndex.parts.filter(
      (part) => part.category === category && matchesStatedSpecs(productText.specs, part),
    );
  }
  return closeMatches.map(({ part }) => part);
}
