import { splitLines } from './plainLines';

export const MAX_LIST_CHARACTER_COUNT = 20_000;
export const MAX_LIST_LINE_COUNT = 200;

/** Returns 'characters' or 'lines' if `text` exceeds that limit, and otherwise null. Blank lines do not count. */
export function getExceededListLimit(text) {
  if (text.length > MAX_LIST_CHARACTER_COUNT) {
    return 'characters';
  }
  return splitLines(text).filter((line) => line.trim() !== '').length > MAX_LIST_LINE_COUNT ? 'lines' : null;
}
