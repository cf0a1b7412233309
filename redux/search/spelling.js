// `vocabulary` is a Set or Map of the normalized words of the catalog.

const MIN_COMPOUND_WORD_LENGTH = 2;
const MIN_CORRECTED_WORD_LENGTH = 5;
const CORRECTABLE_WORD_PATTERN = /^[a-z]{4,20}$/;
const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

/** Returns words of `vocabulary` that concatenate to `text` ("850wgold" gives 850w, gold), or undefined. */
export function splitCompound(text, vocabulary) {
  const splitsByOffset = new Map([[0, []]]);
  for (let end = MIN_COMPOUND_WORD_LENGTH; end <= text.length; end += 1) {
    const start = [...splitsByOffset.keys()].find(
      (offset) => end - offset >= MIN_COMPOUND_WORD_LENGTH && vocabulary.has(text.slice(offset, end)),
    );
    if (start !== undefined) {
      splitsByOffset.set(end, [...splitsByOffset.get(start), text.slice(start, end)]);
    }
  }
  return splitsByOffset.get(text.length);
}

/** Returns the texts that one deletion, transposition, substitution or insertion makes of `word`. */
function getSingleEdits(word) {
  const edits = [];
  for (let index = 0; index <= word.length; index += 1) {
    const [head, tail] = [word.slice(0, index), word.slice(index)];
    edits.push(head + tail.slice(1), head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    LETTERS.forEach((letter) => edits.push(head + letter + tail.slice(1), head + letter + tail));
  }
  return edits;
}

/** Returns the word of `vocabulary` that `word` is one typo away from, or `word`. A word with a digit is kept. */
export function correctTypo(word, vocabulary) {
  if (vocabulary.has(word) || !CORRECTABLE_WORD_PATTERN.test(word)) {
    return word;
  }
  return getSingleEdits(word).find((edit) => edit.length >= MIN_CORRECTED_WORD_LENGTH && vocabulary.has(edit)) ?? word;
}
