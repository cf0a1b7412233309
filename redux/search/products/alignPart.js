import range from 'lodash/range';

import { isOptionalWord } from './productWords';
import { getMainFigure } from './statedSpecs';
import { getNormalizedWords } from '../normalizeText';

// The words of a catalog name that repeat its specs, which are compared as values.
const NAME_SPECS_PATTERN = /\b(?:DDR\d-\d+|CL\d\d|[\d.]+[GT]B|\dx\d+GB|\d{3,4}W)(?=[ )]|$)/g;
// "Steel Legend" may be written as one word.
const MAX_JOINED_WORD_COUNT = 3;

/** Returns the spans of `productText` that spell `text`: those of whole words, or else the first. */
function findSpans({ spansByText }, text) {
  const spans = spansByText.get(text) ?? [];
  const wholeSpans = spans.filter((span) => span.isWhole);
  // The X of 5700X is not that of GAMING X.
  return wholeSpans.length > 0 || /^[a-z]$/.test(text) ? wholeSpans : spans.slice(0, 1);
}

/** Returns the tokens of `productText` that spell `words`, and the words that none spells. */
function alignWords(productText, words, findWordSpans) {
  const tokens = new Set();
  const foundIndices = new Set();
  words.forEach((_, startIndex) => {
    let text = '';
    for (let index = startIndex; index < Math.min(startIndex + MAX_JOINED_WORD_COUNT, words.length); index += 1) {
      text += words[index];
      for (const span of findWordSpans(productText, text)) {
        span.tokens.forEach((token) => tokens.add(token));
        range(startIndex, index + 1).forEach((foundIndex) => foundIndices.add(foundIndex));
      }
    }
  });
  return { tokens, missingWords: words.filter((_, index) => !foundIndices.has(index)) };
}

/**
 * Lays the name, maker and part number of `part` over the tokens of `productText`. `modelSpan` is the span that spells
 * its part number, if any.
 */
export function alignPart(productText, part, modelSpan) {
  const figure = String(getMainFigure(part));
  const statesWattage = part.category === 'psu' && productText.spansByText.has(figure);
  // "RMx 850 W" is the RM850x.
  const findNameSpans = (_, text) =>
    findSpans(productText, statesWattage && !productText.spansByText.has(text) ? text.replace(figure, '') : text);

  const nameWords = getNormalizedWords(part.name.replace(NAME_SPECS_PATTERN, ''));
  const name = alignWords(productText, nameWords, findNameSpans);
  const missingWords = modelSpan ? [] : name.missingWords;
  return {
    part,
    modelSpan,
    // NH-U12S is both a part number and the start of other names.
    hasDistinctModel:
      Boolean(modelSpan) &&
      (part.category === 'storage' ||
        name.missingWords.length > 0 ||
        modelSpan.tokens.some((token) => !name.tokens.has(token))),
    nameWords,
    nameTokens: new Set([...name.tokens, ...(modelSpan?.tokens ?? [])]),
    makerTokens: alignWords(productText, getNormalizedWords(part.maker), findSpans).tokens,
    missingWords: missingWords.filter((word) => !isOptionalWord(word, part.category)),
    omittedWords: missingWords.filter((word) => isOptionalWord(word, part.category)),
  };
}
