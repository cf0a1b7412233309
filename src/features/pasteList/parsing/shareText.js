import { EXTRA } from './labelPatterns';
import { getLabelCategory } from './labels';
import { MAX_ENTERED_AMOUNT_JPY } from '../../../../redux/builds/limits';
import { parseInteger } from '../../../infrastructure/parseNumber';

// Kumiki's own texts, in both languages and of every release. Their names are read as they stand, and their prices
// are line totals.

const TOTAL_LINE_PATTERN = /^(?:合計 .*（(?:参考価格|入力価格を.{2})）|Total: .*\((?:reference|with my) prices\))$/;
const OWNED_SOURCE = '(?<owned>（手持ち）| \\(already owned\\))';
const PARTLY_OWNED_SOURCE = '(?:(?:（うち| \\()(?<ownedQuantity>\\d+)(?:点は手持ち）| already owned\\)))?';
const PRICE_SOURCE =
  '(?: (?:– )?(?:¥(?<price>[\\d,]{1,13})(?:（入力価格）| \\(entered price\\))?|価格未登録|No price))?';
const ITEM_LINE_PATTERN = new RegExp(
  [
    '^(?:【(?<jaLabel>[^】]+)】|\\[(?<enLabel>[^\\]]+)\\] )(?<name>.+?)',
    '(?:（販売終了）| \\(discontinued\\)|(?<unchecked>（互換性未確認）| \\(not checked\\)))?',
    '(?: ×(?<quantity>[1-9]\\d?))?',
    `(?:${OWNED_SOURCE}|${PARTLY_OWNED_SOURCE}${PRICE_SOURCE})$`,
  ].join(''),
);
const FINDING_LINE_PATTERN = /^[・•→]/;

function readItemLine(line) {
  const {
    jaLabel,
    enLabel,
    name,
    unchecked,
    quantity = 1,
    owned,
    ownedQuantity = 0,
    price,
  } = line.match(ITEM_LINE_PATTERN)?.groups ?? {};
  const category = name && getLabelCategory(jaLabel ?? enLabel);
  if (!category) {
    return null;
  }
  const totalPriceJpy = parseInteger(price ?? '');
  const purchaseQuantity = Math.max(quantity - ownedQuantity, 1);
  return {
    text: line,
    name,
    category,
    isOpen: category === EXTRA || Boolean(unchecked) || name.endsWith('…'),
    quantity: Number(quantity),
    ownedQuantity: Math.min(ownedQuantity, quantity - 1),
    priceRole: 'unitPrice',
    priceJpy: owned
      ? 0
      : totalPriceJpy && Math.min(Math.round(totalPriceJpy / purchaseQuantity), MAX_ENTERED_AMOUNT_JPY),
  };
}

/**
 * Returns the items of a share text among `lines`, and as strings the lines that someone added to it. The build's
 * name and the findings are left out. Returns null if `lines` hold no share text.
 */
export function readShareText(lines) {
  const totalIndex = lines.findIndex((line) => TOTAL_LINE_PATTERN.test(line));
  if (totalIndex === -1) {
    return null;
  }
  const items = lines.map(readItemLine);
  const firstItemIndex = items.findIndex((item, index) => item && (index > 0 || lines[1] !== ''));
  const nameIndex = lines.findLastIndex((line, index) => index < firstItemIndex && line !== '');
  return lines.flatMap((line, index) => {
    const isFinding = index > totalIndex && FINDING_LINE_PATTERN.test(line);
    return index === nameIndex || isFinding ? [] : (items[index] ?? line);
  });
}
