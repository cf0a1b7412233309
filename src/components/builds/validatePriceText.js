import { MAX_ENTERED_AMOUNT_JPY } from '../../../redux/builds/limits';
import { parseYen } from '../../infrastructure/parseNumber';

/** Returns the error message for a typed price, or null. */
export function validatePriceText(t, text) {
  const priceJpy = parseYen(text);
  if (priceJpy === null) {
    return t('editor.price.errors.invalid');
  }
  return priceJpy > MAX_ENTERED_AMOUNT_JPY ? t('editor.price.errors.tooHigh', { limit: MAX_ENTERED_AMOUNT_JPY }) : null;
}

/** Like `validatePriceText`, but accepts blank `text`, which stands for an unknown price. */
export function validateOptionalPriceText(t, text) {
  return text.trim() === '' ? null : validatePriceText(t, text);
}
