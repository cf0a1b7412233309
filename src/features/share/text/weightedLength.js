import toArray from 'lodash/toArray';

export const MAX_POST_LENGTH = 280;

// X counts every code point outside these ranges twice. That includes © and ®, which are also emoji.
const DOUBLE_WEIGHT_PATTERN = /[^\0-\u00a8\u00aa-\u00ad\u00af-\u10ff\u2000-\u200d\u2010-\u201f\u2032-\u2037]/gu;

// X counts a domain name as a link of fixed length. Every domain has a dot followed by two letters.
const POSSIBLE_DOMAIN_PATTERN = /\.[a-z\u0080-\uffff]{2}/gi;
const LINK_LENGTH = 23;
const MIN_DOMAIN_LENGTH = 'a.co'.length;

const ELLIPSIS = '…';

/**
 * Returns an upper bound of the length that X counts for `text`.
 * It is exact unless the text has an emoji sequence or something that may be a domain name.
 */
export function getWeightedLength(text) {
  const normalizedText = text.normalize('NFC');
  const characterLength = normalizedText.replace(DOUBLE_WEIGHT_PATTERN, '..').length;
  const possibleDomainCount = normalizedText.match(POSSIBLE_DOMAIN_PATTERN)?.length ?? 0;
  return characterLength + possibleDomainCount * (LINK_LENGTH - MIN_DOMAIN_LENGTH);
}

/** Returns `text`, or its longest prefix that fits in `maxLength` together with an ellipsis. */
export function truncateToWeightedLength(text, maxLength) {
  if (getWeightedLength(text) <= maxLength) {
    return text;
  }
  // toArray keeps an emoji sequence in one element.
  const characters = toArray(text);
  const getPrefix = (characterCount) => characters.slice(0, characterCount).join('') + ELLIPSIS;

  let [fittingCount, exceedingCount] = [0, characters.length];
  while (exceedingCount - fittingCount > 1) {
    const middleCount = Math.floor((fittingCount + exceedingCount) / 2);
    if (getWeightedLength(getPrefix(middleCount)) <= maxLength) {
      fittingCount = middleCount;
    } else {
      exceedingCount = middleCount;
    }
  }
  return getPrefix(fittingCount);
}
