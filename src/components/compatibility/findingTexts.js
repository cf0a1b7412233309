import mapValues from 'lodash/mapValues';

// Selects the plural form (`count`) or the variant (`context`) of the texts that have several.
const TEXT_SELECTORS = {
  memoryMatch: ({ memorySlots }) => ({ count: memorySlots }),
  memorySlotsExceeded: ({ memorySlots }) => ({ count: memorySlots }),
  caseFitsMotherboardAndGpu: ({ clearanceMm }) => clearanceMm === 0 && { context: 'noClearance' },
  radiatorUnsupported: ({ radiatorSizesMm }) => radiatorSizesMm.length === 0 && { context: 'none' },
  m2SlotsExceeded: ({ m2Slots }) => (m2Slots === 0 ? { context: 'none' } : { count: m2Slots }),
  sataPortsExceeded: ({ sataPorts }) => (sataPorts === 0 ? { context: 'none' } : { count: sataPorts }),
  biosUpdate: ({ hasBiosFlashback }) => hasBiosFlashback && { context: 'flashback' },
};

function translateFinding(t, { code, messageParams }, textName) {
  return t(`compatibility.findings.${code}.${textName}`, {
    ...mapValues(messageParams, (value) => (Array.isArray(value) ? value.join(' / ') : value)),
    ...TEXT_SELECTORS[code]?.(messageParams),
    estimateNote: messageParams.isTdpEstimated ? t('compatibility.estimateNote') : '',
  });
}

function joinTexts(t, texts) {
  if (texts.length === 1) {
    return texts[0];
  }
  return t('compatibility.list', { head: texts.slice(0, -1).join(t('common.listSeparator')), last: texts.at(-1) });
}

function joinPartNames(t, partNames) {
  return joinTexts(
    t,
    partNames.map((partName) => t(`compatibility.partNames.${partName}`)),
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

export function getAdvisoryTitle(t, advisory) {
  return t(`compatibility.findings.${advisory.code}.title`);
}

export function getFixTitle(t, problem) {
  return t(`compatibility.findings.${problem.code}.fixTitle`);
}

/** Returns what an OK build still needs ("needs a graphics card"), or null. */
export function getMissingPartsText(t, { status, advisories }) {
  const missingSlots = advisories.filter(({ severity }) => severity === 'missing').map(({ slots }) => slots[0]);
  if (status !== 'ok' || missingSlots.length === 0) {
    return null;
  }
  return t('compatibility.missingParts', { parts: joinPartNames(t, missingSlots) });
}

/** Returns what Kumiki cannot check, and the fits that it skipped for an unknown value. */
export function getUncheckedText(t, { skippedFits }) {
  if (skippedFits.length === 0) {
    return t('compatibility.unchecked');
  }
  const fitNames = skippedFits.map((code) => t(`compatibility.findings.${code}.fitName`));
  return t('compatibility.uncheckedWithSkippedFits', { fits: joinTexts(t, fitNames) });
}
