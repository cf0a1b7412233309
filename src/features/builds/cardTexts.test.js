import { getCardNotes, getMainPartsText, getUpdatedText } from './cardTexts';
import { createGpu, createItems } from '../../../test/partFactories';
import { createI18n } from '../../infrastructure/i18n/createI18n';

const { t } = createI18n('en');

test.each([
  ['2027-01-10T00:00', 'Today'],
  ['2027-01-09T23:59', 'Yesterday'],
  ['2027-01-08T23:59', 'Jan 8'],
  ['2026-12-31T12:00', 'Dec 31, 2026'],
])('on 2027-01-10, an update at %s reads "%s"', (updatedAt, expectedText) => {
  expect(getUpdatedText(t, { updatedAt, today: '2027-01-10', language: 'en' })).toBe(expectedText);
});

test('a GPU without a chipset is shown by its name', () => {
  expect(getMainPartsText(t, createItems([createGpu({ name: 'Old card', chipset: null })]))).toBe('Old card');
});

test('two graphics cards are counted', () => {
  const [item] = createItems([createGpu({ chipset: 'GeForce GX 1' })]);

  expect(getMainPartsText(t, [{ ...item, quantity: 2 }])).toBe('GX 1 ×2');
});

test.each([
  ['nothing before the first purchase', [], 0, []],
  ['the bought lines', [], 5, ['5 of 9 bought']],
  ['a discontinued part', [{ isDiscontinued: true }], 0, ['Has a discontinued part']],
])('a card notes %s', (_, items, boughtLineCount, expectedTexts) => {
  const notes = getCardNotes(t, items, { boughtLineCount, purchaseLineCount: 9 });

  expect(notes.map(({ text }) => text)).toEqual(expectedTexts);
});
