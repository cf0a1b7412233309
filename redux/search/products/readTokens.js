import { DESCRIPTION_PATTERNS, NOISE_WORDS } from './productWords';
import { readTokenSpecs, SPEC_NOTATIONS } from './statedSpecs';
import { hasDigit, isAscii, normalizeText } from '../normalizeText';
import { correctTypo, splitCompound } from '../spelling';
import { splitJapaneseText } from '../splitQuery';

// "B550M-PLUS" is one chunk of two words, and its tokens are b, 550, m and plus. A phrase, such as "M.2" or "16 GB",
// is one word and one token. So is each known piece of Japanese.

const PHRASE_SOURCE = [...DESCRIPTION_PATTERNS, ...SPEC_NOTATIONS.map(({ pattern }) => pattern)]
  .map(({ source }) => source)
  .join('|');
const WORD_PATTERN = new RegExp(`\\b(${PHRASE_SOURCE})|[a-z\\d]+|[ァ-ヺ々一-鿿][ァ-ヺー\u3099\u309A々一-鿿]*`, 'g');
const RUN_PATTERN = /[a-z]+|\d+/g;
const CHUNK_SEPARATOR_PATTERN = /^[-_./ー‐]?$/;
// What may stand between the words of one name. Anything else, such as a comma or a bracket, is a break.
const NAME_SEPARATOR_PATTERN = /^(?: *|[-_./+'ー‐]|[+.] |! ?)$/;
const MIN_COMPOUND_LENGTH = 4;

function splitLatinWord(text, vocabulary) {
  const isKnown = (run) =>
    run.length < MIN_COMPOUND_LENGTH || hasDigit(run) || vocabulary.has(run) || NOISE_WORDS.has(run);
  const correctedText = isKnown(text) ? text : correctTypo(text, vocabulary);
  return correctedText
    .match(RUN_PATTERN)
    .flatMap((run) => (isKnown(run) ? run : (splitCompound(run, vocabulary) ?? run)));
}

function readWords(text) {
  let previousEnd = 0;
  return [...text.matchAll(WORD_PATTERN)].flatMap(({ 0: rawText, 1: phrase, index }) => {
    const separator = text.slice(previousEnd, index);
    previousEnd = index + rawText.length;
    const wordText = normalizeText(rawText);
    return isAscii(wordText)
      ? { text: wordText, separator, phrase }
      : splitJapaneseText(wordText).map((piece, pieceIndex) => ({
          text: piece,
          separator: pieceIndex === 0 ? separator : '',
          isJapanese: true,
        }));
  });
}

/**
 * Returns the tokens of the folded `text`, with typos corrected. Tokens of one word share their `word` object, and
 * those of one chunk their `chunk` array. A token with `isNoise` describes a product and does not name it.
 */
export function readTokens(text, vocabulary) {
  const tokens = [];
  for (const word of readWords(text)) {
    const previousToken = tokens.at(-1);
    const continuesChunk =
      previousToken &&
      !previousToken.word.isJapanese &&
      !word.isJapanese &&
      CHUNK_SEPARATOR_PATTERN.test(word.separator);
    const chunk = continuesChunk ? previousToken.chunk : [];
    const tokenTexts = word.phrase || word.isJapanese ? [word.text] : splitLatinWord(word.text, vocabulary);

    tokenTexts.forEach((tokenText, indexInWord) => {
      const token = {
        text: tokenText,
        index: tokens.length,
        word,
        chunk,
        isNoise:
          Boolean(word.phrase) || NOISE_WORDS.has(word.text) || (tokenText.length > 2 && NOISE_WORDS.has(tokenText)),
        followsBreak: indexInWord === 0 && !NAME_SEPARATOR_PATTERN.test(word.separator),
        specs: word.phrase && readTokenSpecs(word.phrase),
      };
      tokens.push(token);
      chunk.push(token);
    });
  }
  return tokens;
}
