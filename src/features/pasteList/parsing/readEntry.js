import clamp from 'lodash/clamp';

import { deniesItem, isHeading, isQuestion, isSentence } from './chatter';
import { isOwnedText, readItemText } from './itemText';
import { EXTRA } from './labelPatterns';
import { MAX_OTHER_ITEM_QUANTITY } from '../../../../redux/builds/limits';
import { hasDigit } from '../../../../redux/search/normalizeText';

const ARROW_PATTERN = / ?(?:[→⇒➡]|[-=]{1,2}>|(?<=[a-zA-Z\d] ?)から(?=.*(?:変更|換装|交換|替え|換え))) ?(?![^()]*\))/;
const SENTENCE_END_PATTERN = /(?<=[a-z\d]) ?[ぁ-ゖ][^a-z\d]*$/i;
// A model number, a capacity or a wattage
const FIGURE_PATTERN = /[a-z][ -]?\d|\d ?(?:[gt]b?|w)\b/i;
const CAPACITY_PATTERN = /\b\d+ ?[gt]b\b(?: ?[x×*] ?\d| ?\d枚)?/i;
const NAME_CHARACTER_PATTERN = /[a-z\d]|[ァ-ヶ]|^[一-鿿]{2}/i;
const PROPER_NAME_PATTERN = /^[A-Z][A-Za-z]{3}/;
const ADDITION_PATTERN = /追加|増設|\badd/i;
const DRIVE_KIND_PATTERN = /ssd|hdd/i;
// Four digits are more often a model number or a speed, unless they end like a price.
const BARE_PRICE_PATTERN = /^(.+)[ ,;]([1-9]\d{3,4}0|[1-9][49]80)$/;
// A maker and a model number: "Pioneer BDR-211JBK"
const PRODUCT_NAME_PATTERN = /^[^\s:ぁ-ゖ]+ [^:ぁ-ゖ]{0,30}\b[a-z]+-?\d{2}[^:]{0,20}$/i;

/** Returns the `new` of "old → new". An arrow before a price or a remark replaces no product. */
function getNewestText({ value, category }, matchProduct) {
  const texts = value.split(ARROW_PATTERN);
  const name = texts.length > 1 && readItemText(texts.at(-1), category).name;
  const isProduct =
    name && (hasDigit(name) || PROPER_NAME_PATTERN.test(name) || matchProduct(name, category).candidates.length > 0);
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
    priceRole: line.priceRole ?? item.priceRole ?? surroundings.priceRole,
    isOwned: item.isOwned || isOwnedText(`${line.label} ${line.remark ?? ''}`, line.category),
  };
}

/** Returns other readings of `name` with what the rest of its line says. */
function getLongerNames(name, { category, isTentative, label, remark = '' }) {
  const capacity = remark.match(CAPACITY_PATTERN)?.[0];
  return [
    // Another column may have the capacity.
    capacity && { name: `${name} ${capacity}`, category },
    // The label may be a word of the name: "Power Zone 2".
    isTentative && { name: name.startsWith(label) ? name : `${label} ${name}`, category: null },
  ].filter(Boolean);
}

/** Returns the match of `name`. A number that ends it is its price, if the product is identified without it. */
function matchName(name, line, matchProduct) {
  const { category, label } = line;
  const [, pricelessName, priceText] = name.match(BARE_PRICE_PATTERN) ?? [];
  if (pricelessName && matchProduct(pricelessName, category).part) {
    return { ...matchProduct(pricelessName, category), name: pricelessName, barePriceJpy: Number(priceText) };
  }
  // WD Blue is a series of both SSDs and HDDs. A label of the wrong kind rules no drive out.
  const driveMatch =
    category === 'storage' && DRIVE_KIND_PATTERN.test(label) && matchProduct(`${name}, ${label}`, category);
  if (driveMatch?.part) {
    return { ...driveMatch, name };
  }
  const readings = [{ name, category }, ...getLongerNames(name, line)];
  const reading = readings.find((candidate) => matchProduct(candidate.name, candidate.category).part) ?? readings[0];
  return { ...matchProduct(reading.name, reading.category), name: reading.name };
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
    return Boolean(
      match.part || (isListed && (FIGURE_PATTERN.test(item.name) || (item.isOwned && !isQuestion(line.text)))),
    );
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

function getEntryName(line, item, match) {
  const name = isProse(line, item) ? match.name.replace(SENTENCE_END_PATTERN, '') : match.name;
  // "ケース: 今のものを流用" names no product.
  const isNameless = name === '' || (item.isOwned && line.label !== '' && !NAME_CHARACTER_PATTERN.test(name));
  return isNameless ? line.label : name;
}

/** Tells whether prose only talks about the product: a question, or a sentence without a label. */
function isMention(line, item, match) {
  // A build may have several drives, so one that is labelled, priced or added is no remark on another.
  const isFurtherDrive =
    match.part?.category === 'storage' && (line.category || item.priceJpy !== null || ADDITION_PATTERN.test(line.text));
  return isProse(line, item) && !isFurtherDrive && (!line.category || isQuestion(line.text));
}

/** Returns the entry for a line with one product, with `priceRole` and `isMention`, or null if it is no item. */
export function readEntry(line, matchProduct) {
  const item = readItem(line, matchProduct);
  const match = matchName(item.name, line, matchProduct);
  const name = getEntryName(line, item, match);
  if (name === '' || !isItem(line, item, match)) {
    return null;
  }

  const kitCount = getKitCount(match);
  return {
    text: line.text,
    name,
    category: match.category,
    part: match.part,
    candidates: match.candidates,
    quantity: Math.min(item.quantity * kitCount, MAX_OTHER_ITEM_QUANTITY),
    priceJpy: item.isOwned ? 0 : (item.priceJpy ?? match.barePriceJpy ?? null),
    priceRole: kitCount > 1 && item.quantity === 1 ? 'lineTotal' : item.priceRole,
    isMention: isMention(line, item, match),
  };
}
