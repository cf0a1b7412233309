import { ADVISORY_APPEARANCE, RESULT_APPEARANCE } from '../../components/compatibility/resultAppearance';
import { colors } from '../../infrastructure/theme';

const APPEARANCES = {
  open: ADVISORY_APPEARANCE.skipped,
  slotFull: RESULT_APPEARANCE.warn,
  overLimit: RESULT_APPEARANCE.warn,
  leftOut: { icon: 'minus-circle-outline', color: colors.textMuted },
};

/** Returns `{ text, icon, color }` for a line of `planBuild` that does not simply go into the build, or null. */
export function getOutcomeNote(t, { outcome, isOverLimit, otherItem }) {
  const noteName = isOverLimit ? 'overLimit' : outcome;
  if (!APPEARANCES[noteName]) {
    return null;
  }
  return { ...APPEARANCES[noteName], text: t(`pasteList.line.notes.${noteName}`, { quantity: otherItem?.quantity }) };
}
