import { getItemNotes, getLineBadges } from './lineNotes';
import { createMemory } from '../../../../../test/partFactories';
import { createI18n } from '../../../../infrastructure/i18n/createI18n';

const { t } = createI18n('en');

function createItem({ priceJpy = 10000, priceDate = '2027-03-01', ...fields }) {
  const part = createMemory({ priceJpy, priceDate });
  return {
    part,
    quantity: 2,
    ownedQuantity: 0,
    boughtQuantity: 0,
    priceOverrideJpy: null,
    addedPriceJpy: 10000,
    ...fields,
  };
}

test.each([
  ['a price of 60 days ago', { priceDate: '2027-01-01' }, []],
  ['a price of 61 days ago', { priceDate: '2026-12-31' }, ['Price from Dec 2026']],
  ['an old price behind an entered one', { priceDate: '2026-12-31', priceOverrideJpy: 9000 }, []],
  ['a price rise', { priceJpy: 11000 }, ['+¥2,000 since added']],
  ['a price rise with one kit owned', { priceJpy: 11000, ownedQuantity: 1 }, ['+¥1,000 since added']],
  ['a price rise after the purchase', { priceJpy: 11000, boughtQuantity: 2, isBought: true }, []],
  ['a part that has gained its first price', { addedPriceJpy: null }, []],
  ['a part that has lost its price', { priceJpy: null, priceDate: null }, []],
])('the notes for %s are %j', (_, fields, expectedTexts) => {
  const notes = getItemNotes(t, createItem(fields), { problems: [], today: '2027-03-02', language: 'en' });

  expect(notes.map(({ text }) => text)).toEqual(expectedTexts);
});

test.each([
  [{ priceOverrideJpy: 9000 }, ['Your price']],
  [{ priceOverrideJpy: 0, ownedQuantity: 2 }, ['Already own']],
  [{ ownedQuantity: 1 }, ['Already own 1']],
  [{ boughtQuantity: 2, isBought: true, priceOverrideJpy: 9000 }, ['Bought']],
  [{ boughtQuantity: 1 }, ['Bought 1']],
])('the badges for %j are %j', (fields, expectedTexts) => {
  expect(getLineBadges(t, createItem(fields)).map(({ text }) => text)).toEqual(expectedTexts);
});

test.each([
  ['Shipping', 'Free'],
  ['送料', 'Free'],
  ['Monitor', 'Already own'],
])('the other item %s at ¥0 has the badge %s', (name, expectedText) => {
  expect(getLineBadges(t, { name, priceJpy: 0, quantity: 1, ownedQuantity: 1 })).toMatchObject([
    { text: expectedText },
  ]);
});
