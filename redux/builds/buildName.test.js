import { createNumberedName, fitBuildName, validateBuildName } from './buildName';

test.each([
  ['an empty text', '', 'empty'],
  ['only full-width spaces', '\u3000\u3000', 'empty'],
  ['40 characters between spaces', ` ${'a'.repeat(40)} `, null],
  ['40 code points outside the BMP', '🖥'.repeat(40), null],
  ['41 characters', 'a'.repeat(41), 'tooLong'],
])('validateBuildName classifies %s', (_, text, expectedResult) => {
  expect(validateBuildName(text)).toBe(expectedResult);
});

test('fitBuildName truncates the name by code points and keeps the suffix', () => {
  expect(fitBuildName('🖥'.repeat(40), ' copy')).toBe(`${'🖥'.repeat(35)} copy`);
});

test('createNumberedName skips a number that is in use', () => {
  expect(createNumberedName('Build', [{ name: 'Build 2' }])).toBe('Build 3');
});
