import omit from 'lodash/omit';

import { isSentence } from './chatter';
import { isBareOtherItem, isLabelOnly, joinLines, readContinuation } from './joinLines';
import { IGNORED, TOTAL } from './labelPatterns';
import { findPrice } from './prices';
import { readEntry } from './readEntry';
import { splitProducts } from './splitProducts';
import { convertToUnitPrices } from './unitPrices';

// A shop's cart has this many lines of codes and stock between a name and its price.
const MAX_CONTINUATION_DISTANCE = 6;

const isItemLine = ({ category }) => category !== IGNORED && category !== TOTAL;

function readEntries(line, matchProduct) {
  if (line.sharedItem) {
    const { isOpen, ...item } = line.sharedItem;
    const { part, candidates } = matchProduct(item.name, item.category);
    return [{ ...item, part: isOpen ? null : part, candidates }];
  }
  if (!isItemLine(line) || (isLabelOnly(line) && !isBareOtherItem(line))) {
    return [];
  }
  const products = splitProducts(isLabelOnly(line) ? { ...line, value: line.label } : line, matchProduct);
  return products
    .filter(isItemLine)
    .map((product) =>
      products.length > 1
        ? { ...product, isInSentence: isSentence(line.value), text: `${product.label} ${product.value}`.trim() }
        : product,
    )
    .map((product) => readEntry(product, matchProduct))
    .filter(Boolean);
}

/** A product that prose mentions is an item only once, and only if the list has no other of its category. */
function dropMentions(entries) {
  const isRedundant = (mention, index) =>
    entries.some(
      (entry, otherIndex) =>
        entry.category === mention.category &&
        (!entry.isMention || (otherIndex < index && entry.part && entry.part === mention.part)),
    );
  return entries
    .filter((entry, index) => !entry.isMention || !isRedundant(entry, index))
    .map((entry) => omit(entry, 'isMention'));
}

/** Returns the index of the record that a price or a quantity on a line of its own belongs to. */
function findContinuedIndex(records, { priceJpy }) {
  const lastIndex = records.length - 1;
  const itemIndex = records.findLastIndex(({ entries }) => entries.length > 0);
  if (itemIndex === -1 || lastIndex - itemIndex > MAX_CONTINUATION_DISTANCE) {
    return lastIndex;
  }
  // A second price is that of the line above, which only this price shows to be an item.
  const isPriceOfLastLine = !isItemLine(records[lastIndex].line) || records[itemIndex].entries[0].priceJpy !== null;
  return priceJpy !== null && isPriceOfLastLine ? lastIndex : itemIndex;
}

/** Returns the `line` that the new line makes, and the `index` of the record that it replaces or appends. */
function mergeLine(records, line, matchProduct) {
  const previousLine = records.at(-1)?.line;
  if (!previousLine || previousLine.sharedItem || line.sharedItem) {
    return { index: records.length, line };
  }
  const joinedLine = joinLines(previousLine, line, matchProduct);
  if (joinedLine) {
    return { index: records.length - 1, line: joinedLine };
  }
  const continuation = readContinuation(line);
  if (!continuation) {
    return { index: records.length, line };
  }
  const index = findContinuedIndex(records, continuation);
  const itemLine = records[index].line;
  return { index, line: { ...itemLine, continuation: `${itemLine.continuation ?? ''} ${line.value}` } };
}

/** Returns `addLine(line)`, to be called with each line of a list in order, and `getEntries()` for the result. */
export function createListReader(matchProduct) {
  // Each is a `{ line, entries }`.
  const records = [];

  function addLine(newLine) {
    const { index, line } = mergeLine(records, newLine, matchProduct);
    records[index] = { line, entries: readEntries(line, matchProduct) };
  }

  function getEntries() {
    const totalsJpy = records
      .filter(({ line }) => line.category === TOTAL)
      .map(({ line }) => line.priceJpy ?? findPrice(line.value).priceJpy);
    return convertToUnitPrices(dropMentions(records.flatMap(({ entries }) => entries)), totalsJpy);
  }

  return { addLine, getEntries };
}
