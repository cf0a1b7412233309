import { getItemPriceJpy } from './itemPrice';

// A line is a resolved item or a resolved other item.

export function getLineName(line) {
  return line.part ? line.part.name : line.name;
}

/** Unique within a build, and unchanged by an edit of the line's price, quantity, marks or note. */
export function getLineAddress(line) {
  return line.part ? `${line.slot}/${line.position}` : `other/${line.id}`;
}

// The id of a custom part or an other item says nothing about its contents: it survives an edit in a duplicate.
function getProductIdentity({ part, isCustom, name, uncheckedCategory }) {
  if (!part) {
    return [uncheckedCategory, name];
  }
  return isCustom ? [part.category, part.name, part.specs] : part.id;
}

/** Equal for lines of the same product and quantity, in any build. */
export function getProductKey(line) {
  return JSON.stringify([getProductIdentity(line), line.quantity]);
}

/** Equal for lines of the same product, quantity and price, in any build. */
export function getLineKey(line) {
  return `${getProductKey(line)} ${getItemPriceJpy(line)}`;
}
