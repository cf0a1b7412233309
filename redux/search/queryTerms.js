import isEqual from 'lodash/isEqual';
import uniq from 'lodash/uniq';
import uniqWith from 'lodash/uniqWith';

import { getAliasDictionary } from './aliasDictionary';
import { BASE_MODEL_WORD } from './aliases';
import { isAscii, isNumber } from './normalizeText';
import { splitCompound } from './spelling';

// A term is `{ alternatives, isWholeWord, isExact? }`. It matches a part that has every text of any one alternative.

// A number, or a memory kit: "16gbx2" is not 16 GB in two modules.
const UNSPLIT_WORD_PATTERN = /^\d+(gbx\d)?$/;

function getAliasTargets(word) {
  const { targetsByAlias, words } = getAliasDictionary();
  if (targetsByAlias.has(word) || isAscii(word)) {
    return targetsByAlias.get(word) ?? [];
  }
  const completions = words.filter((alias) => alias.startsWith(word));
  return uniq(completions.flatMap((alias) => targetsByAlias.get(alias) ?? []));
}

function createTerm(word, vocabulary) {
  const targets = getAliasTargets(word);
  if (targets.length > 0) {
    // A Latin alias may also be a word of a name, as R5 is in Define R5.
    const texts = isAscii(word) ? [...targets, word] : targets;
    return { alternatives: texts.map((text) => [text]), isWholeWord: true };
  }
  const compoundWords = UNSPLIT_WORD_PATTERN.test(word) ? undefined : splitCompound(word, vocabulary);
  return { alternatives: compoundWords?.length > 1 ? [[word], uniq(compoundWords)] : [[word]], isWholeWord: false };
}

function getUnit(words, index) {
  return isNumber(words[index - 1]) ? getAliasDictionary().unitsByAlias.get(words[index]) : undefined;
}

function appendSuffix({ alternatives }, suffix) {
  return alternatives.map((texts) => [texts.join('') + suffix]);
}

// The letter ends the previous word ("265 k"), or starts a word that is still being typed ("asus b").
function appendLetter(term, letter) {
  const separateAlternatives = term.alternatives.map((texts) => [...texts, letter]);
  return { alternatives: [...appendSuffix(term, letter), ...separateAlternatives], isWholeWord: false };
}

/** Returns terms in which each unit and single character is joined to the word before it. */
function createJoinedTerms(words, vocabulary) {
  const terms = [];
  words.forEach((word, index) => {
    const isSeriesDigit = /^\d$/.test(word) && words.length > 1 && !getUnit(words, index + 1);
    const suffix = isSeriesDigit ? word : getUnit(words, index);
    if (word === BASE_MODEL_WORD && terms.length > 0) {
      terms.push({ ...terms.pop(), isExact: true });
    } else if (suffix) {
      terms.push({ alternatives: index > 0 ? appendSuffix(terms.pop(), suffix) : [[word]], isWholeWord: true });
    } else if (/^[a-z]$/.test(word) && words[index - 1]?.length > 1) {
      terms.push(appendLetter(terms.pop(), word));
    } else {
      terms.push(createTerm(word, vocabulary));
    }
  });
  return terms;
}

/** Returns the distinct interpretations of `typedWords`, each a list of terms. The first with a match is used. */
export function createTermLists(typedWords, vocabulary) {
  const words = typedWords[0] === BASE_MODEL_WORD ? [...typedWords.slice(1), BASE_MODEL_WORD] : typedWords;
  const termLists = [
    createJoinedTerms(words, vocabulary), // "32 gb", "ryzen 7"
    words.map((word) => createTerm(word, vocabulary)), // "5070 ギガバイト", "rtx 5"
    [{ alternatives: [[words.join('')]], isWholeWord: false }], // "cc 9011278 ww"
  ];
  return uniqWith(termLists, isEqual).map((terms) => uniqWith(terms, isEqual));
}
