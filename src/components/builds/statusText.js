import { ADVISORY_APPEARANCE, STATUS_APPEARANCE } from '../compatibility/resultAppearance';

const COUNTED_RESULTS = { error: 'fail', warning: 'warn' };

function getStatusHeadline(t, { status, problems }) {
  if (status in COUNTED_RESULTS) {
    const count = problems.filter((problem) => problem.result === COUNTED_RESULTS[status]).length;
    return t(`common.statusCounts.${status}`, { count });
  }
  return t(`common.statuses.${status}`);
}

function getOpenTasks(t, { advisories, skippedFits }) {
  const missingSlots = advisories.filter(({ severity }) => severity === 'missing').map(({ slots }) => slots[0]);
  const tasks = [];
  if (missingSlots.length > 0) {
    const text =
      missingSlots.length === 1
        ? t(`compatibility.verdict.needs.${missingSlots[0]}`)
        : t('compatibility.verdict.needsSeveral', { partCount: missingSlots.length });
    tasks.push({ text, appearance: ADVISORY_APPEARANCE.missing });
  }
  if (skippedFits.length > 0) {
    const text = t('compatibility.verdict.fitsToConfirm', { count: skippedFits.length });
    tasks.push({ text, appearance: ADVISORY_APPEARANCE.skipped });
  }
  return tasks;
}

/**
 * Returns the verdict of a build: its `icon`, `color` and `text`, and for narrow columns the text's `headline`
 * ("Checks OK") and `detail` ("1 fit to confirm", or null). Only a build with nothing left to do is a green "OK".
 */
export function getVerdict(t, evaluation) {
  const tasks = evaluation.status === 'ok' ? getOpenTasks(t, evaluation) : [];
  if (tasks.length === 0) {
    const headline = getStatusHeadline(t, evaluation);
    return { ...STATUS_APPEARANCE[evaluation.status], text: headline, headline, detail: null };
  }
  const separator = t('compatibility.verdict.separator');
  const headline = t('compatibility.verdict.checksOk');
  const detail = tasks.map(({ text }) => text).join(separator);
  return { ...tasks[0].appearance, text: headline + separator + detail, headline, detail };
}

export function getStatusText(t, evaluation) {
  return getVerdict(t, evaluation).text;
}
