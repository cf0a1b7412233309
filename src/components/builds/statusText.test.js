import { getVerdict } from './statusText';
import { evaluateParts } from '../../../test/createEvaluatedBuild';
import { createCase, createCompleteParts, createCpu, createMemory } from '../../../test/partFactories';
import { createI18n } from '../../infrastructure/i18n/createI18n';
import { colors } from '../../infrastructure/theme';

function getVerdictOf(replacements, language = 'en') {
  return getVerdict(createI18n(language).t, evaluateParts(createCompleteParts(replacements)));
}

const caseWithUnknownFigures = createCase({ maxCoolerHeightMm: null, psuFormFactors: null });
const bareCpu = createCpu({ hasIgpu: false, includesCooler: false });

test('a build with only a note is a green OK with a tick', () => {
  expect(getVerdictOf({ memory: createMemory({ modules: 1 }) })).toMatchObject({
    text: 'OK',
    color: colors.pass,
    icon: 'check-circle',
  });
});

test.each([
  ['Checks OK · needs a graphics card', { cpu: bareCpu, gpu: null }],
  ['Checks OK · needs 3 parts', { cpu: bareCpu, gpu: null, cooler: null, storage: null }],
  ['Checks OK · 1 fit to confirm', { cpu: createCpu({ includesCooler: null }), cooler: null }],
  ['Checks OK · needs a drive · 2 fits to confirm', { storage: null, case: caseWithUnknownFigures }],
])('"%s" has the accent color and no tick', (text, replacements) => {
  expect(getVerdictOf(replacements)).toMatchObject({
    text,
    color: colors.accent,
    icon: expect.not.stringContaining('check'),
  });
});

test('the Japanese verdict counts the fits to confirm', () => {
  expect(getVerdictOf({ case: caseWithUnknownFigures }, 'ja').text).toBe('5項目OK・要確認 2件');
});

test('an error is not softened by what else is left to do', () => {
  expect(getVerdictOf({ cpu: createCpu({ socket: 'AM4' }), storage: null }).text).toBe('1 error');
});
