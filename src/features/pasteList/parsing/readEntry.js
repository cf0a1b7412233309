import clamp from 'lodash/clamp';

import { deniesItem, isHeading, isSentence } from './chatter';
import { guessCategory } from './guessCategory';
import { isOwnedText, readItemText } from './itemText';
import { EXTRA } from './labels';
import { getNewestText } from './splitProducts';
import { MAX_OTHER_ITEM_QUANTITY } from '../../../../redux/builds/limits';

// A maker and a model number: "Pioneer BDR-211JBK"
const PRODUCT_NAME_PATTERN = /^[^\s:ぁ-ゖ]+ [^:ぁ-ゖ]{0,30}\b[a-z]+-?\d{2}[^:]{0,20}$/i;
const BARE_PRICE_PATTERN = /^(.+) ([1-9]\d{3,4}0)$/;

/** Returns the match of `name`. A number that ends it is its price, if the product is identified without it. */
function matchName(name, { category, isTentative, label }, matchProduct) {
  const [, pricelessName, priceText] = name.match(BARE_PRICE_PATTERN) ?? [];
  if (pricelessName && matchProduct(pricelessName, category).part) {
    return { ...matchProduct(pricelessName, category), name: pricelessName, barePriceJpy: Number(priceText) };
  }
  const match = matchProduct(name, category);
  const unlabelledMatch = !match.part && isTentative && matchProduct(`${label} ${name}`, null);
  return { ...(unlabelledMatch?.part ? unlabelledMatch : match), name };
}

/** "32GB×4" of a part number that is one module is four of them. */
function getKitCount({ part, statedSpecs }) {
  const isSameModule =
    part?.category === 'memory' && statedSpecs.moduleGb * part.specs.modules === part.specs.capacityGb;
  return isSameModule ? Math.ceil(statedSpecs.moduleCount / part.specs.modules) : 1;
}

/**
 * Returns the entry for a line with one product, or null if it is no item. An entry with `isMention` is a part that
 * a sentence or a heading names.
 */
export function readEntry(line, matchProduct) {
  const value = getNewestText(line.value, line.category, matchProduct);
  const item = readItemText(value, (line.category ?? guessCategory(value)) === 'memory');
  const continuation = readItemText(`${line.label.match(/\(.*/) ?? ''} ${line.continuation ?? ''}`, false);
  const isOwned = item.isOwned || isOwnedText(`${line.label} ${line.remark ?? ''}`);
  const statedPriceJpy = line.priceJpy ?? item.priceJpy ?? continuation.priceJpy;
  if (statedPriceJpy === null && (deniesItem(item.name) || (item.name === '' && !isOwned))) {
    return null;
  }

  const match = matchName(item.name, line, matchProduct);
  const isLabelled = Boolean(line.category) && !line.isTentative;
  const isProse =
    !isLabelled &&
    (line.isInSentence ||
      isSentence(/[ぁ-ゖ]$/.test(item.name) ? value : item.name) ||
      (!line.category && isHeading(item.name)));
  const namesLabelledKind =
    line.category !== EXTRA &&
    line.category !== null &&
    guessCategory(item.name) === line.category &&
    /\d/.test(item.name);
  const name = match.name || line.label;
  if (
    name === '' ||
    !(isProse
      ? match.part || namesLabelledKind
      : match.category || statedPriceJpy !== null || line.isRow || PRODUCT_NAME_PATTERN.test(name))
  ) {
    return null;
  }

  const quantity = clamp(line.quantity ?? item.quantity ?? continuation.quantity ?? 1, 1, MAX_OTHER_ITEM_QUANTITY);
  const kitCount = getKitCount(match);
  const priceJpy = statedPriceJpy ?? match.barePriceJpy ?? null;
  return {
    text: line.text,
    name,
    category: match.category,
    part: match.part,
    candidates: match.candidates,
    quantity: Math.min(quantity * kitCount, MAX_OTHER_ITEM_QUANTITY),
    priceJpy: isOwned ? 0 : priceJpy && Math.round(priceJpy / kitCount / (line.isLineTotal ? quantity : 1)),
    isMention: isProse,
  };
}
