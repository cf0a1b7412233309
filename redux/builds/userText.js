// Lengths are counted in code points.

// Spaces, control and format characters, combining marks, and the letters and symbols that draw nothing.
const BLANK_PATTERN = /^[\s\p{Cc}\p{Cf}\p{M}\u115f\u1160\u2800\u3164\uffa0]*$/u;

export function countCodePoints(text) {
  return [...text].length;
}

export function truncateText(text, maxLength) {
  return [...text.trim()].slice(0, maxLength).join('').trimEnd();
}

/** @returns {null | 'empty' | 'tooLong'} */
export function validateName(text, maxLength) {
  if (BLANK_PATTERN.test(text)) {
    return 'empty';
  }
  return countCodePoints(text.trim()) > maxLength ? 'tooLong' : null;
}
