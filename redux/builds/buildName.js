import { MAX_BUILD_NAME_LENGTH } from './limits';
import { countCodePoints, truncateText, validateName } from './userText';

/** @returns {null | 'empty' | 'tooLong'} */
export function validateBuildName(text) {
  return validateName(text, MAX_BUILD_NAME_LENGTH);
}

/** Returns `name` followed by `suffix`, with `name` truncated so that the result is within the length limit. */
export function fitBuildName(name, suffix = '') {
  return truncateText(name, MAX_BUILD_NAME_LENGTH - countCodePoints(suffix)) + suffix;
}

function findUnusedName(builds, firstNumber, createName) {
  const usedNames = new Set(builds.map((build) => build.name));
  let number = firstNumber;
  while (usedNames.has(createName(number))) {
    number += 1;
  }
  return createName(number);
}

/** Returns `baseName` with the first number above the count of `builds` that gives an unused name. */
export function createNumberedName(baseName, builds) {
  return findUnusedName(builds, builds.length + 1, (number) => fitBuildName(baseName, ` ${number}`));
}

/** Returns `name` and `suffix`, followed by a number from 2 up when one of `builds` has that name. */
export function createUniqueName(name, builds, suffix = '') {
  return findUnusedName(builds, 1, (number) => fitBuildName(name, number === 1 ? suffix : `${suffix} ${number}`));
}
