import sortBy from 'lodash/sortBy';

import { hasDigit } from './normalizeText';
import { createTermLists } from './queryTerms';
import { scoreText } from './scoreText';

// "Scores" are a Map from each matching entry to its score. `entries` limits a search, and undefined means all.

/** Scores the entries that match every operand. Each operand is tried only on the matches of those before it. */
function scoreConjunction([firstOperand, ...otherOperands], entries, scoreOperand, combineScores) {
  return otherOperands.reduce(
    (previousScores, operand) => {
      const scores = scoreOperand(operand, [...previousScores.keys()]);
      scores.forEach((score, entry) => scores.set(entry, combineScores(score, previousScores.get(entry))));
      return scores;
    },
    scoreOperand(firstOperand, entries),
  );
}

function mergeScores(targetScores, otherScores) {
  otherScores.forEach((score, entry) => targetScores.set(entry, Math.max(score, targetScores.get(entry) ?? 0)));
  return targetScores;
}

function scoreTerm(searchIndex, { alternatives, isWholeWord, isExact }, termEntries) {
  const scoreOperand = (text, entries) => scoreText(searchIndex, text, { isWholeWord, isExact, entries });
  return alternatives.map((texts) => scoreConjunction(texts, termEntries, scoreOperand, Math.min)).reduce(mergeScores);
}

function matchTerms(searchIndex, terms) {
  const scores = scoreConjunction(
    // A model number leaves the fewest entries for the other terms.
    sortBy(terms, ({ alternatives }) => !hasDigit(alternatives[0][0])),
    undefined,
    (term, entries) => scoreTerm(searchIndex, term, entries),
    (first, second) => first + second,
  );
  const entries = [...scores.keys()];
  // Terms that stand together in a name, in the order typed, rank it higher.
  const phrase = terms.map(({ alternatives }) => alternatives[0].join('')).join('');
  const phraseScores = terms.length > 1 ? scoreText(searchIndex, phrase, { entries }) : new Map();

  return entries
    .map((entry) => ({ part: entry.part, rank: entry.rank, score: scores.get(entry) + (phraseScores.get(entry) ?? 0) }))
    .sort((first, second) => second.score - first.score || first.rank - second.rank)
    .map(({ part }) => part);
}

/** Returns the parts that match all of the normalized `words`, best match first. */
export function matchWords(searchIndex, words) {
  for (const terms of createTermLists(words, searchIndex.vocabulary)) {
    const parts = matchTerms(searchIndex, terms);
    if (parts.length > 0) {
      return parts;
    }
  }
  return [];
}
