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
const RANGE_SOURCE = '\\d[\\d,.]{0,8}[万円]{0,2} ?[〜~] ?¥?\\d[\\d,.]{0,8}[万円]{1,2}';
const PREFIX_SOURCE =
  '(?:purchased for|約|各|@|[合小]?計|(?<= )で|単価|1[個台本枚](?:あたり)?|税[込抜別]|定価|特価|(?:通常|参考|販売|購入)?価格|送料|ポイント|実質):? ?';
const PRICE_PATTERN = new RegExp(
  `(${PREFIX_SOURCE})?(?<![\\d,.])(?:${FOREIGN_SOURCE}|${RANGE_SOURCE}|${YEN_SOURCE})`,
  'gi',
);
const OTHER_AMOUNT_PATTERNS = { prefix: /^(?:送料|ポイント)/, suffix: /^ ?(?:引|オフ|off|分|相当|還元)/i };
// An amount that counts only if the line has no other
const SECONDARY_AMOUNT_PATTERNS = {
  prefix: /^(?:税[抜別]|定価|通常|参考|実質)/,
  suffix: /^ ?(?:\(?税[抜別](?!:? ?[¥\d])|→)/,
};
const UNIT_PRICE_PATTERNS = { prefix: /^(?:各|@|単価|1[個台本枚])/, suffix: /^ ?(?:\/ ?[個台本枚]|ずつ|each)/i };
const LINE_TOTAL_PREFIX_PATTERN = /^(?:[合小]?計|で)/;

function parseAmount(amountText) {
  const [, man = '', thousands] = amountText.match(/^(.*万)?(\d+)千$/) ?? [];
  const priceJpy = thousands ? (parseYen(man) ?? 0) + thousands * 1000 : parseYen(amountText);
  return priceJpy <= MAX_ENTERED_AMOUNT_JPY ? priceJpy : null;
}

function isWordedAs(amount, { prefix, suffix }) {
  return prefix.test(amount.prefix) || suffix.test(amount.textAfter);
}

function getPriceRole(amount) {
  if (isWordedAs(amount, UNIT_PRICE_PATTERNS)) {
    return 'unitPrice';
  }
  return LINE_TOTAL_PREFIX_PATTERN.test(amount.prefix) ? 'lineTotal' : undefined;
}

/**
 * Returns the price in `text`, with the text before its first amount and after its last. `priceJpy` is null without
 * an amount in yen, and for a range. `priceRole` is 'unitPrice' or 'lineTotal' if the wording says so.
 */
export function findPrice(text) {
  const amounts = [...text.matchAll(PRICE_PATTERN)].map((match) => ({
    prefix: match[1] ?? '',
    yenText: match.slice(2).find(Boolean),
    textBefore: text.slice(0, match.index),
    textAfter: text.slice(match.index + match[0].length),
  }));
  const prices = amounts.filter((amount) => amount.yenText && !isWordedAs(amount, OTHER_AMOUNT_PATTERNS));
  const price =
    prices.find(({ prefix }) => prefix.startsWith('税込')) ??
    prices.find((amount) => isWordedAs(amount, UNIT_PRICE_PATTERNS)) ??
    prices.find((amount) => !isWordedAs(amount, SECONDARY_AMOUNT_PATTERNS)) ??
    prices[0];
  return {
    priceJpy: price ? parseAmount(price.yenText) : null,
    priceRole: price && getPriceRole(price),
    textBefore: amounts[0]?.textBefore ?? text,
    textAfter: amounts.at(-1)?.textAfter ?? '',
  };
}
