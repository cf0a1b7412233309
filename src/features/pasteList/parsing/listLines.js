import { isSentence } from './chatter';
import { readItemText } from './itemText';
import { IGNORED, splitLabel, TOTAL } from './labels';
import { getPlainLines } from './plainLines';
import { isRuleLine, readColumnRoles, readRow, splitCells } from './tableRows';

const PRICE_LABEL_PATTERN = /^(?:購入)?(?:価格|金額|値段|単価|price|cost)[ :]*/i;

function readLines(text) {
  const lines = [];
  let columnRoles = null;
  for (const plainLine of getPlainLines(text).filter((line) => !isRuleLine(line))) {
    const cells = splitCells(plainLine);
    const headingRoles = cells && readColumnRoles(cells);
    const lineText = (cells ?? [plainLine.replace(/[\t|]/g, ' ')]).filter(Boolean).join(' ').trim();
    if (headingRoles) {
      columnRoles = headingRoles;
    } else if (cells) {
      lines.push({ ...readRow(cells, cells.length >= columnRoles?.length - 1 ? columnRoles : null), text: lineText });
    } else {
      lines.push({ ...splitLabel(lineText), text: lineText });
    }
  }
  return lines;
}

/** Tells whether `line` holds only the price or quantity of the line above it. */
function isContinuation({ category, value }) {
  const { name, priceJpy, quantity } = readItemText(value.replace(PRICE_LABEL_PATTERN, ''), false);
  return !category && name === '' && (priceJpy !== null || quantity !== null);
}

/**
 * Returns the lines of `text` that may hold items, as `{ text, label, category, value }` with what `readRow` adds.
 * A label on a line of its own goes to the next line, and a price to the previous one.
 */
export function getListLines(text) {
  const listLines = [];
  let pendingLabel = null;
  for (const line of readLines(text).filter((candidate) => candidate.text !== '')) {
    const isLabelOnly = line.category && line.value === '' && !line.priceJpy;
    const previousLine = listLines.at(-1);
    if (isLabelOnly) {
      pendingLabel = line;
      continue;
    }
    const takesLabel = pendingLabel && (!line.category || line.isTentative) && pendingLabel.category !== IGNORED;
    if (takesLabel && (!line.category || line.category === pendingLabel.category) && !isSentence(line.value)) {
      listLines.push({ ...line, label: pendingLabel.label, category: pendingLabel.category, isTentative: true });
    } else if (previousLine && previousLine.category !== TOTAL && isContinuation(line)) {
      previousLine.continuation = `${previousLine.continuation ?? ''} ${line.value}`;
    } else {
      listLines.push(line);
    }
    pendingLabel = null;
  }
  return listLines.filter((line) => line.category !== IGNORED);
}
