import sortBy from 'lodash/sortBy';

import { getNameSortKey } from './nameSortKey';

test.each([
  ['numbers by value', ['PC 2', 'ｐｃ ９', 'PC 10']],
  ['a number with commas as one number', ['¥90,000', '¥200000', '¥1,500,000']],
  ['hiragana and katakana together', ['あお', 'イエロー', 'うす型', 'ｴｺ', 'おまかせ']],
  ['a voiced kana with its unvoiced one', ['がいこう', 'かきね', 'ガクセイ']],
  ['a long vowel mark as its vowel', ['ゲーミング', 'けんきゅう']],
])('sorts %s', (_, expectedNames) => {
  expect(sortBy([...expectedNames].reverse(), getNameSortKey)).toEqual(expectedNames);
});
