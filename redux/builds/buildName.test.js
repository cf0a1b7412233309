import { createNumberedName, createUniqueName, fitBuildName, validateBuildName } from './buildName';

test.each([
  ['an empty text', '', 'empty'],
  ['only full-width spaces', '\u3000\u3000', 'empty'],
  ['zero-width characters', '\u200b\u200d\u2060', 'empty'],
  ['a Hangul filler and a blank braille pattern', '\u3164\u2800', 'empty'],
  ['a variation selector', '\ufe0f', 'empty'],
  ['an emoji with a joiner', '👩‍💻', null],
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

test.each([
  [[], 'PC copy'],
  [['PC copy'], 'PC copy 2'],
  [['PC copy', 'PC copy 2'], 'PC copy 3'],
])('createUniqueName beside %j returns %p', (usedNames, expectedName) => {
  const builds = usedNames.map((name) => ({ name }));

  expect(createUniqueName('PC', builds, ' copy')).toBe(expectedName);
});

test('createUniqueName makes room for the number in a name at the limit', () => {
  const name = 'a'.repeat(40);

  expect(createUniqueName(name, [{ name }])).toBe(`${'a'.repeat(38)} 2`);
});
