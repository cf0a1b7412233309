import { parseInteger, parseYen } from './parseNumber';

test.each([
  '39800',
  '39,800',
  '３９８００',
  '¥39800',
  '￥３９，８００',
  '39800円',
  ' 39 800 ',
  '39、800',
  '3.98万',
  '3万9800円',
])('parseYen reads %j as 39800', (text) => {
  expect(parseYen(text)).toBe(39800);
});

test.each(['', '円', '-100', '39.800', '39,80', '1e5', '3万5', 'free'])('parseYen returns null for %j', (text) => {
  expect(parseYen(text)).toBeNull();
});

test('parseInteger reads full-width digits', () => {
  expect(parseInteger('１２５')).toBe(125);
});
