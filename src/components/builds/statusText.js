import { getMissingPartsText } from '../compatibility/findingTexts';

const COUNTED_RESULTS = { error: 'fail', warning: 'warn' };

/** Returns the status in words: "OK", "2 errors", "OK · needs a graphics card". */
export function getStatusText(t, evaluation) {
  const { status, problems } = evaluation;
  if (status in COUNTED_RESULTS) {
    const count = problems.filter((problem) => problem.result === COUNTED_RESULTS[status]).length;
    return t(`common.statusCounts.${status}`, { count });
  }
  return [t(`common.statuses.${status}`), getMissingPartsText(t, evaluation)].filter(Boolean).join(' · ');
}
