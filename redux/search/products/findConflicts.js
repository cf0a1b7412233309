import { isColorWord, VARIANT_WORDS, YEAR_PATTERN } from './productWords';
import { getMainFigure } from './statedSpecs';
import { hasDigit, normalizeText } from '../normalizeText';
import { CARD_BRANDINGS } from '../searchFields';

const MIN_PART_NUMBER_LENGTH = 6;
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
export function isInPartNumber(token, { nameTokens }) {
  const chunkText = token.chunk
    .filter(({ isNoise }) => !isNoise)
    .map(({ text }) => text)
    .join('');
  const isRepeated = ({ word }) =>
    [...nameTokens].some((nameToken) => nameToken.word === word && nameToken.chunk !== token.chunk);
  const isInName = token.chunk.some((chunkToken) => nameTokens.has(chunkToken) && !isRepeated(chunkToken));
  return chunkText.length >= MIN_PART_NUMBER_LENGTH && hasDigit(chunkText) && !isInName;
}

function isAdjacentToName(token, tokens, { nameTokens, makerTokens }) {
  const [previousToken, nextToken] = [tokens[token.index - 1], tokens[token.index + 1]];
  const followsName = !token.followsBreak && (nameTokens.has(previousToken) || makerTokens.has(previousToken));
  const precedesName = nameTokens.has(nextToken) && !nextToken.followsBreak && !makerTokens.has(nextToken);
  return followsName || precedesName;
}

function isConflict(token, tokens, alignment) {
  const { part, modelSpan, nameTokens } = alignment;
  const isInNameChunk = token.chunk.some((chunkToken) => nameTokens.has(chunkToken));
  if (modelSpan) {
    return (
      (token.chunk === modelSpan.tokens[0].chunk && !['cpu', 'storage'].includes(part.category)) ||
      (VARIANT_WORDS.has(token.text) && isAdjacentToName(token, tokens, alignment))
    );
  }
  if (token.isJapanese || isInPartNumber(token, alignment)) {
    return false;
  }
  if (part.category === 'cpu') {
    const isSuffix =
      token.text.length <= MAX_CPU_SUFFIX_LENGTH && nameTokens.has(tokens[token.index - 1]) && !token.followsBreak;
    return isInNameChunk || isSuffix;
  }
  return (
    isInNameChunk ||
    VARIANT_WORDS.has(token.text) ||
    (YEAR_PATTERN.test(token.word) && nameTokens.has(tokens[token.index - 1])) ||
    isAdjacentToName(token, tokens, alignment)
  );
}

function hasOtherColor({ spansByText }, { part, nameWords }) {
  const statedColors = ['black', 'white'].filter(
    (color) => spansByText.has(color) && isColorWord(color, part.category),
  );
  return (
    part.color !== null &&
    statedColors.length === 1 &&
    statedColors[0] !== part.color &&
    !nameWords.includes(statedColors[0])
  );
}

/**
 * Returns the tokens of `productText` that say it is another product than the aligned part: the "Ti" after "5070",
 * or an unknown word beside the name.
 */
export function findConflictingTokens({ tokens }, alignment) {
  const { part, nameTokens, makerTokens } = alignment;
  const impliedWords = getImpliedWords(part);
  const isExplained = (token) =>
    token.isNoise ||
    nameTokens.has(token) ||
    makerTokens.has(token) ||
    impliedWords.includes(token.word) ||
    isColorWord(token.text, part.category);
  return tokens.filter((token) => !isExplained(token) && isConflict(token, tokens, alignment));
}

/** Tells whether `productText` names another maker or color than the aligned part's. */
export function hasOtherMakerOrColor(productText, alignment) {
  const { nameTokens, makerTokens, modelSpan } = alignment;
  const hasOtherMaker = makerTokens.size === 0 && productText.makerTokens.some((token) => !nameTokens.has(token));
  return !modelSpan && (hasOtherMaker || hasOtherColor(productText, alignment));
}
