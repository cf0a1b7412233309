import { colors } from '../../infrastructure/theme';

export const RESULT_APPEARANCE = {
  pass: { icon: 'check-circle', color: colors.pass },
  warn: { icon: 'alert', color: colors.warn },
  fail: { icon: 'close-octagon', color: colors.fail },
  notChecked: { icon: 'minus-circle-outline', color: colors.notChecked },
};

/** By the severity of an advisory, and for a skipped fit. */
export const ADVISORY_APPEARANCE = {
  conflict: RESULT_APPEARANCE.warn,
  missing: { icon: 'plus-circle', color: colors.accent },
  skipped: { icon: 'help-circle', color: colors.accent },
  info: { icon: 'information', color: colors.textSecondary },
};

export const STATUS_APPEARANCE = {
  empty: { icon: 'circle-outline', color: colors.textMuted },
  incomplete: { icon: 'progress-wrench', color: colors.accent },
  ok: RESULT_APPEARANCE.pass,
  warning: RESULT_APPEARANCE.warn,
  error: RESULT_APPEARANCE.fail,
};
