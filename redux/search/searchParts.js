import { normalizeText } from './normalizeText';
import { createTermLists } from './queryTerms';
import { scoreText } from './scoreText';
import { indexNextParts } from './searchIndex';
import { splitQuery } from './splitQuery';

export { createSearchIndex } from './searchIndex';

// "Scores" are a Map from the index of each matching part to its score.

function intersectScores(firstScores, secondScores, combineScores) {
  const scores = new Map();
  firstScores.forEach((score, partIndex) => {
    if (secondScores.has(partIndex)) {
      scores.set(partIndex, combineScores(score, secondScores.get(partIndex)));
    }
  });
  return scores;
}

function mergeScores(targetScores, otherScores) {
  otherScores.forEach((score, partIndex) =>
    targetScores.set(partIndex, Math.max(score, targetScores.get(partIndex) ?? 0)),
  );
  return targetScores;
}

function scoreConjunction([firstOperand, ...otherOperands], scoreOperand, combineScores) {
  return otherOperands.reduce(
    (scores, operand) => (scores.size === 0 ? scores : intersectScores(scores, scoreOperand(operand), combineScores)),
    scoreOperand(firstOperand),
  );
}

function scoreTerm(searchIndex, { alternatives, isWholeWord }) {
  return alternatives
    .map((texts) => scoreConjunction(texts, (text) => scoreText(searchIndex, text, isWholeWord), Math.min))
    .reduce(mergeScores);
}

function findParts(searchIndex, terms) {
  const scores = scoreConjunction(
    terms,
    (term) => scoreTerm(searchIndex, term),
    (first, second) => first + second,
  );
  // Terms that stand together in a name, in the order typed, rank it higher.
  const phrase = terms.map(({ alternatives }) => alternatives[0].join('')).join('');
  const phraseScores = terms.length > 1 ? scoreText(searchIndex, phrase, false) : new Map();

  const partIndicesByScore = [];
  scores.forEach((score, partIndex) => {
    (partIndicesByScore[score + (phraseScores.get(partIndex) ?? 0)] ??= []).push(partIndex);
  });
  const parts = [];
  partIndicesByScore.reverse().forEach((partIndices) => {
    new Uint32Array(partIndices).sort().forEach((partIndex) => parts.push(searchIndex.parts[partIndex]));
  });
  return parts;
}

/**
 * Returns the parts that match every word of `query`, best match first. A blank query matches all parts, and one
 * of symbols alone matches none.
 */
export function searchParts(searchIndex, query) {
  if (normalizeText(query) === '') {
    return query.trim() === '' ? searchIndex.parts : [];
  }
  const words = splitQuery(query);
  if (words.length === 0) {
    return searchIndex.parts;
  }

  indexNextParts(searchIndex, Infinity);
  for (const terms of createTermLists(words, searchIndex.vocabulary)) {
    const parts = findParts(searchIndex, terms);
    if (parts.length > 0) {
      return parts;
    }
  }
  return [];
}

/** Returns the parts that match most words of a `query` that has no match, and all of its words with a digit. */
export function findClosestParts(searchIndex, query) {
  return searchParts(
    searchIndex,
    query
      .split(/\s+/)
      .filter((word) => /\d/.test(word))
      .join(' ') || query,
  ).slice(0, 5);
}
