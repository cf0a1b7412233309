import { migrateBuild } from './migrateBuild';

function migrateItem(item) {
  return migrateBuild({ items: [{ quantity: 2, priceOverrideJpy: null, ...item }] }, 1).items[0];
}

test.each([
  ['a reference price', { cachedPart: {} }, null, 0],
  ['an entered price', { cachedPart: {}, priceOverrideJpy: 500 }, 500, 0],
  ['an owned catalog part', { cachedPart: {}, priceOverrideJpy: 0 }, null, 2],
  ['a custom part', { customPart: { priceJpy: 800 } }, 800, 0],
  ['a custom part with an entered price', { customPart: { priceJpy: 800 }, priceOverrideJpy: 500 }, 500, 0],
  ['an owned custom part', { customPart: { priceJpy: 800 }, priceOverrideJpy: 0 }, 800, 2],
  ['a custom part of ¥0', { customPart: { priceJpy: 0 } }, null, 2],
  ['a custom part of ¥0 with an entered price', { customPart: { priceJpy: 0 }, priceOverrideJpy: 500 }, 500, 0],
])('migrates the price of %s', (_, item, enteredPriceJpy, ownedQuantity) => {
  expect(migrateItem(item)).toMatchObject({ enteredPriceJpy, ownedQuantity });
});

test('drops a score of the former scale', () => {
  expect(migrateItem({ cachedPart: { perfScore: 80 } }).cachedPart.perfScore).toBeNull();
});

test.each([null, { items: 3 }, { items: [null] }])('returns null for the version 1 record %j', (record) => {
  expect(migrateBuild(record, 1)).toBeNull();
});
