import { isSentence } from './chatter';
import { isOwnedText, readItemText } from './itemText';
import { EXTRA, IGNORED } from './labelPatterns';
import { findExtraWord } from './labels';
import { hasDigit } from '../../../../redux/search/normalizeText';

// Blogs and shops spread one item over several lines: its label, its maker, its name, its price and its quantity.

const SECTION_LABEL_PATTERN =
  /^(?:その他|周辺機器|アクセサリ|ソフト|os$|other|misc|custom|accessor|software|operating|network)/i;
const PRICE_LABEL_PATTERN = /^(?:購入|販売|税込)?(?:価格|金額|値段|price|cost)(?: ?\(税込\))?[ :]*/i;
const LEADING_MODEL_PATTERN = /^[^ぁ-ゖ]*[a-z][ -]?\d/i;

/** Returns the `{ priceJpy, quantity }` of a `line` that states nothing else, and otherwise null. */
export function readContinuation({ category, value }) {
  const item = category ? null : readItemText(value.replace(PRICE_LABEL_PATTERN, ''));
  return item?.name === '' && (item.priceJpy !== null || item.quantity !== null) ? item : null;
}

export function isLabelOnly({ category, value, priceJpy }) {
  return Boolean(category) && value === '' && !priceJpy;
}

/** Tells whether the label of `line` names an item by itself, as "グリス" does and "周辺機器" does not. */
export function isBareOtherItem({ category, label, isTentative }) {
  return category === EXTRA && isTentative && !SECTION_LABEL_PATTERN.test(label);
}

/** Tells whether `labelLine` labels the next `line`. "グリス" above a CPU or above Windows is an item of its own. */
function labelsLine(labelLine, line, matchProduct) {
  const isExplanation = isSentence(line.value) && !LEADING_MODEL_PATTERN.test(line.value) && !isOwnedText(line.value);
  if (!isLabelOnly(labelLine) || isLabelOnly(line) || labelLine.category === IGNORED || isExplanation) {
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

function isMakerLine({ category, isTentative, value }, matchProduct) {
  return (!category || isTentative) && !hasDigit(value) && matchProduct(value, category).isOnlyMaker;
}

/** Returns `line` with the label or the maker that `previousLine` holds for it, or null if they are unrelated. */
export function joinLines(previousLine, line, matchProduct) {
  const { label, category } = previousLine;
  if (labelsLine(previousLine, line, matchProduct)) {
    return { ...line, label, category, isTentative: true };
  }
  if (!line.category && !isSentence(line.value) && isMakerLine(previousLine, matchProduct)) {
    const [text, value] = [`${previousLine.text} ${line.text}`, `${previousLine.value} ${line.value}`];
    return { ...line, label, category, isTentative: true, text, value };
  }
  return null;
}
