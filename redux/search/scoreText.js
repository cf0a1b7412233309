import { hasDigit, isNumber } from './normalizeText';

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
const NAME_END = '( \\d+[gt]b| black| white)* $';

/**
 * Returns the `{ score, pattern }` rules for the `spacedText` of each kind of field, best score first.
 * `text` is normalized, so it has no character that a regular expression interprets.
 */
function createRules(text, { isWholeWord, isExact }) {
  const startsWithDigit = hasDigit(text[0]);
  const isPartial = !isWholeWord && !isExact;
  const isInner = isPartial && text.length > 1;

  const words = ` ${[...text].join(' ?')}`;
  // "798" must not find the Ryzen 7 9800X3D.
  const prefix = isPartial && (isNumber(text) ? ` ${text}` : words);
  const segment = isInner && (startsWithDigit ? `[a-z]${text}` : `\\d${text}`);
  const infix = isInner && !startsWithDigit && text.length >= MIN_INFIX_LENGTH && text;
  // "ryzen9" must not find the generation Ryzen 9000.
  const secondaryPrefix = isPartial && (hasDigit(text.at(-1)) ? `${words}(?!\\d)` : words);

  const compileRules = (rules) =>
    rules.filter(([, source]) => source).map(([score, source]) => ({ score, pattern: new RegExp(source) }));
  return {
    primary: compileRules([
      [EXACT_SCORE, words + NAME_END],
      [WORD_SCORE, !isExact && `${words} `],
      [PREFIX_SCORE, prefix],
      [SEGMENT_SCORE, segment],
      [INFIX_SCORE, infix],
    ]),
    model: compileRules(
      text.length < MIN_MODEL_MATCH_LENGTH
        ? []
        : [
            [EXACT_SCORE, `^${words} $`],
            [MODEL_SCORE, !isExact && `${words} `],
            [MODEL_SCORE, prefix],
            [INFIX_SCORE, segment],
            [INFIX_SCORE, infix],
          ],
    ),
    secondary: compileRules([
      [SECONDARY_SCORE, secondaryPrefix || `${words} `],
      [SECONDARY_SCORE, startsWithDigit && segment && `${segment} `],
    ]),
  };
}

function scoreField({ kind, spacedText }, rulesByKind) {
  return rulesByKind[kind].find(({ pattern }) => pattern.test(spacedText))?.score ?? NO_MATCH;
}

/**
 * Returns a Map from each entry that matches `text` to the score of its best match. With `isWholeWord`, a match
 * starts and ends at word boundaries, and with `isExact` it also ends a name. `entries` limits the search.
 */
export function scoreText(searchIndex, text, { isWholeWord, isExact, entries }) {
  const rulesByKind = createRules(text, { isWholeWord, isExact });
  const containsText = ({ compactText }) => compactText.includes(text);
  // Most fields contain any one character, and few have a word that starts with it.
  const initial = ` ${text}`;
  const mayMatch = text.length === 1 ? ({ spacedText }) => spacedText.includes(initial) : containsText;
  const scores = new Map();

  function recordScore(entry, score) {
    if (score > (scores.get(entry) ?? NO_MATCH)) {
      scores.set(entry, score);
    }
  }

  if (entries) {
    for (const entry of entries) {
      entry.fields.filter(mayMatch).forEach((field) => recordScore(entry, scoreField(field, rulesByKind)));
    }
  } else {
    for (const field of searchIndex.blocks.filter(containsText).flatMap((block) => block.fields.filter(mayMatch))) {
      const score = scoreField(field, rulesByKind);
      field.entries.forEach((entry) => recordScore(entry, score));
    }
  }
  return scores;
}
