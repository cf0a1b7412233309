import { splitLabel } from './labels';
import { getPlainLines } from './plainLines';
import { findCsvSeparator, isRuleLine, readColumnRoles, readQuoteRow, readRow, splitCells } from './tableRows';

/** Returns the lines of `text` that have content, as `{ text, label, category, value }` with what `readRow` adds. */
export function getListLines(text) {
  const plainLines = getPlainLines(text).filter((line) => line.trim() !== '' && !isRuleLine(line));
  const csvSeparator = findCsvSeparator(plainLines);
  const lines = [];
  let columnRoles = null;
  for (const plainLine of plainLines) {
    const cells = splitCells(plainLine, csvSeparator);
    const headingRoles = cells && readColumnRoles(cells);
    const lineText = (cells ? cells.filter(Boolean).join(' ') : plainLine.replace(/[\t|]/g, ' ')).trim();
    if (headingRoles) {
      columnRoles = headingRoles;
    } else if (cells) {
      // A row with far fewer cells belongs to another table.
      const isUnderHeadings = columnRoles !== null && cells.length >= columnRoles.length - 1;
      lines.push({ ...readRow(cells, isUnderHeadings ? columnRoles : null), text: lineText });
    } else {
      lines.push({ ...(readQuoteRow(lineText) ?? splitLabel(lineText)), text: lineText });
    }
  }
  return lines;
}
