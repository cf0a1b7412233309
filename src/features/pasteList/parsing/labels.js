import { EXTRA, LABEL_PATTERNS } from './labelPatterns';
import { CATEGORIES } from '../../../../redux/catalog/categories';
import { isModelNumber } from '../../../../redux/search/products/productWords';

// What ends a label that has no colon or brackets: "SSD2 ...", "CPUは...", "メモリ(...)", "メモリ16GB".
const LABEL_END_SOURCE = /$|は、?|[ .…・=→⇒/,;-]+|(?=[(¥]|\d+ ?[gt]b)|(?<=[^ -~])(?=[a-z\d])/.source;

const LABELS = Object.entries(LABEL_PATTERNS).map(([category, patterns]) => {
  const source = patterns.map((pattern) => pattern.source).join('|');
  return {
    category,
    pattern: new RegExp(source, 'i'),
    // "グラフィックボード・ビデオカード" is one label.
    leadingPattern: new RegExp(`^((?:${source})(?:・(?:${source}))?(?:\\d(?= ))?)(?:${LABEL_END_SOURCE})`, 'i'),
    trailingPattern: new RegExp(`(?:${source})$`, 'i'),
  };
});

const BULLET_PATTERN =
  /^(?:[\s#>*+・•●○◯◎■□◆◇▼▽▶▷►※→\u2600-\u27bf–—-]|\.(?=-)|(?:\d\d?\.){1,3} |\d\d?[.、)](?![\dx])|\(\d\d?\)|\[[ x]\]|[\ud83c-\ud83e][\udc00-\udfff])+/;
const DELIMITED_LABEL_PATTERN = /^(?:[【[<《〈〔「『(]([^】\]>》〉〕」』)]{1,30})[】\]>》〉〕」』)] ?:?|([^:]{1,40}):)/;
// A label on a line of its own may be qualified: "データ用SSD", "CPUグリス".
const LABEL_ONLY_PATTERN = /^[^\d ]{1,12}$/;

/** Returns the category that `labelText` names, or null. A text with a model number is no label. */
export function getLabelCategory(labelText) {
  const text = labelText.replace(/\(.*\)/, '') || labelText;
  return isModelNumber(text) ? null : (LABELS.find(({ pattern }) => pattern.test(text))?.category ?? null);
}

/** "CPU + Motherboard" labels a bundle, whose products are told apart by their names. */
function namesSeveralCategories(labelText) {
  const categories = labelText.split(/[+&・]|と/).map(getLabelCategory);
  return new Set(categories.filter((category) => CATEGORIES.includes(category))).size > 1;
}

/** Returns the word of `text` that names a kind of other item, or undefined. */
export function findExtraWord(text) {
  return text.match(LABELS.find(({ category }) => category === EXTRA).pattern)?.[0];
}

export function stripBullet(text) {
  return text.replace(BULLET_PATTERN, '').trim();
}

/**
 * Splits the label off `line`. Returns `{ label, category, value }`, with a null `category` if there is none. A label
 * that only a space delimits may also begin a product's name ("Power Zone 2"), and has `isTentative`.
 */
export function splitLabel(line) {
  const text = stripBullet(line);
  const delimitedMatch = text.match(DELIMITED_LABEL_PATTERN);
  const delimitedLabel = delimitedMatch && (delimitedMatch[1] ?? delimitedMatch[2]).trim();
  const delimitedCategory = delimitedLabel && getLabelCategory(delimitedLabel);
  if (delimitedCategory && namesSeveralCategories(delimitedLabel)) {
    return { label: '', category: null, value: text.slice(delimitedMatch[0].length).trim() };
  }
  if (delimitedCategory) {
    return { label: delimitedLabel, category: delimitedCategory, value: text.slice(delimitedMatch[0].length).trim() };
  }
  for (const { category, leadingPattern } of LABELS) {
    const match = text.match(leadingPattern);
    if (match) {
      const value = text.slice(match[0].length).trim();
      // "Windows 11" and "ケースファン 120mm" are whole names.
      const isPartOfName = category === EXTRA && value !== '';
      return { label: match[1], category, value: isPartOfName ? text : value, isTentative: true };
    }
  }
  const category =
    LABEL_ONLY_PATTERN.test(text) && LABELS.find(({ trailingPattern }) => trailingPattern.test(text))?.category;
  return category ? { label: text, category, value: '' } : { label: '', category: null, value: text };
}
