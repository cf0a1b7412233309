import { getIndexChanges, getResizedSlots } from './differences';
import {
  getAdvisoryTitle,
  getExplanation,
  getSkippedFitTitle,
  getUnknownFigureText,
} from '../../../components/compatibility/findingTexts';
import { ADVISORY_APPEARANCE } from '../../../components/compatibility/resultAppearance';
import { colors } from '../../../infrastructure/theme';
import { isGpuOfMaker } from '../search/preferences';
import { getMemoryGb } from '../search/scores';
import { MIN_KEPT_MEMORY_GB } from '../search/suggestionRules';

// A note is `{ icon, color, title?, text }`, with `**bold**` values in `text`.

// A smaller remainder needs no explanation.
const MIN_EXPLAINED_UNSPENT_RATIO = 0.05;

function getUnspentNote(t, { suggestion, nextSuggestion }, budgetJpy) {
  const unspent = budgetJpy - suggestion.totalPriceJpy;
  if (unspent < budgetJpy * MIN_EXPLAINED_UNSPENT_RATIO) {
    return null;
  }
  const text = nextSuggestion
    ? t('suggestions.notes.belowNextStep', { unspent, shortfall: nextSuggestion.totalPriceJpy - budgetJpy })
    : t('suggestions.notes.atLastStep', { unspent });
  return { icon: 'piggy-bank-outline', color: colors.pass, text };
}

function getSameSpeedNote(t, { suggestion, previousSuggestion }, workload) {
  if (!previousSuggestion) {
    return null;
  }
  const [from, to] = [previousSuggestion.partsBySlot, suggestion.partsBySlot];
  if (getIndexChanges(from, to, workload).length > 0) {
    return null;
  }
  const resizedSlots = getResizedSlots(from, to);
  const purpose = resizedSlots.length > 1 ? 'both' : (resizedSlots[0] ?? 'quality');
  const difference = suggestion.totalPriceJpy - previousSuggestion.totalPriceJpy;
  return { icon: 'memory', color: colors.accent, text: t(`suggestions.notes.spentOn.${purpose}`, { difference }) };
}

/** Returns the notes on where the money of `budgetJpy` goes. `result` is that of `findSuggestion`. */
export function getBudgetNotes(t, result, budgetJpy, workload) {
  return [getSameSpeedNote(t, result, workload), getUnspentNote(t, result, budgetJpy)].filter(Boolean);
}

// The rule's own text is for a board that is still in the shop. That of an upgrade is in the user's PC.
function getAdvisoryText(t, advisory, { kind }) {
  const isCurrentBoardBios = advisory.code === 'biosUpdate' && (kind === 'cpu' || kind === 'both');
  return isCurrentBoardBios ? t('suggestions.upgrade.biosUpdate', advisory.messageParams) : getExplanation(t, advisory);
}

/**
 * Returns the notes on the new parts of a suggestion or an upgrade, on kept memory or drives that would slow them down,
 * and on each fit that its verdict says to confirm.
 */
export function getPartNotes(t, suggestion, { advisories, skippedFits }, workloadName) {
  const { partsBySlot, newSlots } = suggestion;
  const isRelevant = ({ code, slots }) => code === 'noSsd' || slots.some((slot) => newSlots.includes(slot));
  const memoryGb = getMemoryGb(partsBySlot);
  const memoryText = t('suggestions.notes.lowMemory', { memoryGb, minMemoryGb: MIN_KEPT_MEMORY_GB });
  const lacksGeForce =
    workloadName === 'creative' && newSlots.includes('gpu') && !isGpuOfMaker(partsBySlot.gpu, 'nvidia');

  return [
    ...(lacksGeForce ? [{ ...ADVISORY_APPEARANCE.info, text: t('suggestions.notes.needsGeForce') }] : []),
    ...(memoryGb < MIN_KEPT_MEMORY_GB ? [{ ...ADVISORY_APPEARANCE.info, text: memoryText }] : []),
    ...advisories.filter(isRelevant).map((advisory) => ({
      ...ADVISORY_APPEARANCE[advisory.severity],
      title: getAdvisoryTitle(t, advisory),
      text: getAdvisoryText(t, advisory, suggestion),
    })),
    ...skippedFits.flatMap((skippedFit) =>
      skippedFit.unknownSlots.map((slot) => ({
        ...ADVISORY_APPEARANCE.skipped,
        title: getSkippedFitTitle(t, skippedFit),
        text: `${t(`common.categories.${slot}`)}: ${getUnknownFigureText(t, skippedFit, slot)}`,
      })),
    ),
  ];
}
