import sortBy from 'lodash/sortBy';

import { getQuantitySuffix, getSlotPrefix, getStatusLine, getTotalLine } from './sharedLines';
import { getWeightedLength, MAX_POST_LENGTH, truncateToWeightedLength } from './weightedLength';
import { isOwned } from '../../../../redux/builds/itemPrice';

const HASHTAG = '#自作PC';
const SLOTS_BY_PRIORITY = ['cpu', 'gpu', 'memory', 'motherboard', 'storage', 'case', 'psu', 'cooler'];
const LINE_BREAK_LENGTH = 1;

// Reserved for the first two parts. Only a name full of domain names is long enough to be truncated for it.
const MIN_PARTS_LENGTH = 84;

function getItemLine(t, item, maxLength) {
  const prefix = getSlotPrefix(t, item);
  const suffix = getQuantitySuffix(item) + (isOwned(item) ? t('share.text.ownedSuffix') : '');
  return prefix + truncateToWeightedLength(item.part.name, maxLength - getWeightedLength(prefix + suffix)) + suffix;
}

/** Returns the lines of as many items as fit in `maxLength`. No line takes more than half of it. */
function getItemLines(t, items, maxLength) {
  const maxLineLength = Math.floor(maxLength / 2) - LINE_BREAK_LENGTH;
  const lines = [];
  let remainingLength = maxLength;
  for (const item of sortBy(items, ({ slot }) => SLOTS_BY_PRIORITY.indexOf(slot))) {
    const line = getItemLine(t, item, maxLineLength);
    remainingLength -= getWeightedLength(line) + LINE_BREAK_LENGTH;
    if (remainingLength < 0) {
      break;
    }
    lines.push(line);
  }
  return lines;
}

/** Returns the build's name, main parts, total, status and hashtag within the length of one post on X. */
export function createShortText(t, { name, items, evaluation }) {
  const footer = [getTotalLine(t, items, evaluation), getStatusLine(t, evaluation), HASHTAG].join('\n');
  const availableLength = MAX_POST_LENGTH - getWeightedLength(footer) - LINE_BREAK_LENGTH;
  const title = truncateToWeightedLength(name, availableLength - MIN_PARTS_LENGTH);
  return [title, ...getItemLines(t, items, availableLength - getWeightedLength(title)), footer].join('\n');
}
