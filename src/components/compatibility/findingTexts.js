import mapValues from 'lodash/mapValues';

import { formatSpecValue } from '../parts/specValue';

// Selects the plural form (`count`) or the variant (`context`) of the texts that have several.
const TEXT_SELECTORS = {
  psuMissing: ({ isPartial }) => isPartial && { context: 'partial' },
  psuSufficient: ({ isPartial }) => isPartial && { context: 'partial' },
  memoryMatch: ({ memorySlots }) => ({ count: memorySlots }),
  memorySlotsExceeded: ({ memorySlots }) => ({ count: memorySlots }),
  caseFitsMotherboardAndGpu: ({ clearanceMm }) => clearanceMm === 0 && { context: 'noClearance' },
  radiatorUnsupported: ({ radiatorSizesMm }) => radiatorSizesMm?.length === 0 && { context: 'none' },
  m2SlotsExceeded: ({ m2Slots }) => (m2Slots === 0 ? { context: 'none' } : { count: m2Slots }),
  sataPortsExceeded: ({ sataPorts }) => (sataPorts === 0 ? { context: 'none' } : { count: sataPorts }),
  cpuUnsupportedByChipset: ({ cpuSocket }) => cpuSocket === 'AM4' && { context: 'am4' },
  gpuPowerCablesUnconfirmed: ({ is16PinUnconfirmed }) => is16PinUnconfirmed && { context: '16Pin' },
  biosUpdate: ({ hasBiosFlashback }) => hasBiosFlashback && { context: 'flashback' },
};

function translateFinding(t, { code, messageParams }, textName) {
  return t(`compatibility.findings.${code}.${textName}`, {
    ...mapValues(messageParams, (value) => (Array.isArray(value) ? value.join(' / ') : value)),
    ...TEXT_SELECTORS[code]?.(messageParams),
    generation: messageParams.generation && formatSpecValue(t, 'cpu', 'generation', messageParams.generation),
    estimateNote: messageParams.isTdpEstimated ? t('compatibility.estimateNote') : '',
  });
}

function joinTexts(t, texts, conjunction) {
  if (texts.length === 1) {
    return texts[0];
  }
  return t(`compatibility.lists.${conjunction}`, {
    head: texts.slice(0, -1).join(t('common.listSeparator')),
    last: texts.at(-1),
  });
}

function joinPartNames(t, partNames) {
  return joinTexts(
    t,
    partNames.map((partName) => t(`compatibility.partNames.${partName}`)),
    'and',
  );
}

/** Returns the explanation of a finding or an advisory, with its values marked `**bold**`. */
export function getExplanation(t, finding) {
  if (finding.code === 'partsMissing') {
    return t('compatibility.findings.partsMissing.explanation', {
      parts: joinPartNames(t, finding.messageParams.missingParts),
    });
  }
  return translateFinding(t, finding, 'explanation');
}

export function getPlainExplanation(t, finding) {
  return getExplanation(t, finding).replaceAll('**', '');
}

/** Returns why a part in the picker of `slot` does not go with the build. */
export function getBadgeText(t, problem, slot) {
  return translateFinding(t, problem, `badges.${slot}`);
}

/** Returns the note on the editor's row for `slot`. */
export function getSlotNote(t, problem, slot) {
  return translateFinding(t, problem, `notes.${slot}`);
}

/** Returns the short form of a missing-part advisory or a note. */
export function getAdvisoryBadgeText(t, advisory) {
  return translateFinding(t, advisory, 'badge');
}

export function getAdvisoryTitle(t, advisory) {
  return t(`compatibility.findings.${advisory.code}.title`);
}

export function getFixTitle(t, problem) {
  return t(`compatibility.findings.${problem.code}.fixTitle`);
}

export function getSkippedFitTitle(t, { code }) {
  return t(`compatibility.findings.${code}.skipped.title`);
}

export function getSkippedFitBadgeText(t, { code }) {
  return t(`compatibility.findings.${code}.skipped.badge`);
}

/** Returns which figure of the part in `slot` is unknown. It is shown under that part's name. */
export function getUnknownFigureText(t, skippedFit, slot) {
  return translateFinding(t, skippedFit, `skipped.unknown.${slot}`);
}

/** Returns what is known about a skipped fit ("This radiator is **420 mm**."), or null if no figure is. */
export function getKnownFigureText(t, skippedFit) {
  if (skippedFit.otherItem) {
    return translateFinding(t, skippedFit, 'skipped.explanation');
  }
  const knownSlot = skippedFit.slots.find((slot) => !skippedFit.unknownSlots.includes(slot));
  return knownSlot ? translateFinding(t, skippedFit, `skipped.known.${knownSlot}`) : null;
}

/** Returns the closing line of "Before you buy". */
export function getUncheckedText(t, { hasUncheckedConnectors }) {
  const topics = ['memoryHeight', 'thickness', ...(hasUncheckedConnectors ? ['connectors'] : [])];
  const topicTexts = topics.map((topic) => t(`compatibility.uncheckedTopics.${topic}`));
  return t('compatibility.unchecked', { topics: joinTexts(t, topicTexts, 'or') });
}
