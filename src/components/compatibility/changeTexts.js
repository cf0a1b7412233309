import { getAdvisoryBadgeText, getBadgeText, getSkippedFitBadgeText } from './findingTexts';
import { ADVISORY_APPEARANCE, RESULT_APPEARANCE } from './resultAppearance';

/**
 * Returns `{ text, icon, color }` for each finding of a change, most severe first. Beside a problem, notes are left
 * out, since they would only bury it.
 */
export function getChangeBadges(t, { slot, problems, advisories, skippedFits }) {
  const createAdvisoryBadges = (severity) =>
    advisories
      .filter((advisory) => advisory.severity === severity)
      .map((advisory) => ({ text: getAdvisoryBadgeText(t, advisory), ...ADVISORY_APPEARANCE[severity] }));

  return [
    ...problems.map((problem) => ({ text: getBadgeText(t, problem, slot), ...RESULT_APPEARANCE[problem.result] })),
    ...createAdvisoryBadges('missing'),
    ...skippedFits.map((skippedFit) => ({
      text: getSkippedFitBadgeText(t, skippedFit),
      ...ADVISORY_APPEARANCE.skipped,
    })),
    ...(problems.length === 0 ? createAdvisoryBadges('info') : []),
  ];
}
