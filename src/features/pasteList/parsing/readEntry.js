import clamp from 'lodash/clamp';

import { deniesItem, isHeading, isSentence } from './chatter';
import { isOwnedText, readItemText } from './itemText';
import { EXTRA } from './labelPatterns';
import { MAX_OTHER_ITEM_QUANTITY } from '../../../../redux/builds/limits';

const ARROW_PATTERN = / ?(?:[→⇒➡]|[-=]{1,2}>) ?(?![^()]*\))/;
const SENTENCE_END_PATTERN = /(?<=[a-z\d]) ?[ぁ-ゖ][^a-z\d]*$/i;
// A model number, a capacity or a wattage
const FIGURE_PATTERN = /[a-z][ -]?\d|\d ?(?:[gt]b?|w)\b/i;
const DRIVE_KIND_PATTERN = /ssd|hdd/i;
const BARE_PRICE_PATTERN = /^(.+) ([1-9]\d{3,4}0)$/;
// A maker and a model number: "Pioneer BDR-211JBK"
const PRODUCT_NAME_PATTERN = /^[^\s:ぁ-ゖ]+ [^:ぁ-ゖ]{0,30}\b[a-z]+-?\d{2}[^:]{0,20}$/i;

/** Returns the `new` of "old → new". An arrow before a price or a remark replaces no product. */
function getNewestText({ value, category }, matchProduct) {
  const texts = value.split(ARROW_PATTERN);
  const name = texts.length > 1 && readItemText(texts.at(-1), category).name;
  const isProduct = name && (/[a-z\d]/i.test(name) || matchProduct(name, category).candidates.length > 0);
  return isProduct ? texts.at(-1) : texts.join(' → ');
}

/** Returns what `line` states of its item, in its text, its label, its columns or the line below. */
function readItem(line, matchProduct) {
  const text = getNewestText(line, matchProduct);
  const item = readItemText(text, line.category);
  const surroundings = readItemText(`${line.label.match(/\(.*/) ?? ''} ${line.continuation ?? ''}`);
  return {
    text,
    name: item.name,
    quantity: clamp(line.quantity ?? item.quantity ?? surroundings.quantity ?? 1, 1, MAX_OTHER_ITEM_QUANTITY),
    priceJpy: line.priceJpy ?? item.priceJpy ?? surroundings.priceJpy,
    isOwned: item.isOwned || isOwnedText(`${line.label} ${line.remark ?? ''}`),
  };
}

/** Returns the match of `name`. A number that ends it is its price, if the product is identified without it. */
function matchName(name, { category, isTentative, label }, matchProduct) {
  const [, pricelessName, priceText] = name.match(BARE_PRICE_PATTERN) ?? [];
  if (pricelessName && matchProduct(pricelessName, category).part) {
    return { ...matchProduct(pricelessName, category), name: pricelessName, barePriceJpy: Number(priceText) };
  }
  // WD Blue is a series of both SSDs and HDDs. A label of the wrong kind rules no drive out.
  const driveMatch =
    category === 'storage' && DRIVE_KIND_PATTERN.test(label) && matchProduct(`${name}, ${label}`, category);
  const match = driveMatch?.part ? driveMatch : matchProduct(name, category);
  const unlabelledMatch = !match.part && isTentative && matchProduct(`${label} ${name}`, null);
  return unlabelledMatch?.part ? { ...unlabelledMatch, name: `${label} ${name}` } : { ...match, name };
}

function isProse(line, { text, name }) {
  if (line.category && !line.isTentative) {
    return false;
  }
  // A price in the middle of a sentence cuts its name short.
  const isCutShort = /[ぁ-ゖ]$/.test(name);
  return line.isInSentence || isSentence(isCutShort ? text : name) || (!line.category && isHeading(name));
}

function isItem(line, item, match) {
  if (item.priceJpy === null && (deniesItem(item.name) || (item.name === '' && !item.isOwned))) {
    return false;
  }
  if (isProse(line, item)) {
    // "メモリは16GBです", and each product of a sentence that lists several
    const isListed = (line.category || line.isInSentence) && ![null, EXTRA].includes(match.category);
    return Boolean(match.part || (isListed && FIGURE_PATTERN.test(item.name)));
  }
  return Boolean(
    match.category || item.priceJpy !== null || line.isUnderHeadings || PRODUCT_NAME_PATTERN.test(item.name),
  );
}

/** "32GB×4" of a part number that is one module is four of them. */
function getKitCount({ part, statedSpecs }) {
  const isSameModule =
    part?.category === 'memory' && statedSpecs.moduleGb * part.specs.modules === part.specs.capacityGb;
  return isSameModule ? Math.ceil(statedSpecs.moduleCount / part.specs.modules) : 1;
}

/**
 * Returns the entry for a line with one product, or null if it is no item. An entry with `isMention` is a part that
 * a sentence or a heading names without a label or a price.
 */
export function readEntry(line, matchProduct) {
  const item = readItem(line, matchProduct);
  const match = matchName(item.name, line, matchProduct);
  const isInProse = isProse(line, item);
  const name = (isInProse ? match.name.replace(SENTENCE_END_PATTERN, '') : match.name) || line.label;
  if (name === '' || !isItem(line, item, match)) {
    return null;
  }

  const kitCount = getKitCount(match);
  const statedPriceJpy = item.priceJpy ?? match.barePriceJpy ?? null;
  const pricedUnitCount = kitCount * (line.priceRole === 'lineTotal' ? item.quantity : 1);
  return {
    text: line.text,
    name,
    category: match.category,
    part: match.part,
    candidates: match.candidates,
    quantity: Math.min(item.quantity * kitCount, MAX_OTHER_ITEM_QUANTITY),
    priceJpy: item.isOwned ? 0 : statedPriceJpy && Math.round(statedPriceJpy / pricedUnitCount),
    isMention: isInProse && !line.category && statedPriceJpy === null,
  };
}
