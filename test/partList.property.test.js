import * as fc from 'fast-check';

import { PROPERTY_SEED } from './buildArbitraries';
import { PARTS, searchIndex } from './partListFixtures';
import { getUnitPriceJpy } from '../redux/builds/itemPrice';
import {
  getMaxItemCount,
  getMaxQuantity,
  MAX_ENTERED_AMOUNT_JPY,
  MAX_OTHER_ITEM_QUANTITY,
} from '../redux/builds/limits';
import { CATEGORIES } from '../redux/catalog/categories';
import { evaluateBuild } from '../redux/compatibility/evaluateBuild';
import { parsePartList } from '../src/features/pasteList/parsing/parsePartList';
import { createFullText } from '../src/features/share/text/fullText';
import { createI18n } from '../src/infrastructure/i18n/createI18n';

const FRAGMENTS = [
  ...['【CPU】', 'GPU:', '[Other] ', '合計 ', 'Total: ', 'Ryzen 5 7600', 'RTX 5060 Ti', '16GB', 'ファン', 'は', 'の'],
  ...[
    '×2',
    ' x3',
    '¥1,000',
    '4.8万',
    '$5',
    '流用',
    '（手持ち）',
    ' (already owned)',
    '（参考価格）',
    '価格未登録',
    '…',
  ],
  ...['→', '|', '\t', ',', '/', '(', ')', '[', ']', '**', '<tr>', '<br>', '[url=', 'https://a.jp', ' ', '0', '🎮'],
];
const fragmentArbitrary = fc.oneof(fc.constantFrom(...FRAGMENTS), fc.string({ unit: 'grapheme', maxLength: 3 }));
const nameArbitrary = fc
  .string({ unit: fragmentArbitrary, minLength: 1, maxLength: 4 })
  .map((name) => name.replace(/\s+/g, ' ').trim())
  .filter(Boolean);
const priceArbitrary = fc.oneof(fc.constantFrom(null, 0), fc.integer({ min: 1, max: MAX_ENTERED_AMOUNT_JPY }));

function createSlotArbitrary(slot) {
  const itemArbitrary = fc.record({
    part: fc.constantFrom(...Object.values(PARTS).filter((part) => part.category === slot)),
    quantity: fc.integer({ min: 1, max: getMaxQuantity(slot) }),
    priceOverrideJpy: priceArbitrary,
    isDiscontinued: fc.boolean(),
  });
  return fc
    .array(itemArbitrary, { maxLength: getMaxItemCount(slot) })
    .map((items) => items.map((item, position) => ({ ...item, slot, position })));
}

const otherItemArbitrary = fc.record({
  name: nameArbitrary,
  quantity: fc.integer({ min: 1, max: MAX_OTHER_ITEM_QUANTITY }),
  priceJpy: priceArbitrary,
  uncheckedCategory: fc.option(fc.constantFrom(...CATEGORIES), { freq: 2 }),
});

const buildArbitrary = fc.record({
  name: nameArbitrary,
  items: fc.tuple(...CATEGORIES.map(createSlotArbitrary)).map((itemLists) => itemLists.flat()),
  otherItems: fc.array(otherItemArbitrary, { maxLength: 4 }),
});

function getExpectedEntry(line) {
  const identity = line.part
    ? { part: line.part }
    : { part: null, name: line.name, category: line.uncheckedCategory ?? 'extra' };
  return { ...identity, quantity: line.quantity, priceJpy: getUnitPriceJpy(line) };
}

test.each(['ja', 'en'])('the full share text in %s reads back to the same lines', (language) => {
  const { t } = createI18n(language);

  fc.assert(
    fc.property(buildArbitrary, (build) => {
      const text = createFullText(t, { ...build, evaluation: evaluateBuild(build.items, build.otherItems) });

      expect(parsePartList(searchIndex, text)).toMatchObject(
        [...build.items, ...build.otherItems].map(getExpectedEntry),
      );
    }),
    { seed: PROPERTY_SEED, numRuns: 50 },
  );
});

test('no product of a sentence or a line is dropped', () => {
  const productTexts = ['Ryzen 5 5600', 'B450 Acme', 'GTX1660super', 'メモリ16GB', '電源は650W', 'SSD 1TB', 'Mugen 6'];

  fc.assert(
    fc.property(
      fc.shuffledSubarray(productTexts, { minLength: 2 }),
      fc.constantFrom('、', ', ', ' / '),
      fc.constantFrom('', 'です。', 'で組もうかな？'),
      (texts, separator, ending) => {
        expect(parsePartList(searchIndex, texts.join(separator) + ending)).toHaveLength(texts.length);
      },
    ),
    { seed: PROPERTY_SEED },
  );
});

test('any text gives entries that a build can store', () => {
  const textArbitrary = fc.string({
    unit: fc.oneof({ arbitrary: fragmentArbitrary, weight: 6 }, fc.constant('\n')),
    maxLength: 60,
    size: 'max',
  });

  fc.assert(
    fc.property(textArbitrary, (text) => {
      for (const { name, category, quantity, priceJpy } of parsePartList(searchIndex, text)) {
        expect(name.trim()).not.toBe('');
        expect([...CATEGORIES, 'extra', null]).toContain(category);
        expect(Number.isInteger(quantity) && quantity >= 1 && quantity <= MAX_OTHER_ITEM_QUANTITY).toBe(true);
        expect(priceJpy === null || (Number.isInteger(priceJpy) && priceJpy <= MAX_ENTERED_AMOUNT_JPY)).toBe(true);
      }
    }),
    { seed: PROPERTY_SEED, numRuns: 200 },
  );
});
