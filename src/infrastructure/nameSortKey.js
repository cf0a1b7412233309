const DIGIT_COUNT = 10;

/** Returns a key that sorts names regardless of case and width, and numbers by value: "Build 2" before "Build 10". */
export function getNameSortKey(name) {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\d+/g, (digits) => digits.padStart(DIGIT_COUNT, '0'));
}
