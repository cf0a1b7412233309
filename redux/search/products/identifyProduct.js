import minBy from 'lodash/minBy';
import uniq from 'lodash/uniq';

import { isInPartNumber } from './findConflicts';
import { findProductMatches } from './findProductMatches';
import { CHIP_SUFFIXES, isOptionalWord, isVariantWord } from './productWords';
import { readProductText } from './readProductText';
import { getIdentifyingSpecs, getMainFigure, hasSpecRules, matchesStatedSpecs } from './statedSpecs';
import { getNormalizedWords, hasDigit, isNumber } from '../normalizeText';

const MODEL_NUMBER_PATTERN = /\d{3}/;

/** Returns the part whose maker and name are exactly `text`, as in Kumiki's share text. */
function findPartByFullName(searchIndex, text, category) {
  const entryLists = getNormalizedWords(text).map((word) => searchIndex.entriesByNameWord.get(word) ?? []);
  const isNamed = (part) => text.endsWith(part.name) && text === `${part.maker} ${part.name}`;
  return minBy(entryLists, 'length')?.find(({ part }) => isNamed(part) && (!category || part.category === category))
    ?.part;
}

/** Tells whether the text says more than a chip, a capacity or a wattage, which many products share. */
function namesProduct({ tokens, specs, spansByText }, match) {
  const { part, modelSpan, nameWords, nameTokens, makerTokens, significantTokens } = match;
  if (modelSpan) {
    return true;
  }
  const chipText =
    part.category === 'gpu' || part.category === 'motherboard'
      ? `${getNormalizedWords(part.specs.chipset ?? '').join('')}oc`
      : '';
  const namesSeries = [...nameTokens].some(
    (token) => token.text === 'gaming' || (significantTokens.includes(token) && !chipText.includes(token.text)),
  );
  switch (part.category) {
    case 'memory':
      return (
        Boolean(specs.sizeGb ?? specs.moduleGb) &&
        (namesSeries ||
          (nameWords.length === 0 && makerTokens.size > 0 && !tokens.some((token) => isInPartNumber(token, match))))
      );
    case 'storage':
      return namesSeries && (Boolean(specs.sizeGb) || spansByText.has(String(getMainFigure(part))));
    case 'psu':
      return (
        namesSeries &&
        (spansByText.has(String(getMainFigure(part))) || nameWords.some((word) => MODEL_NUMBER_PATTERN.test(word)))
      );
    default:
      return namesSeries;
  }
}

/**
 * Tells whether the words of a name that the text lacks follow from the others: every rival has them too, and they
 * lead the name ("MAG", "Ryzen 5") or make no other product of it ("GAMING").
 */
function hasOnlyImpliedMissingWords({ nameWords, missingWords, makerTokens }, rivals) {
  const foundWords = nameWords.filter((word) => !missingWords.includes(word));
  if (
    missingWords.length > 0 &&
    !foundWords.some(hasDigit) &&
    (makerTokens.size === 0 || missingWords.some(hasDigit))
  ) {
    return false;
  }
  const modelIndex = nameWords.indexOf(foundWords.find((word) => MODEL_NUMBER_PATTERN.test(word)) ?? foundWords[0]);
  const isLeading = (word) => nameWords.indexOf(word) < modelIndex && !MODEL_NUMBER_PATTERN.test(word);
  return missingWords.every(
    (word) => (isLeading(word) || !isVariantWord(word)) && rivals.every((rival) => rival.nameWords.includes(word)),
  );
}

function getProductKey({ part, nameWords }) {
  const words = nameWords.filter((word) => !isOptionalWord(word, part.category)).sort();
  return [part.maker, ...words, ...getIdentifyingSpecs(part)].join(' ');
}

/** Returns the matches of the one product that the text identifies, which differ only in color, finish or latency. */
function selectIdentifiedMatches(productText, matches) {
  const rivals = matches.filter(
    (match) => !match.hasConflict && match.significantTokens.length === matches[0].significantTokens.length,
  );
  const eligibleMatches = rivals.filter((match) => hasOnlyImpliedMissingWords(match, rivals));
  const bestMatches = eligibleMatches.filter(
    (match) =>
      match.matchedTokenCount === eligibleMatches[0].matchedTokenCount &&
      (match.missingWords.length === 0 || eligibleMatches[0].missingWords.length > 0) &&
      (match.modelSpan || !eligibleMatches[0].modelSpan),
  );
  const isUnambiguous = uniq(bestMatches.map(getProductKey)).length === 1;
  return isUnambiguous && namesProduct(productText, bestMatches[0]) ? bestMatches : [];
}

/** Returns the numbers of the text that are neither in the match's name nor a spec or a description. */
function findUnmatchedNumbers({ tokens }, { significantTokens, conflictingTokens }) {
  return tokens.filter(
    (token) =>
      !token.isNoise &&
      isNumber(token.text) &&
      !significantTokens.includes(token) &&
      (token.word.length > 1 || conflictingTokens.includes(token)),
  );
}

function hasOtherModelNumber(productText, match) {
  const { part, nameTokens, missingWords, conflictingTokens } = match;
  const namesChip = part.category === 'gpu' && [...nameTokens].some(({ text }) => MODEL_NUMBER_PATTERN.test(text));
  if (namesChip) {
    return [...missingWords, ...conflictingTokens.map(({ text }) => text)].some((word) => CHIP_SUFFIXES.has(word));
  }
  return findUnmatchedNumbers(productText, match).some(
    (token) =>
      nameTokens.has(token) || missingWords.some(hasDigit) || (nameTokens.size === 0 && match.nameWords.length > 0),
  );
}

/** Returns the parts of `category` with the specs that a text states, such as "DDR4 16GB". */
function findPartsBySpecs(searchIndex, { tokens, specs }, category) {
  const statesOnlySpecs =
    tokens.some((token) => token.specs) &&
    tokens.every(
      (token) =>
        token.isNoise || token.word.length < 3 || !hasDigit(token.word) || token.text === String(specs.bareSpeedMts),
    );
  return statesOnlySpecs && hasSpecRules(category)
    ? searchIndex.parts.filter((part) => part.category === category && matchesStatedSpecs(specs, part))
    : [];
}

/**
 * Reads `text` as the name of one product among other words, as shops and builders write it, and returns:
 * - `variants`: the parts of the product that it identifies, the one to prefer first, or none if it leaves a doubt;
 * - `closestParts`: those, and then the parts that it may mean. None has another model number;
 * - `statedSpecs`: the specs that it states;
 * - `coverage`: the fraction of its significant words that the closest name has.
 */
export function identifyProduct(searchIndex, text, category = null) {
  const productText = readProductText(searchIndex, text);
  const matches = findProductMatches(searchIndex, productText, category);
  const namedPart = findPartByFullName(searchIndex, text, category);
  const variants = namedPart ? [namedPart] : selectIdentifiedMatches(productText, matches).map(({ part }) => part);
  const closeMatches = matches.filter(
    (match) => match.significantTokens.length > 0 && !hasOtherModelNumber(productText, match),
  );
  const closestParts = uniq([...variants, ...closeMatches.map(({ part }) => part)]);
  const significantTokenCount = productText.tokens.filter((token) => !token.isNoise).length;
  return {
    variants,
    closestParts: closestParts.length > 0 ? closestParts : findPartsBySpecs(searchIndex, productText, category),
    statedSpecs: productText.specs,
    namesMaker: productText.makerTokens.length > 0,
    coverage: (matches[0]?.significantTokens.length ?? 0) / Math.max(significantTokenCount, 1),
  };
}
