import { decodePartNumber } from './partNumberSchemes';
import { COLOR_WORDS, EQUIVALENTS_BY_WORD } from './productWords';
import { readTokens } from './readTokens';
import { getStatedSpecs } from './statedSpecs';
import { getAliasDictionary } from '../aliasDictionary';
import { expandNotations } from '../expandNotations';
import { foldText } from '../normalizeText';

// A shop's title names its product first, and can go on for hundreds of characters.
const MAX_TEXT_LENGTH = 200;
// The most tokens of a part number: F5-6000J3636F16GX2-FX5 has 11.
const MAX_SPAN_LENGTH = 14;
// A name has the number without its unit: Kraken 240, SuperNOVA 850.
const MEASURE_PATTERN = /^0?(\d+)(?:mm|w)$/;

/** Returns a Map from each text that consecutive tokens spell, or are an alias of, to the spans of those tokens. */
function createSpans(tokens) {
  const { targetsByAlias } = getAliasDictionary();
  const spansByText = new Map();

  function addSpan(text, span) {
    spansByText.set(text, [...(spansByText.get(text) ?? []), span]);
  }

  tokens.forEach((firstToken, start) => {
    let text = '';
    for (let end = start; end < Math.min(start + MAX_SPAN_LENGTH, tokens.length); end += 1) {
      text += tokens[end].text;
      const startsWord = tokens[start - 1]?.word !== firstToken.word;
      const isWhole = startsWord && tokens[end + 1]?.word !== tokens[end].word;
      const span = { tokens: tokens.slice(start, end + 1), startsWord, isWhole };
      addSpan(text, span);
      if (start === end && MEASURE_PATTERN.test(text)) {
        addSpan(text.replace(MEASURE_PATTERN, '$1'), span);
      }
      targetsByAlias.get(text)?.forEach((target) => addSpan(target, span));
      EQUIVALENTS_BY_WORD.get(text)?.forEach((equivalent) => addSpan(equivalent, span));
    }
  });
  return spansByText;
}

/** Returns what a comparison with a part needs of the free `text` that names a product. */
export function readProductText(searchIndex, text) {
  const tokens = readTokens(
    foldText(expandNotations(decodePartNumber(searchIndex, text.slice(0, MAX_TEXT_LENGTH)))),
    searchIndex.vocabulary,
  );
  const spansByText = createSpans(tokens);
  const allMakerTokens = [...searchIndex.makers]
    .flatMap((maker) => spansByText.get(maker) ?? [])
    .flatMap((span) => (span.isWhole ? span.tokens : []));
  // "AMD" and "Intel" also describe other makers' boards and cards.
  const makerTokens = allMakerTokens.filter((token) => !token.isNoise);
  const isOnlyMaker =
    allMakerTokens.length > 0 && tokens.every((token) => token.isNoise || makerTokens.includes(token));
  const colorWords = [...COLOR_WORDS].filter((color) => spansByText.get(color)?.some((span) => span.isWhole));
  return { text, tokens, spansByText, makerTokens, isOnlyMaker, colorWords, specs: getStatedSpecs(tokens) };
}
