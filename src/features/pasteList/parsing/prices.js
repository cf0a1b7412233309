import { MAX_ENTERED_AMOUNT_JPY } from '../../../../redux/builds/limits';
import { parseYen } from '../../../infrastructure/parseNumber';

const AMOUNT = '(?:\\d{1,3}(?:,\\d{3})+|\\d{1,9})';
const MAN_AMOUNT = '\\d{1,4}(?:万\\d,?\\d{3}|(?:\\.\\d{1,4})?万(?:\\d千)?)';
const YEN_SOURCE = [
  `(?:[¥\\\\]|jpy) ?(${MAN_AMOUNT}|${AMOUNT})(?:\\.00)?円?`,
  `(${MAN_AMOUNT}|\\d\\d?千)円?(?!画素|回|時間)`,
  `(${AMOUNT}) ?(?:円|yen\\b|jpy\\b)`,
  // A number with a thousands separator and no unit
  `(\\d{1,3}(?:,\\d{3})+)(?= *(?:$|[(@×/)-]|x ?\\d))`,
].join('|');
const FOREIGN_SOURCE =
  '(?:[a-z]{0,2}[$€£₩₹]|cn¥|\\b(?:usd|eur|gbp|cad|aud|rmb|cny) ?) ?\\d[\\d,.]*|\\d[\\d,.]{0,12} ?(?:[$€£元]|万?(?:ドル|ユーロ|ウォン)|(?:usd|eur|gbp|cad|aud|rmb|cny|kr|zł)\\b)';
const PRICE_PATTERN = new RegExp(
  `(?:purchased for |約|各|税[込抜別]:? ?|@ ?)?(?<![\\d,.])(?:${FOREIGN_SOURCE}|${YEN_SOURCE})`,
  'gi',
);
const DISCOUNT_PATTERN = /^ ?(?:引|オフ|off|分|相当|還元)/i;

function parseAmount(amountText) {
  const [, man = '', thousands] = amountText.match(/^(.*万)?(\d+)千$/) ?? [];
  const priceJpy = thousands ? (parseYen(man) ?? 0) + thousands * 1000 : parseYen(amountText);
  return priceJpy <= MAX_ENTERED_AMOUNT_JPY ? priceJpy : null;
}

/**
 * Returns the price in `text`, with the text before its first amount and after its last. `priceJpy` is null without
 * an amount in yen. Of several amounts the one with tax counts, or the one after an arrow, or else the first.
 */
export function findPrice(text) {
  const amounts = [...text.matchAll(PRICE_PATTERN)].map((match) => ({
    yenText: match.slice(1).find(Boolean),
    start: match.index,
    end: match.index + match[0].length,
  }));
  if (amounts.length === 0) {
    return { priceJpy: null, textBefore: text, textAfter: '' };
  }
  const yenAmounts = amounts.filter(({ yenText, end }) => yenText && !DISCOUNT_PATTERN.test(text.slice(end)));
  const amount =
    yenAmounts.find(({ start }) => /^税込/.test(text.slice(start)) || /→ ?$/.test(text.slice(0, start))) ??
    yenAmounts[0];
  return {
    priceJpy: amount ? parseAmount(amount.yenText) : null,
    textBefore: text.slice(0, amounts[0].start),
    textAfter: text.slice(amounts.at(-1).end),
  };
}
