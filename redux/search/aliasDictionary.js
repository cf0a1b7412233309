import once from 'lodash/once';

import { ALIASES, BASE_MODEL_WORD, STOP_WORDS, UNIT_ALIASES } from './aliases';
import { isAscii, normalizeText } from './normalizeText';

function createTargetsByAlias() {
  const targetsByAlias = new Map();
  for (const [target, aliases] of Object.entries(ALIASES)) {
    // A Japanese target is its own alias, so that it is recognized in unspaced text.
    for (const alias of isAscii(target) ? aliases : [target, ...aliases]) {
      const key = normalizeText(alias);
      targetsByAlias.set(key, [...(targetsByAlias.get(key) ?? []), normalizeText(target)]);
    }
  }
  return targetsByAlias;
}

function createUnitsByAlias() {
  const entries = Object.entries(UNIT_ALIASES).flatMap(([unit, aliases]) =>
    [unit, ...aliases].map((alias) => [normalizeText(alias), normalizeText(unit)]),
  );
  return new Map(entries);
}

/** Returns the alias tables, normalized and inverted. `words` lists every word that they know. */
export const getAliasDictionary = once(() => {
  const targetsByAlias = createTargetsByAlias();
  const unitsByAlias = createUnitsByAlias();
  const stopWords = new Set(STOP_WORDS.map(normalizeText));
  const words = [...targetsByAlias.keys(), ...unitsByAlias.keys(), ...stopWords, BASE_MODEL_WORD];
  return { targetsByAlias, unitsByAlias, stopWords, words };
});
