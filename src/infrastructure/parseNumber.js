const INTEGER_PATTERN = /^(\d+|\d{1,3}(,\d{3})+)$/;
const MAN_PATTERN = /^(\d+(?:\.\d{1,4})?)万$|^(\d+)万(\d,?\d{3})$/;

// A Japanese keyboard produces full-width digits, and 、 for the comma key.
function normalizeNumberText(text) {
  return text.normalize('NFKC').replace(/\s/g, '').replace(/、/g, ',');
}

/** Returns the non-negative integer that `text` spells, or null. */
export function parseInteger(text) {
  const normalizedText = normalizeNumberText(text);
  return INTEGER_PATTERN.test(normalizedText) ? Number(normalizedText.replace(/,/g, '')) : null;
}

/** Returns the amount in yen that `text` spells ("39,800", "¥39800", "39800円", "3.98万", "3万9800"), or null. */
export function parseYen(text) {
  const amountText = normalizeNumberText(text).replace(/^[¥\\]|(円|yen|jpy)$/gi, '');
  const manMatch = amountText.match(MAN_PATTERN);
  if (!manMatch) {
    return parseInteger(amountText);
  }
  const [, decimalMan, wholeMan, remainder = '0'] = manMatch;
  return Math.round(Number(decimalMan ?? wholeMan) * 10000) + parseInteger(remainder);
}
