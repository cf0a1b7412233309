import { fitFontSize } from './fitFontSize';

test('keeps maxFontSize for a text that fits', () => {
  expect(fitFontSize('¥9,800', { maxWidth: 200, maxFontSize: 32 })).toBe(32);
});

test('gives each Japanese glyph a square', () => {
  expect(fitFontSize('価格未登録', { maxWidth: 60, maxFontSize: 32 })).toBe(12);
});

test('counts a comma as narrower than a digit', () => {
  const limits = { maxWidth: 60, maxFontSize: 32 };

  expect(fitFontSize('1,000', limits)).toBeGreaterThan(fitFontSize('10000', limits));
});
