import maxBy from 'lodash/maxBy';

import { getAliasDictionary } from './aliasDictionary';
import { expandNotations } from './expandNotations';
import { isAscii, normalizeText } from './normalizeText';

// While a kana is being typed in romaji, the field ends with its consonants: "らいｚ".
const PENDING_ROMAJI_PATTERN = /([ぁ-ゖ]ー?)([b-df-hj-np-tv-z])\2?[hsy]?$/;
const SCRIPT_RUN_PATTERN = /[ -~]+|[^ -~]+/g;

function isAliasPrefix(text) {
  return getAliasDictionary().words.some((word) => word.startsWith(text));
}

/** Splits known words off the start of the normalized, unspaced `text`. */
export function splitJapaneseText(text) {
  if (isAliasPrefix(text)) {
    return [text];
  }
  const leadingWords = getAliasDictionary().words.filter((word) => text.startsWith(word));
  const firstWord = maxBy(leadingWords, 'length');
  return firstWord ? [firstWord, ...splitJapaneseText(text.slice(firstWord.length))] : [text];
}

function isAliasContinuation(previousWord, word) {
  const text = previousWord + word;
  return isAscii(word) ? getAliasDictionary().targetsByAlias.has(text) : isAliasPrefix(text);
}

function joinAliasWords(words) {
  const joinedWords = [];
  for (const word of words) {
    const isContinuation = joinedWords.length > 0 && isAliasContinuation(joinedWords.at(-1), word);
    joinedWords.push(isContinuation ? joinedWords.pop() + word : word);
  }
  return joinedWords;
}

/** Returns the normalized words of `query`. "白ケース" is two words, and the alias "CPU クーラー" is one. */
export function splitQuery(query) {
  const words = expandNotations(query)
    .replace(PENDING_ROMAJI_PATTERN, '$1')
    .split(/\s+/)
    .flatMap((chunk) => normalizeText(chunk).match(SCRIPT_RUN_PATTERN) ?? [])
    .flatMap((run) => (isAscii(run) ? run : splitJapaneseText(run)));
  return joinAliasWords(words).filter((word) => !getAliasDictionary().stopWords.has(word));
}
