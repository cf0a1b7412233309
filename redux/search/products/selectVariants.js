import uniq from 'lodash/uniq';

import { isInPartNumber } from './findConflicts';
import { BRAND_WORDS, isModelNumber, isOptionalWord, YEAR_PATTERN } from './productWords';
import { getIdentifyingSpecs, getMainFigure } from './statedSpecs';
import { hasDigit, isNumber, normalizeText } from '../normalizeText';

/** Tells whether the text has a word of the name beyond its chip, which many products share. */
function namesSeries({ part, nameTokens, significantTokens }) {
  const chipText = `${normalizeText(part.specs.chipset ?? '')}oc`;
  return [...nameTokens].some(
    (token) => token.text === 'gaming' || (significantTokens.includes(token) && !chipText.includes(token.text)),
  );
}

/** Tells whether the text says enough to mean one product, even if the catalog lacked that product. */
function isSpecific({ tokens, specs, spansByText }, match) {
  const { part, nameWords, makerTokens } = match;
  const statesMainFigure = spansByText.has(String(getMainFigure(part)));
  switch (part.category) {
    case 'memory': {
      // A maker's plain modules have no series, and an unknown part number may be that of one.
      const namesPlainModule =
        nameWords.length === 0 && makerTokens.size > 0 && !tokens.some((token) => isInPartNumber(token, match));
      return Boolean(specs.sizeGb ?? specs.moduleGb) && (namesSeries(match) || namesPlainModule);
    }
    case 'storage':
      return namesSeries(match) && (Boolean(specs.sizeGb) || statesMainFigure);
    case 'psu':
      return namesSeries(match) && (statesMainFigure || nameWords.some(hasDigit));
    default:
      return namesSeries(match);
  }
}

/**
 * Tells whether the words of a name that the text lacks follow from the others: every rival has them too, and they
 * lead the name ("MAG", "Ryzen 5"), or are a brand ("GAMING") or a year.
 */
function hasOnlyImpliedMissingWords({ part, nameWords, missingWords, makerTokens }, rivals) {
  const foundWords = nameWords.filter((word) => !missingWords.includes(word));
  // The number of a CPU or a drive is unique, whatever stands before it.
  const hasUniqueNumber = ['cpu', 'storage'].includes(part.category) && foundWords.some(isModelNumber);
  // A bare number, such as the 215 of a monitor's size, is not a LANCOOL 215.
  const hasModelWord =
    hasUniqueNumber ||
    (foundWords.some(hasDigit) && !foundWords.filter((word) => !isOptionalWord(word, part.category)).every(isNumber));
  const isAnchored =
    hasModelWord || (makerTokens.size > 0 && (foundWords.some(hasDigit) || !missingWords.some(hasDigit)));
  const firstIndex = nameWords.indexOf(hasUniqueNumber ? foundWords.find(isModelNumber) : foundWords[0]);
  const isLeading = (word) => nameWords.indexOf(word) < firstIndex && !isModelNumber(word);
  const isOmissible = (word) =>
    isLeading(word) || BRAND_WORDS.has(word) || YEAR_PATTERN.test(word) || (part.category === 'cpu' && !hasDigit(word));
  return missingWords.every(
    (word) => isAnchored && isOmissible(word) && rivals.every((rival) => rival.nameWords.includes(word)),
  );
}

function getProductKey({ part, nameWords }) {
  // A text may lack a disk's speed, unless the disk is sold in two.
  const words = nameWords.filter((word) => !isOptionalWord(word, part.category) || word.endsWith('rpm')).sort();
  return [part.maker, ...words, ...getIdentifyingSpecs(part)].join(' ');
}

function isEquallyGood(match, bestMatch) {
  return (
    match.matchedTokenCount === bestMatch.matchedTokenCount &&
    (match.missingWords.length === 0 || bestMatch.missingWords.length > 0) &&
    Boolean(match.modelSpan || !bestMatch.modelSpan)
  );
}

/** Tells whether the text has the whole name of another product beside that of `bestMatch`: "7600 or 7500F". */
function isAlternative(match, bestMatch) {
  const ownTokens = match.significantTokens.filter((token) => !bestMatch.significantTokens.includes(token));
  return (
    match.part.category === bestMatch.part.category &&
    match.missingWords.length === 0 &&
    ownTokens.some(({ text }) => isModelNumber(text) && !bestMatch.nameWords.join(' ').includes(text)) &&
    bestMatch.significantTokens.some(
      (token) => isModelNumber(token.text) && !match.significantTokens.includes(token),
    ) &&
    !ownTokens.some((token) => !match.modelSpan && isInPartNumber(token, bestMatch)) &&
    getProductKey(match) !== getProductKey(bestMatch)
  );
}

/**
 * Returns the parts of the one product that `productText` identifies among its ranked `matches`, or none. They differ
 * only in color, finish or memory latency.
 */
export function selectVariants(productText, matches) {
  const rivals = matches.filter(
    (match) => !match.hasConflict && match.significantTokens.length === matches[0].significantTokens.length,
  );
  const eligibleMatches = rivals.filter((match) => hasOnlyImpliedMissingWords(match, rivals));
  const bestMatches = eligibleMatches.filter((match) => isEquallyGood(match, eligibleMatches[0]));
  const isIdentified =
    uniq(bestMatches.map(getProductKey)).length === 1 &&
    (bestMatches[0].modelSpan || isSpecific(productText, bestMatches[0])) &&
    !matches.some((match) => isAlternative(match, bestMatches[0]));
  return isIdentified ? bestMatches.map(({ part }) => part) : [];
}
