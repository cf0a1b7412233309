import * as fc from 'fast-check';
import uniqBy from 'lodash/uniqBy';

import {
  getAdvisoryBadgeText,
  getAdvisoryTitle,
  getBadgeText,
  getExplanation,
  getFixTitle,
  getKnownFigureText,
  getSkippedFitBadgeText,
  getSkippedFitTitle,
  getSlotNote,
  getUnknownFigureText,
} from './findingTexts';
import { evaluateBuild } from '../../../redux/compatibility/evaluateBuild';
import { RULES_BY_CODE } from '../../../redux/compatibility/rules/rules';
import { buildArbitrary, PROPERTY_SEED } from '../../../test/buildArbitraries';
import { createI18n } from '../../infrastructure/i18n/createI18n';

// A missing text appears as its key, and a missing value as its placeholder or as an empty bold span.
const INCOMPLETE_TEXT_PATTERN = /compatibility\.|common\.|\{\{|\$t|undefined|null|NaN|\*{4}|\*\* mm/;

const UNCHECKED_LINE = { name: 'Board', priceJpy: null, quantity: 1, uncheckedCategory: 'motherboard' };

let findings;
let skippedFits;

function findIncompleteTexts(texts) {
  return texts.filter((text) => text !== null && INCOMPLETE_TEXT_PATTERN.test(text));
}

beforeAll(async () => {
  const builds = await fc.sample(buildArbitrary, { seed: PROPERTY_SEED, numRuns: 500 });
  const evaluations = builds.map((items) => evaluateBuild(items, [UNCHECKED_LINE]));
  const checkFindings = evaluations.flatMap(({ checks }) => Object.values(checks)).flatMap((check) => check.findings);
  findings = uniqBy([...checkFindings, ...evaluations.flatMap(({ advisories }) => advisories)], JSON.stringify);
  skippedFits = uniqBy(
    evaluations.flatMap((evaluation) => evaluation.skippedFits),
    JSON.stringify,
  );
});

test('the random builds trigger every rule', () => {
  const codes = [...findings, ...skippedFits].map(({ code }) => code);

  expect(Object.keys(RULES_BY_CODE).filter((code) => !codes.includes(code))).toEqual([]);
});

describe.each(['en', 'ja'])('in %s', (language) => {
  const { t } = createI18n(language);

  test('there are texts for exactly the codes that are reported', () => {
    const translatedCodes = Object.keys(t('compatibility.findings', { returnObjects: true }));

    expect(new Set(translatedCodes)).toEqual(new Set([...findings, ...skippedFits].map(({ code }) => code)));
  });

  test('every finding and advisory has an explanation', () => {
    expect(findIncompleteTexts(findings.map((finding) => getExplanation(t, finding)))).toEqual([]);
  });

  test('every advisory has a title', () => {
    const advisories = findings.filter(({ severity }) => severity);

    expect(findIncompleteTexts(advisories.map((advisory) => getAdvisoryTitle(t, advisory)))).toEqual([]);
  });

  test('every note, and every missing part that a pick can cause, has a badge', () => {
    const advisories = findings.filter(
      ({ code, severity }) => ['missing', 'info'].includes(severity) && RULES_BY_CODE[code].slots.length > 0,
    );

    expect(findIncompleteTexts(advisories.map((advisory) => getAdvisoryBadgeText(t, advisory)))).toEqual([]);
  });

  test('every problem has a fix title, a note for each of its slots, and a badge for each slot that it reads', () => {
    const problems = findings.filter(({ result, severity }) =>
      ['fail', 'warn', 'conflict'].includes(result ?? severity),
    );
    const texts = uniqBy(problems, 'code').flatMap((problem) => {
      const { slots, otherInputSlots = [] } = RULES_BY_CODE[problem.code];
      return [
        getFixTitle(t, problem),
        ...slots.map((slot) => getSlotNote(t, problem, slot)),
        ...[...slots, ...otherInputSlots].map((slot) => getBadgeText(t, problem, slot)),
      ];
    });

    expect(findIncompleteTexts(texts)).toEqual([]);
  });

  test('every skipped fit has a title, a badge and a text for each figure', () => {
    const texts = skippedFits.flatMap((skippedFit) => [
      getSkippedFitTitle(t, skippedFit),
      skippedFit.otherItem ? null : getSkippedFitBadgeText(t, skippedFit),
      getKnownFigureText(t, skippedFit),
      ...skippedFit.unknownSlots.map((slot) => getUnknownFigureText(t, skippedFit, slot)),
    ]);

    expect(findIncompleteTexts(texts)).toEqual([]);
  });
});
