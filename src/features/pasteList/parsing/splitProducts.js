import { guessCategory } from './guessCategory';
import { readItemText } from './itemText';
import { EXTRA } from './labelPatterns';
import { splitLabel } from './labels';
import { hasDigit } from '../../../../redux/search/normalizeText';

const UNSPLIT_SOURCE = '\\([^()]*\\)|\\[[^[\\]]*\\]|\\d,\\d{3}|m/b|/m\\.2';
const PUNCTUATION_SOURCE = '[、,;/&。]|\\+(?! )|(?<= )\\+|(?<=[a-z\\d)] ?)[とに](?= ?[a-z])';
const LABEL_START_SOURCE = '(?=【)| (?=\\S{2,12} ?:)';
const BOUNDARY_PATTERN = new RegExp(`(${UNSPLIT_SOURCE})|${PUNCTUATION_SOURCE}|${LABEL_START_SOURCE}`, 'gi');
// "5700X RTX4060"
const CPU_BEFORE_GPU_PATTERN = /(\d{4,5}(?:x3d|[a-z]{0,2})) (?=(?:geforce |radeon )?(?:[gr]tx|rx) ?\d{4})/i;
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
  const category = segment.category ?? guessCategory(segment.value);
  if (!category) {
    return matchLine(segment, matchProduct).part !== null;
  }
  const previousCategory =
    previous.category ?? guessCategory(previous.value) ?? matchLine(previous, matchProduct).category;
  if (category === previousCategory) {
    return category === 'storage' && areTwoDrives(previous, segment);
  }
  // "DDR4" alone is what a motherboard takes.
  return category === 'memory'
    ? CAPACITY_PATTERN.test(segment.value)
    : hasDigit(segment.value) || Boolean(segment.category && segment.value);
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
  const [firstSegment, ...otherSegments] = splitSegments(
    line.category ? line.value : line.value.replace(CPU_BEFORE_GPU_PATTERN, '$1、'),
  );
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
