import { formatDate, formatYenDifference } from './formatters';

test.each([
  [15525, '+¥15,525'],
  [-5980, '−¥5,980'],
  [0, '±¥0'],
])('formatYenDifference shows %i as %s', (differenceJpy, expectedText) => {
  expect(formatYenDifference(differenceJpy)).toBe(expectedText);
});

test.each([
  ['en', 'Dec 5, 2026'],
  ['ja', '2026年12月5日'],
])('formatDate shows a date in %s as %s', (language, expectedText) => {
  expect(formatDate('2026-12-05', language)).toBe(expectedText);
});
