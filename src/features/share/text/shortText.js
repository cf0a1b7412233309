import sortBy from 'lodash/sortBy';

import { getLabelPrefix, getOwnedSuffix, getQuantitySuffix } from './lineTexts';
import { getStatusLine, getTotalLine } from './summaryLines';
import { getWeightedLength, MAX_POST_LENGTH, truncateToWeightedLength } from './weightedLength';
import { getLineName } from '../../../../redux/builds/lineIdentity';

const HASHTAG = '#自作PC';
const SLOTS_BY_PRIORITY = ['cpu', 'gpu', 'memory', 'motherboard', 'storage', 'case', 'psu', 'cooler'];
const LINE_BREAK_LENGTH = 1;

// Reserved for the first two parts and the count of the omitted ones.
// Only a name full of domain names is long enough to be truncated for it.
const MIN_LIST_LENGTH = 64;

function getListLength(textLines) {
  return getWeightedLength(textLines.join('\n')) + LINE_BREAK_LENGTH;
}

function getItemLine(t, line, maxLength) {
  const prefix = getLabelPrefix(t, line);
  const suffix = getQuantitySuffix(line) + getOwnedSuffix(t, line);
  return prefix + truncateToWeightedLength(getLineName(line), maxLength - getWeightedLength(prefix + suffix)) + suffix;
}

/** Returns as many of `lines` as fit in `maxLength`, and the count of the others. No line takes more than half. */
function getListLines(t, lines, maxLength) {
  const getOmittedLine = (count) => t('share.text.omitted', { count });
  const maxLineLength = Math.floor((maxLength - getListLength([getOmittedLine(lines.length)])) / 2) - LINE_BREAK_LENGTH;
  const itemLines = lines.map((line) => getItemLine(t, line, maxLineLength));

  let listLines = itemLines;
  for (let omittedCount = 1; getListLength(listLines) > maxLength && omittedCount <= lines.length; omittedCount += 1) {
    listLines = [...itemLines.slice(0, -omittedCount), getOmittedLine(omittedCount)];
  }
  return listLines;
}

/** Returns the build's name, main parts, total, verdict and hashtag within the length of one post on X. */
export function createShortText(t, build) {
  const { name, items, otherItems, evaluation } = build;
  const lines = [...sortBy(items, ({ slot }) => SLOTS_BY_PRIORITY.indexOf(slot)), ...otherItems];
  const footer = [getTotalLine(t, build), getStatusLine(t, evaluation), HASHTAG].join('\n');
  const availableLength = MAX_POST_LENGTH - getWeightedLength(footer) - LINE_BREAK_LENGTH;
  const title = truncateToWeightedLength(name, availableLength - MIN_LIST_LENGTH);
  return [title, ...getListLines(t, lines, availableLength - getWeightedLength(title)), footer].join('\n');
}
