import { getColor, isColorWord, isOptionalWord, isSeriesWord, isVariantWord, YEAR_PATTERN } from './productWords';
import { getMainFigure } from './statedSpecs';
import { hasDigit, normalizeText } from '../normalizeText';
import { CARD_BRANDINGS } from '../searchFields';

// SN7100 is a name, and NE750G the part number of a power supply.
const MIN_PART_NUMBER_LENGTH = 7;
const MIN_PSU_PART_NUMBER_LENGTH = 6;
// Further than this many tokens after the name, a shop's title only advertises: "Max Speed".
const MAX_CONFLICT_DISTANCE = 8;
// "AF" after Ryzen 5 1600 is another CPU, and "Coffee Lake" after Core i7-8700 is not.
const MAX_CPU_SUFFIX_LENGTH = 3;

/** Returns the words that are true of `part` although its name may lack them. */
function getImpliedWords(part) {
  const { category, maker, specs } = part;
  return [
    String(getMainFigure(part)),
    category === 'motherboard' && specs.chipset && normalizeText(specs.chipset),
    category === 'motherboard' && specs.hasWifi && 'wifi',
    category === 'cooler' && String(specs.radiatorSizeMm),
    ...(category === 'gpu' ? (CARD_BRANDINGS[maker]?.toLowerCase().split(' ') ?? []) : ['oc']),
  ];
}

/** Tells whether `token` is in a part number that stands apart from the name: "BX8071512400F". */
export function isInPartNumber({ chunk }, { part, nameTokens }) {
  const text = chunk.map((token) => (token.isNoise ? '' : token.text)).join('');
  const isRepeated = ({ word }) =>
    [...nameTokens].some((token) => token.word.text === word.text && token.chunk !== chunk);
  const isInName = chunk.some((token) => nameTokens.has(token) && !isRepeated(token));
  return (
    text.length >= (part.category === 'psu' ? MIN_PSU_PART_NUMBER_LENGTH : MIN_PART_NUMBER_LENGTH) &&
    hasDigit(text) &&
    !isInName
  );
}

function followsName(token, tokens, { part, nameTokens, makerTokens }) {
  const isInName = (candidate) => nameTokens.has(candidate) || makerTokens.has(candidate);
  const previousToken = tokens.findLast(
    (candidate) =>
      candidate.index < token.index &&
      (isInName(candidate) || !(candidate.text === 'gaming' || isColorWord(candidate.text, part.category))),
  );
  return !token.followsBreak && isInName(previousToken);
}

function precedesName(token, tokens, { nameTokens, makerTokens }) {
  const nextToken = tokens[token.index + 1];
  return nameTokens.has(nextToken) && !nextToken.followsBreak && !makerTokens.has(nextToken);
}

function isConflict(token, tokens, alignment) {
  const { part, modelSpan, hasDistinctModel, nameTokens } = alignment;
  if (hasDistinctModel && modelSpan.tokens[0].chunk === modelSpan.tokens.at(-1).chunk) {
    // The suffix of a CPU's or a drive's part number only names its packaging.
    const extendsModel = token.chunk === modelSpan.tokens[0].chunk && !['cpu', 'storage'].includes(part.category);
    return extendsModel || (isVariantWord(token.text, part.category) && followsName(token, tokens, alignment));
  }
  if (token.word.isJapanese || isInPartNumber(token, alignment)) {
    return false;
  }
  if (token.chunk.some((chunkToken) => nameTokens.has(chunkToken))) {
    return true;
  }
  if (part.category === 'cpu') {
    return (
      isVariantWord(token.text, 'cpu') ||
      (token.word.text.length <= MAX_CPU_SUFFIX_LENGTH && followsName(token, tokens, alignment))
    );
  }
  return (
    isVariantWord(token.text, part.category) ||
    (YEAR_PATTERN.test(token.word.text) && nameTokens.has(tokens[token.index - 1])) ||
    followsName(token, tokens, alignment) ||
    precedesName(token, tokens, alignment)
  );
}

function hasOtherColor({ colorWords }, { part, nameWords }) {
  const getColors = (words) => words.filter((word) => isColorWord(word, part.category)).map(getColor);
  const statedColors = getColors(colorWords);
  const partColors = [...getColors(nameWords), ...(part.color && part.color !== 'other' ? [part.color] : [])];
  return statedColors.length > 0 && partColors.length > 0 && !statedColors.some((color) => partColors.includes(color));
}

/**
 * Returns the tokens of `productText` that say it is another product than the aligned part: the "Ti" after "5070",
 * or an unknown word beside the name.
 */
export function findConflictingTokens({ tokens }, alignment) {
  const { part, nameTokens, makerTokens } = alignment;
  const impliedWords = getImpliedWords(part);
  const isExplained = (token) =>
    (token.isNoise && !isSeriesWord(token.text, part.category)) ||
    nameTokens.has(token) ||
    makerTokens.has(token) ||
    impliedWords.includes(token.word.text) ||
    isOptionalWord(token.text, part.category);
  const endIndex = Math.max(-1, ...[...nameTokens, ...makerTokens].map(({ index }) => index)) + MAX_CONFLICT_DISTANCE;
  return tokens.filter(
    (token) => token.index <= endIndex && !isExplained(token) && isConflict(token, tokens, alignment),
  );
}

/** Tells whether `productText` names another maker or color than the aligned part's. */
export function hasOtherMakerOrColor(productText, alignment) {
  const { nameTokens, makerTokens, modelSpan } = alignment;
  const hasOtherMaker = makerTokens.size === 0 && productText.makerTokens.some((token) => !nameTokens.has(token));
  return !modelSpan && (hasOtherMaker || hasOtherColor(productText, alignment));
}
