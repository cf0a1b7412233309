import { getLabelCategory, splitLabel, stripBullet } from './labels';
import { findPrice } from './prices';
import { MAX_ENTERED_AMOUNT_JPY } from '../../../../redux/builds/limits';
import { parseInteger, parseYen } from '../../../infrastructure/parseNumber';

const CELL_SEPARATOR_PATTERN = /[\t|]/;
const CSV_CELL_PATTERNS = { ';': /(?:^|;)( *"[^"]*"|[^;]*)/g, ',': /(?:^|,)( *"[^"]*"|[^,]*)/g };
// A row number, a name, and then a unit price and a quantity in either order before their product
const QUOTE_ROW_PATTERN = /^(?:\d\d? )?(.+) ¥?([\d,]+)[円個点]? ¥?([\d,]+)[円個点]? ¥?([\d,]+)円?$/;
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
  lineTotal: /^(?:小計|合計|金額|(?:sub)?total)/i,
  price: /^\D{0,6}(?:価格|金額|値段|費用|price|cost)\D{0,8}$/i,
  name: /^(?:メーカー?名?|ブランド|(?:製品|商品|品|型|モデル)(?:名|番|式|型番|型式)?|名称|名前|内容|構成|仕様|詳細|スペック|新.{0,3}|変更後|交換後|更新後.*|今回|maker|brand|manufacturer|item|product|model|name|spec(?:ification)?s?|details?|description|after|new)$/i,
  other:
    /^(?:パーツ(?:名|種別)?|部品名?|種類|種別|区分|項目|分類|カテゴリー?|type|parts?|components?|category|hardware)$/i,
});

/** Returns the cells of `line`, or null if it is no row of a table. */
export function splitCells(line, csvSeparator) {
  const rawCells = csvSeparator
    ? [...` ${line}`.matchAll(CSV_CELL_PATTERNS[csvSeparator])].map(([, cell]) => cell)
    : line.replace(/^ *\||\| *$/g, '').split(CELL_SEPARATOR_PATTERN);
  const cells = rawCells.map((cell) => cell.trim().replace(/^"(.*)"$/, '$1'));
  return cells.filter(Boolean).length > 1 ? cells : null;
}

/** Returns ',' or ';' if it separates a row of headings, or the labels of two rows from their products. */
export function findCsvSeparator(lines) {
  const isLabelCell = (cell) => splitLabel(cell).value === '' && cell !== '';
  return Object.keys(CSV_CELL_PATTERNS).find((separator) => {
    const rows = lines.map((line) => line.includes(separator) && splitCells(line, separator)).filter(Boolean);
    return rows.some(readColumnRoles) || rows.filter(([cell]) => isLabelCell(cell)).length > 1;
  });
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

function readPriceCell(cell = '') {
  const priceJpy = parseYen(cell.replace(/\(.*|\.0{1,2}$/, '')) ?? findPrice(cell).priceJpy;
  return priceJpy <= MAX_ENTERED_AMOUNT_JPY ? priceJpy : null;
}

/** Returns the index of the cell that labels the row, or -1. */
function findLabelIndex(cells, roles) {
  const textIndices = cells.flatMap((cell, index) =>
    cell !== '' && ['name', 'other'].includes(roles[index]) ? index : [],
  );
  // A row's only text is its product, whatever words it has.
  const labelIndex =
    textIndices.length > 1 ? (textIndices.find((index) => roles[index] === 'other') ?? textIndices[0]) : -1;
  return labelIndex !== -1 && getLabelCategory(cells[labelIndex]) ? labelIndex : -1;
}

/** Returns a row as `splitLabel` does a line, with the `remark`, `quantity` and price that its columns hold. */
export function readRow(cells, columnRoles) {
  const roles = cells.map((cell, index) => columnRoles?.[index] ?? inferRole(cell, index));
  const labelIndex = findLabelIndex(cells, roles);
  const getCells = (role) =>
    cells.filter((cell, index) => cell !== '' && index !== labelIndex && roles[index] === role);

  const nameCells = getCells('name');
  const value = (nameCells.length > 0 ? nameCells : takeNameCells(getCells('other'))).join(' ');
  const priceRole = ['unitPrice', 'price', 'lineTotal'].find((role) => getCells(role).length > 0);
  const priceCell = getCells(priceRole)[0];
  return {
    ...(labelIndex === -1
      ? splitLabel(value)
      : { label: stripBullet(cells[labelIndex]), category: getLabelCategory(cells[labelIndex]), value }),
    isUnderHeadings: nameCells.length > 0,
    remark: [...getCells('remark'), ...getCells('other'), priceCell].join(' '),
    quantity: parseInteger(getCells('quantity')[0]?.match(/^\D?(\d\d?)(?!\d)/)?.[1] ?? ''),
    priceJpy: readPriceCell(priceCell),
    priceRole: priceRole === 'price' ? undefined : priceRole,
  };
}

/** Reads a row of a quote whose columns only spaces separate, as a copy from a PDF has them. Returns null otherwise. */
export function readQuoteRow(text) {
  const [, name, ...numberTexts] = text.match(QUOTE_ROW_PATTERN) ?? [];
  const [first, second, totalJpy] = numberTexts.map((numberText) => parseInteger(numberText));
  if (!(first * second === totalJpy && totalJpy >= MIN_BARE_PRICE_JPY && totalJpy <= MAX_ENTERED_AMOUNT_JPY)) {
    return null;
  }
  return {
    ...splitLabel(name),
    quantity: Math.min(first, second),
    priceJpy: Math.max(first, second),
    priceRole: 'unitPrice',
  };
}
