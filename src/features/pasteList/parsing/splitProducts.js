import { guessCategory } from './guessCategory';
import { readItemText } from './itemText';
import { EXTRA } from './labelPatterns';
import { splitLabel } from './labels';
import { hasDigit } from '../../../../redux/search/normalizeText';

const UNSPLIT_SOURCE = '\\([^()]*\\)|\\[[^[\\]]*\\]|\\d,\\d{3}|m/b|/m\\.2';
const PUNCTUATION_SOURCE = '[、,;/&。]|\\+(?! )|(?<= )\\+|(?<=[a-z\\d)] ?)(?:[とに](?= ?[a-z])|・(?!・))';
const LABEL_START_SOURCE = '(?=【)| (?=\\S{2,12} ?:)';
const BOUNDARY_PATTERN = new RegExp(`(${UNSPLIT_SOURCE})|${PUNCTUATION_SOURCE}|${LABEL_START_SOURCE}`, 'gi');
const LEADING_CPU_PATTERN =
  /^((?:amd |intel )?(?:ryzen ?\d?|core ?(?:i\d|ultra ?\d)|[ri]\d)?[ -]?\d{3,5}(?:x3d|[a-z]{0,2})) (?=[^(、,/+:]*?(?:(?:[gr]tx|rx) ?\d{4}|\b[abhxz][3-8][1-9]0|グラボ|マザ))(?!ti|super|xt)(.+)/i;
const SPACED_PRODUCT_PATTERN =
  /(?<![、,/+:]|geforce|radeon|グラボ|gpu|メモリ) (?=(?:geforce |radeon )?(?:[gr]tx|rx) ?\d{4}|グラボ|マザ|メモリ|電源|ケース|クーラー|gpu |(?:ssd|hdd) ?\d)/gi;
const CHIP_PATTERN = /(?:[gr]tx|rx) ?(\d{3,4})/i;
const CAPACITY_PATTERN = /\d ?[gt]b/i;
const MAX_SEGMENT_COUNT = 16;

/** Returns the `{ separator, text }` pieces of `text` between the places where a product may start. */
function splitSegments(text) {
  const segments = [];
  let [separator, start] = ['', 0];
  for (const match of text.matchAll(BOUNDARY_PATTERN)) {
    const segmentText = text.slice(start, match.index);
    if (!match[1] && segmentText.trim() !== '' && segments.length < MAX_SEGMENT_COUNT) {
      segments.push({ separator, text: segmentText });
      [separator, start] = [match[0], match.index + match[0].length];
    }
  }
  return [...segments, { separator, text: text.slice(start) }];
}

function matchLine({ value, category }, matchProduct) {
  return matchProduct(readItemText(value, category).name, category);
}

function areTwoDrives(previous, segment) {
  return CAPACITY_PATTERN.test(previous.value) && CAPACITY_PATTERN.test(segment.value);
}

/** Under a label, a segment describes the product before it unless it is plainly a second one. */
function startsLabelledProduct(segment, previous, separator, matchProduct) {
  if (previous.category === 'gpu' && CHIP_PATTERN.test(previous.value) && CHIP_PATTERN.test(segment.value)) {
    return previous.value.match(CHIP_PATTERN)[1] !== segment.value.match(CHIP_PATTERN)[1];
  }
  const { part, namesMaker } = matchLine({ ...segment, category: previous.category }, matchProduct);
  if (previous.category === 'storage' && (namesMaker || /[;+、]/.test(separator)) && areTwoDrives(previous, segment)) {
    return true;
  }
  return part !== null && hasDigit(previous.value) && part !== matchLine(previous, matchProduct).part;
}

function startsUnlabelledProduct(segment, previous, matchProduct) {
  const match = matchLine(segment, matchProduct);
  const statedCategory = segment.category ?? guessCategory(segment.value);
  const isName = match.part !== null || (match.coverage === 1 && hasDigit(segment.value));
  const category = statedCategory ?? (isName ? match.category : null);
  const previousMatch = matchLine(previous, matchProduct);
  if (!category || (match.part && match.part === previousMatch.part)) {
    return false;
  }
  if (category === previousMatch.category) {
    const areTwoParts = !statedCategory && Boolean(match.part && previousMatch.part);
    return areTwoParts || (category === 'storage' && areTwoDrives(previous, segment));
  }
  // "DDR4" alone is what a motherboard takes.
  return category === 'memory'
    ? CAPACITY_PATTERN.test(segment.value) || match.part !== null
    : isName || hasDigit(segment.value) || Boolean(segment.category && segment.value);
}

/** Puts commas between the products of a line that starts with a CPU: "5700X B550M RTX4060 メモリ16GB". */
function separateSpacedProducts({ category, value }) {
  const [, cpuText, otherText] = ((category ?? 'cpu') === 'cpu' && value.match(LEADING_CPU_PATTERN)) || [];
  return otherText ? `${cpuText}、${otherText.replace(SPACED_PRODUCT_PATTERN, '、')}` : value;
}

function startsProduct(segment, previous, separator, matchProduct) {
  if (segment.category && !segment.isTentative) {
    return true;
  }
  if (separator === ' ' || previous.category === EXTRA) {
    return false;
  }
  // The titles of shops have clauses that start like labels: ", Fan Control".
  const hasOwnLabel = segment.category && hasDigit(segment.value);
  return previous.category && !previous.isTentative && !hasOwnLabel
    ? startsLabelledProduct(segment, previous, separator, matchProduct)
    : startsUnlabelledProduct(segment, previous, matchProduct);
}

/** Splits a line that `splitLabel` has read into one such line for each product that it names. */
export function splitProducts(line, matchProduct) {
  const [firstSegment, ...otherSegments] = splitSegments(separateSpacedProducts(line));
  const products = [{ ...line, value: firstSegment.text }];
  for (const { separator, text } of otherSegments) {
    const previous = products.at(-1);
    const segment = splitLabel(text);
    if (startsProduct(segment, previous, separator, matchProduct)) {
      const category = segment.category ?? (previous.isTentative ? null : previous.category);
      products.push({ ...segment, category, remark: line.remark });
    } else {
      previous.value += separator + text;
    }
  }
  return products;
}
