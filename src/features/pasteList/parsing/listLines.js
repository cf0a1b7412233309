import { isSentence } from './chatter';
import { readItemText } from './itemText';
import { EXTRA, IGNORED } from './labelPatterns';
import { findExtraWord, splitLabel } from './labels';
import { getPlainLines } from './plainLines';
import { isRuleLine, readColumnRoles, readRow, splitCells } from './tableRows';

const SECTION_LABEL_PATTERN =
  /^(?:その他|周辺機器|アクセサリ|ソフト|os$|other|misc|custom|accessor|software|operating|network)/i;
const PRICE_LABEL_PATTERN = /^(?:購入)?(?:価格|金額|値段|単価|price|cost)[ :]*/i;

function readLines(text) {
  const plainLines = getPlainLines(text).filter((line) => !isRuleLine(line));
  // Commas separate cells only in a text that has such a row of headings.
  const isCsv = plainLines.some((line) => readColumnRoles(splitCells(line, { isCsv: true }) ?? []));
  const lines = [];
  let columnRoles = null;
  for (const plainLine of plainLines) {
    const cells = splitCells(plainLine, { isCsv });
    const headingRoles = cells && readColumnRoles(cells);
    const lineText = (cells ? cells.filter(Boolean).join(' ') : plainLine.replace(/[\t|]/g, ' ')).trim();
    if (headingRoles) {
      columnRoles = headingRoles;
    } else if (cells) {
      // A row with far fewer cells belongs to another table.
      const isUnderHeadings = columnRoles !== null && cells.length >= columnRoles.length - 1;
      lines.push({ ...readRow(cells, isUnderHeadings ? columnRoles : null), text: lineText });
    } else {
      lines.push({ ...splitLabel(lineText), text: lineText });
    }
  }
  return lines;
}

/** Tells whether `line` holds only the price or quantity of the line above it. */
function isContinuation({ category, value }) {
  const { name, priceJpy, quantity } = readItemText(value.replace(PRICE_LABEL_PATTERN, ''));
  return !category && name === '' && (priceJpy !== null || quantity !== null);
}

function isLabelOnly({ category, value, priceJpy }) {
  return Boolean(category) && value === '' && !priceJpy;
}

function isBareOtherItem({ category, label, isTentative }) {
  return category === EXTRA && isTentative && !SECTION_LABEL_PATTERN.test(label);
}

/** Tells whether `labelLine` labels the next `line`. "グリス" above a CPU or above Windows is an item of its own. */
function labelsLine(labelLine, line, matchProduct) {
  if (!line || isLabelOnly(line) || labelLine.category === IGNORED || isSentence(line.value)) {
    return false;
  }
  if (line.category && !(line.isTentative && line.category === labelLine.category)) {
    return false;
  }
  if (labelLine.category !== EXTRA) {
    return true;
  }
  const { category } = matchProduct(readItemText(line.value).name, null);
  const isSameKind = !isBareOtherItem(labelLine) || labelLine.label.endsWith(findExtraWord(line.value));
  return category === null || (category === EXTRA && isSameKind);
}

/**
 * Returns the lines of `text` that may hold items, as `{ text, label, category, value }` with what `readRow` adds.
 * A label on a line of its own goes to the next line, and a price to the previous one.
 */
export function getListLines(text, matchProduct) {
  const lines = readLines(text).filter((line) => line.text !== '');
  const listLines = [];
  for (let index = 0; index < lines.length; index += 1) {
    const [line, nextLine, previousLine] = [lines[index], lines[index + 1], listLines.at(-1)];
    if (previousLine && isContinuation(line)) {
      previousLine.continuation = `${previousLine.continuation ?? ''} ${line.value}`;
    } else if (!isLabelOnly(line)) {
      listLines.push(line);
    } else if (labelsLine(line, nextLine, matchProduct)) {
      listLines.push({ ...nextLine, label: line.label, category: line.category, isTentative: true });
      index += 1;
    } else if (isBareOtherItem(line)) {
      listLines.push({ ...line, value: line.label });
    }
  }
  return listLines.filter((line) => line.category !== IGNORED);
}
