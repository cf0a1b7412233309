// A finding is { code, result, slots, messageParams }. A problem is a finding whose result is 'fail' or 'warn';
// its `slots` hold the parts that do not go together, starting with the one that is usually changed.

export function isFail(finding) {
  return finding.result === 'fail';
}

export function createProblemResult(problems) {
  return { result: problems.some(isFail) ? 'fail' : 'warn', findings: problems };
}

export function createPassResult(code, messageParams) {
  return { result: 'pass', findings: [{ code, result: 'pass', slots: [], messageParams }] };
}

export function createNotCheckedResult(code, messageParams = {}) {
  return { result: 'notChecked', findings: [{ code, result: 'notChecked', slots: [], messageParams }] };
}

/** Returns a result that names each key of `requiredParts` whose value is absent. */
export function createPartsMissingResult(requiredParts) {
  const missingParts = Object.keys(requiredParts).filter((name) => !requiredParts[name]);
  return createNotCheckedResult('partsMissing', { missingParts });
}

export function getCheckProblems({ result, findings }) {
  return result === 'fail' || result === 'warn' ? findings : [];
}
