import { FIELD_SEPARATOR, getFieldAt, WORD_BOUNDARY } from './searchIndex';

const NO_MATCH = 0;
const INFIX_SCORE = 1; // "force" in WINDFORCE
const SECONDARY_SCORE = 2; // "am5" among a cooler's sockets
const MODEL_SCORE = 3; // "cmk32" in a part number
const SEGMENT_SCORE = 4; // "850" in RM850e
const PREFIX_SCORE = 5; // "265k" in 265KF
const WORD_SCORE = 6; // "5070" in RTX 5070 Ti
const EXACT_SCORE = 7; // "5070" in RTX 5070

const MIN_INFIX_LENGTH = 4;
// Shorter texts, such as "m2" and "wd", occur in part numbers by chance.
const MIN_MODEL_MATCH_LENGTH = 3;

function isDigit(character) {
  return character >= '0' && character <= '9';
}

function isInsideNumber(text, offset) {
  return isDigit(text[offset - 1]) && isDigit(text[offset]);
}

function spansWords(boundaries, start, end) {
  return boundaries.indexOf(WORD_BOUNDARY, start + 1) < end;
}

function scoreMatchInsideWord({ text, boundaries }, fieldKind, start, end) {
  if (isInsideNumber(text, start) || spansWords(boundaries, start, end)) {
    return NO_MATCH;
  }
  if (fieldKind === 'secondary') {
    return isDigit(text[start]) && boundaries[end] === WORD_BOUNDARY ? SECONDARY_SCORE : NO_MATCH;
  }
  if (isDigit(text[start]) || isDigit(text[start - 1])) {
    return fieldKind === 'primary' ? SEGMENT_SCORE : INFIX_SCORE;
  }
  return end - start >= MIN_INFIX_LENGTH ? INFIX_SCORE : NO_MATCH;
}

function scoreMatchAtWordStart({ text, boundaries }, fieldKind, start, end) {
  const isWholeWord = boundaries[end] === WORD_BOUNDARY;
  if (!isWholeWord && isInsideNumber(text, end)) {
    // "ryzen9" must not find the generation Ryzen 9000, nor "79" the Ryzen 7 9700X.
    if (fieldKind === 'secondary' || (spansWords(boundaries, start, end) && /^\d+$/.test(text.slice(start, end)))) {
      return NO_MATCH;
    }
  }
  if (fieldKind === 'secondary') {
    return SECONDARY_SCORE;
  }
  if (fieldKind === 'model') {
    return text[start - 1] === FIELD_SEPARATOR && text[end] === FIELD_SEPARATOR ? EXACT_SCORE : MODEL_SCORE;
  }
  if (!isWholeWord) {
    return PREFIX_SCORE;
  }
  return text[end] === FIELD_SEPARATOR ? EXACT_SCORE : WORD_SCORE;
}

/**
 * Returns a Map from the index of each part that matches `searchText` to the score of its best match.
 * With `isWholeWord`, a match must start and end at word boundaries.
 */
export function scoreText(searchIndex, searchText, isWholeWord) {
  const { text, boundaries } = searchIndex;
  const { length } = searchText;
  const scores = new Map();

  function recordMatch(scoreMatch, start) {
    const { kind, partIndices } = getFieldAt(searchIndex, start);
    if (kind === 'model' && length < MIN_MODEL_MATCH_LENGTH) {
      return;
    }
    const score = scoreMatch(searchIndex, kind, start, start + length);
    partIndices.forEach((partIndex) => {
      if (score > (scores.get(partIndex) ?? NO_MATCH)) {
        scores.set(partIndex, score);
      }
    });
  }

  for (let start = text.indexOf(searchText); start !== -1; start = text.indexOf(searchText, start + 1)) {
    if (boundaries[start] === WORD_BOUNDARY) {
      if (!isWholeWord || boundaries[start + length] === WORD_BOUNDARY) {
        recordMatch(scoreMatchAtWordStart, start);
      }
    } else if (!isWholeWord && length > 1) {
      recordMatch(scoreMatchInsideWord, start);
    }
  }
  return scores;
}
