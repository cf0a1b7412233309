import { MAX_BUILD_NAME_LENGTH } from './limits';

/** @returns {null | 'empty' | 'tooLong'} */
export function validateBuildName(text) {
  const codePointCount = [...text.trim()].length;
  if (codePointCount === 0) {
    return 'empty';
  }
  return codePointCount > MAX_BUILD_NAME_LENGTH ? 'tooLong' : null;
}

/** Returns `name` followed by `suffix`, with `name` truncated so that the result is within the length limit. */
export function fitBuildName(name, suffix = '') {
  const maxLength = MAX_BUILD_NAME_LENGTH - [...suffix].length;
  return [...name.trim()].slice(0, maxLength).join('').trimEnd() + suffix;
}

/** Returns `baseName` with the first number above the count of `builds` that gives an unused name. */
export function createNumberedName(baseName, builds) {
  const usedNames = new Set(builds.map((build) => build.name));
  let number = builds.length + 1;
  while (usedNames.has(fitBuildName(baseName, ` ${number}`))) {
    number += 1;
  }
  return fitBuildName(baseName, ` ${number}`);
}
