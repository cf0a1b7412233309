import { getLabelCategory, splitLabel, stripBullet } from './labels';
import { findPrice } from './prices';
import { parseInteger, parseYen } from '../../../infrastructure/parseNumber';

const CELL_SEPARATOR_PATTERN = /[\t|]/;
const CSV_ROW_PATTERN = /^[^\s,|:\d]{1,12},[^\s|][^\t|]*,\S*$/;
const CSV_SEPARATOR_PATTERN = /,(?!\d{3}(?:\D|$))/;
const RULE_PATTERN = /^[\s|:=+-]*$/;
const MAKER_PATTERN = /^[^\d ]+(?: [^\d ]+)?$/;
const MIN_BARE_PRICE_JPY = 100;

/** The roles of columns, by their headings. The first that matches counts. */
const COLUMN_PATTERNS = Object.entries({
  ignored: /^(?:no\.?|#|旧.*|変更前|交換前|現行|現在|前回|before|old|current|.*(?:\$|usd|eur|ドル).*)$/i,
  remark:
    /^(?:備考|メモ|コメント|判定|状態|理由|(?:購入|販売)(?:店舗?|先|日|元)|店舗?|ショップ|リンク|url|links?|notes?|shop|store|where|source|status|comments?)$/i,
  quantity: /^(?:数量|個数|数|qty\.?|quantity|count)$/i,
  unitPrice: /^(?:単価|unit price)/i,
  lineTotal: /^(?:小計|合計|(?:sub)?total)/i,
  price: /^\D{0,6}(?:価格|金額|値段|費用|price|cost)\D{0,8}$/i,
  name: /^(?:メーカー?名?|ブランド|(?:製品|商品|品|型|モデル)(?:名|番|式)?|名称|名前|内容|構成|仕様|詳細|スペック|新.{0,3}|変更後|交換後|更新後.*|今回|maker|brand|manufacturer|item|product|model|name|spec(?:ification)?s?|details?|description|after|new)$/i,
  other: /^(?:パーツ名?|部品名?|種類|種別|区分|項目|分類|カテゴリー?|type|parts?|components?|category|hardware)$/i,
});

/** Returns the cells of `line`, or null if it is no row of a table. */
export function splitCells(line) {
  const cells = line
    .replace(/^ *\||\| *$/g, '')
    .split(CSV_ROW_PATTERN.test(line) ? CSV_SEPARATOR_PATTERN : CELL_SEPARATOR_PATTERN)
    .map((cell) => cell.trim());
  return cells.filter(Boolean).length > 1 ? cells : null;
}

export function isRuleLine(line) {
  return line.trim() !== '' && RULE_PATTERN.test(line);
}

/** Returns the role of each column if `cells` are a table's headings, and otherwise null. */
export function readColumnRoles(cells) {
  const roles = cells.map((cell) => COLUMN_PATTERNS.find(([, pattern]) => pattern.test(cell))?.[0]);
  const isHeading = roles.filter(Boolean).length >= 2 && !cells.some((cell) => /\d{3}/.test(cell));
  return isHeading ? roles : null;
}

function inferRole(cell, index) {
  const number = parseInteger(cell);
  if (number !== null && number < MIN_BARE_PRICE_JPY) {
    return index === 0 ? 'ignored' : 'quantity';
  }
  return number !== null || findPrice(cell).textBefore === '' ? 'price' : 'other';
}

/** Without headings, the name ends with the first cell that is more than a maker. */
function takeNameCells(cells) {
  return cells.slice(0, MAKER_PATTERN.test(cells[0]) ? 2 : 1);
}

function readPriceCell(cell) {
  return cell === undefined ? null : (parseYen(cell.replace(/\(.*/, '')) ?? findPrice(cell).priceJpy);
}

/** Returns a row as `splitLabel` does a line, with the `remark`, `quantity` and price that its columns hold. */
export function readRow(cells, columnRoles) {
  const labelIndex = cells.findIndex(
    (cell, index) =>
      index < 2 && (index === 0 || columnRoles?.[index] === 'other' || !/\D/.test(cells[0])) && getLabelCategory(cell),
  );
  const cellsByRole = {};
  cells.forEach((cell, index) => {
    if (cell !== '' && index !== labelIndex) {
      (cellsByRole[columnRoles?.[index] ?? inferRole(cell, index)] ??= []).push(cell);
    }
  });
  const { name, other = [], remark = [], quantity = [], unitPrice = [], price = [], lineTotal = [] } = cellsByRole;
  const value = (name ?? takeNameCells(other)).join(' ');
  const priceCell = unitPrice[0] ?? price[0] ?? lineTotal[0];

  return {
    ...(labelIndex === -1
      ? splitLabel(value)
      : { label: stripBullet(cells[labelIndex]), category: getLabelCategory(cells[labelIndex]), value }),
    isUnderHeadings: Boolean(name),
    remark: [...remark, ...other, ...price, ...unitPrice].join(' '),
    quantity: parseInteger(quantity[0]?.replace(/\D/g, '') ?? ''),
    priceJpy: readPriceCell(priceCell),
    isLineTotal: priceCell !== undefined && priceCell === lineTotal[0] && unitPrice.length + price.length === 0,
  };
}
