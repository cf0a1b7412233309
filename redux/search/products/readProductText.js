import { decodePartNumber } from './partNumberSchemes';
import { DESCRIPTION_PATTERNS, EQUIVALENT_WORDS, NOISE_WORDS } from './productWords';
import { getStatedSpecs, readTokenSpecs, SPEC_NOTATIONS } from './statedSpecs';
import { getAliasDictionary } from '../aliasDictionary';
import { expandNotations } from '../expandNotations';
import { foldText, hasDigit, isAscii, normalizeText } from '../normalizeText';
import { correctTypo, splitCompound } from '../spelling';
import { splitJapaneseText } from '../splitQuery';

// A shop's title names its product first, and can go on for hundreds of characters.
const MAX_TEXT_LENGTH = 200;
// The most tokens of a part number: F5-6000J3636F16GX2-FX5 has 11.
const MAX_SPAN_LENGTH = 14;
const MIN_COMPOUND_LENGTH = 4;
// A name has the number without its unit: Kraken 240, SuperNOVA 850.
const MEASURE_PATTERN = /^0?(\d+)(?:mm|w)$/;

const joinSources = (patterns) => patterns.map(({ source }) => source).join('|');
const PHRASE_SOURCE = joinSources([...DESCRIPTION_PATTERNS, ...SPEC_NOTATIONS.map(({ pattern }) => pattern)]);
const TOKEN_PATTERN = new RegExp(`\\b(${PHRASE_SOURCE})|[a-z]+|\\d+|[ァ-ヺー\u3099\u309A々一-鿿]+`, 'g');
// What may stand between the words of one name. Anything else, such as a comma or a bracket, is a break.
const NAME_SEPARATOR_PATTERN = /^(?: *|[-_./+'ー‐]|\+ |\. |! ?)$/;

/** Returns the words of a token that has no spaces between them, with typos corrected. */
function splitToken(text, isCorrectable, vocabulary) {
  if (!isAscii(text)) {
    return splitJapaneseText(text);
  }
  if (text.length < MIN_COMPOUND_LENGTH || hasDigit(text) || vocabulary.has(text) || NOISE_WORDS.has(text)) {
    return [text];
  }
  const correctedText = isCorrectable ? correctTypo(text, vocabulary) : text;
  return correctedText === text ? (splitCompound(text, vocabulary) ?? [text]) : [correctedText];
}

function getWrittenWord(text, offset) {
  return text.slice(0, offset).match(/[a-z\d]*$/)[0] + text.slice(offset).match(/^[a-z\d]*/)[0];
}

/**
 * Returns the runs of letters, of digits and of Japanese in `text`. Tokens with the same `wordIndex` were written
 * as one word ("B550M"), and those with the same `chunk` without a space ("B550M-PLUS").
 */
function readTokens(text, vocabulary) {
  const tokens = [];
  let previousEnd = 0;
  for (const match of text.matchAll(TOKEN_PATTERN)) {
    const [rawText, phrase] = match;
    const tokenText = normalizeText(rawText);
    if (tokenText === '') {
      continue;
    }
    const separator = text.slice(previousEnd, match.index);
    previousEnd = match.index + rawText.length;
    const previousToken = tokens.at(-1);
    const isJapanese = !isAscii(tokenText);
    const continuesWord =
      separator === '' && previousToken && !isJapanese && !previousToken.isJapanese && !previousToken.isPhrase;
    const isWholeWord = !continuesWord && !/[a-z\d]/.test(text.charAt(previousEnd));
    const chunk =
      previousToken && /^[-_./]?$/.test(separator) && !isJapanese && !previousToken.isJapanese
        ? previousToken.chunk
        : [];
    const wordIndex = continuesWord ? previousToken.wordIndex : tokens.length;

    (phrase ? [tokenText] : splitToken(tokenText, isWholeWord, vocabulary)).forEach((word, index) => {
      const token = {
        text: word,
        word: isJapanese || phrase ? word : getWrittenWord(text, match.index),
        index: tokens.length,
        wordIndex: isJapanese ? tokens.length : wordIndex,
        chunk,
        isWholeWord,
        isJapanese,
        isPhrase: Boolean(phrase),
        isNoise: Boolean(phrase) || (isWholeWord && NOISE_WORDS.has(word)),
        followsBreak: index === 0 && !NAME_SEPARATOR_PATTERN.test(separator),
        specs: phrase && readTokenSpecs(phrase),
      };
      tokens.push(token);
      chunk.push(token);
    });
  }
  return tokens;
}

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
      const isWhole = firstToken.wordIndex === start && tokens[end + 1]?.wordIndex !== tokens[end].wordIndex;
      const span = { tokens: tokens.slice(start, end + 1), isWhole };
      addSpan(text, span);
      if (start === end && MEASURE_PATTERN.test(text)) {
        addSpan(text.replace(MEASURE_PATTERN, '$1'), span);
      }
      targetsByAlias.get(text)?.forEach((target) => addSpan(target, span));
      if (EQUIVALENT_WORDS.has(text)) {
        addSpan(EQUIVALENT_WORDS.get(text), span);
      }
    }
  });
  return spansByText;
}

/** Returns what a comparison with a part needs of the free `text` that names a product. */
export function readProductText(searchIndex, text) {
  const tokens = readTokens(
    foldText(decodePartNumber(searchIndex, expandNotations(text.slice(0, MAX_TEXT_LENGTH)))),
    searchIndex.vocabulary,
  );
  const spansByText = createSpans(tokens);
  const makerTokens = [...searchIndex.makers.values()]
    .flatMap((maker) => spansByText.get(maker) ?? [])
    .flatMap((span) => (span.isWhole ? span.tokens : []))
    .filter((token) => !token.isNoise);
  return { text, tokens, spansByText, makerTokens, specs: getStatedSpecs(tokens) };
}
