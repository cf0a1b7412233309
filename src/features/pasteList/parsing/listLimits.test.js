import { getExceededListLimit, MAX_LIST_CHARACTER_COUNT, MAX_LIST_LINE_COUNT } from './listLimits';

test('accepts the most characters and refuses one more', () => {
  expect(getExceededListLimit('a'.repeat(MAX_LIST_CHARACTER_COUNT))).toBeNull();
  expect(getExceededListLimit('a'.repeat(MAX_LIST_CHARACTER_COUNT + 1))).toBe('characters');
});

test('counts only the lines that are not blank', () => {
  expect(getExceededListLimit('a\r\n\r\n'.repeat(MAX_LIST_LINE_COUNT))).toBeNull();
  expect(getExceededListLimit('a\n'.repeat(MAX_LIST_LINE_COUNT + 1))).toBe('lines');
});
