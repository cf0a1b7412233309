import { getListLines } from './listLines';
import { createListReader } from './listReader';
import { createProductMatcher } from './matchProduct';
import { splitLines } from './plainLines';
import { readShareText } from './shareText';

function getLines(text) {
  const sharedItems = readShareText(splitLines(text).map((line) => line.trim())) ?? [text];
  return sharedItems.flatMap((item) => (typeof item === 'string' ? getListLines(item) : { sharedItem: item }));
}

/**
 * Returns the items of the pasted `text` in its order, as `{ text, name, category, part, candidates, quantity,
 * priceJpy }`. `category` is a part category, 'extra' or null. `part` is null unless the line identifies it, and
 * `candidates` are the three closest parts. `priceJpy` is per unit, 0 when owned, or null. A line of a share text also
 * has `ownedQuantity`, which is 0 unless only some of its units are owned.
 */
export function parsePartList(searchIndex, text) {
  const { addLine, getEntries } = createListReader(createProductMatcher(searchIndex));
  getLines(text).forEach(addLine);
  return getEntries();
}

/** Resolves to `parsePartList(searchIndex, text)`, and yields to the event loop between frames. */
export async function parsePartListInTimeSlices(searchIndex, text, scheduler) {
  const { addLine, getEntries } = createListReader(createProductMatcher(searchIndex));
  await scheduler.mapInTimeSlices(getLines(text), addLine);
  return getEntries();
}
