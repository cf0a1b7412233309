import omit from 'lodash/omit';
import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';

import { isSentence } from './chatter';
import { IGNORED, TOTAL } from './labelPatterns';
import { getListLines } from './listLines';
import { createProductMatcher } from './matchProduct';
import { splitLines } from './plainLines';
import { findPrice } from './prices';
import { readEntry } from './readEntry';
import { readShareText } from './shareText';
import { splitProducts } from './splitProducts';

function readLineEntries(line, matchProduct) {
  const products = splitProducts(line, matchProduct).filter(
    ({ category }) => category !== IGNORED && category !== TOTAL,
  );
  return products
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

/** Prices are per unit, unless they add up to a stated total without their quantities. */
function convertLineTotals(entries, totalLines) {
  const sumJpy = sumBy(entries, (entry) => entry.priceJpy ?? 0);
  if (!totalLines.some((line) => (line.priceJpy ?? findPrice(line.value).priceJpy) === sumJpy)) {
    return entries;
  }
  return entries.map((entry) => ({
    ...entry,
    priceJpy: entry.priceJpy && Math.round(entry.priceJpy / entry.quantity),
  }));
}

function parseFreeText(text, matchProduct) {
  const [totalLines, itemLines] = partition(getListLines(text, matchProduct), (line) => line.category === TOTAL);
  const entries = itemLines.flatMap((line) => readLineEntries(line, matchProduct));
  const hasPriceHeading = itemLines.some(({ priceRole }) => priceRole === 'unitPrice' || priceRole === 'lineTotal');
  return convertLineTotals(dropMentions(entries), hasPriceHeading ? [] : totalLines);
}

function createSharedEntry({ isOpen, ...item }, matchProduct) {
  const { part, candidates } = matchProduct(item.name, item.category);
  return { ...item, part: isOpen ? null : part, candidates };
}

/**
 * Returns the items of the pasted `text` in its order, as `{ text, name, category, part, candidates, quantity,
 * priceJpy }`. `category` is a part category, 'extra' or null. `part` is null unless the line identifies it, and
 * `candidates` are the three closest parts. `priceJpy` is per unit, 0 when owned, or null.
 */
export function parsePartList(searchIndex, text) {
  const matchProduct = createProductMatcher(searchIndex);
  const sharedItems = readShareText(splitLines(text).map((line) => line.trim()));
  if (!sharedItems) {
    return parseFreeText(text, matchProduct);
  }
  return sharedItems.flatMap((item) =>
    typeof item === 'string' ? parseFreeText(item, matchProduct) : createSharedEntry(item, matchProduct),
  );
}
