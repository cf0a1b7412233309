import { validatePriceText } from './validatePriceText';
import { createI18n } from '../../infrastructure/i18n/createI18n';

const { t } = createI18n('en');

test.each([
  ['0', null],
  ['9,999,999', null],
  ['10000000', 'Enter ¥9,999,999 or less.'],
  ['', 'Enter a price in whole yen, such as 39,800.'],
])('validatePriceText(%j) returns %j', (text, expectedMessage) => {
  expect(validatePriceText(t, text)).toBe(expectedMessage);
});
