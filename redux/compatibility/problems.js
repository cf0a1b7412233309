import { findConflict, FITS } from './advisories/fits';
import { createWarn, getCheckProblems, isFail } from './checks/checkResult';
import { CHECKS } from './checks/checks';

function convertConflictToWarn({ code, slots, messageParams }) {
  return createWarn(code, slots, messageParams);
}

function compareFailsFirst(a, b) {
  return Number(isFail(b)) - Number(isFail(a));
}

/** Returns every fail and warn of `checkResults`, and each of `conflicts` as a warn. Fails come first. */
export function collectProblems(checkResults, conflicts) {
  const problems = [].concat(...checkResults.map(getCheckProblems), conflicts.map(convertConflictToWarn));
  return problems.sort(compareFailsFirst);
}

/** Returns a function that finds the problems of a build's parts with only the rules that read `slot`. */
export function createProblemFinder(slot) {
  const checks = Object.values(CHECKS).filter(({ inputSlots }) => inputSlots.includes(slot));
  const fits = FITS.filter(({ slots }) => slots.includes(slot));

  return function findProblems(parts) {
    return collectProblems(
      checks.map(({ runCheck }) => runCheck(parts)),
      fits.map((fit) => findConflict(fit, parts)).filter(Boolean),
    );
  };
}
